import Keyboard from 'lucide-react-native/icons/keyboard';
import SearchX from 'lucide-react-native/icons/search-x';
import Signpost from 'lucide-react-native/icons/signpost';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StateMessage, type Action } from '../../../components/ui';
import { MAX_SEARCH_TEXT_LENGTH } from '../../../domain/limits';
import { getEmptySearchReason } from '../../../domain/search/searchText';

const REASON_ICONS = {
  tooShort: Keyboard,
  tooLong: Keyboard,
  postcode: Signpost,
  noResults: SearchX,
};

interface SearchMessageProps {
  text: string;
  /** Offered when the provider knows no such location. */
  alternative?: Action;
}

/** Explains why `text` has no results. */
export function SearchMessage({
  text,
  alternative,
}: SearchMessageProps): ReactElement {
  const { t } = useTranslation();
  const reason = getEmptySearchReason(text);
  return (
    <StateMessage
      isInline
      icon={REASON_ICONS[reason]}
      title={t(`search.${reason}.title`)}
      text={t(`search.${reason}.text`, { maxLength: MAX_SEARCH_TEXT_LENGTH })}
      secondaryAction={reason === 'tooShort' ? undefined : alternative}
    />
  );
}
