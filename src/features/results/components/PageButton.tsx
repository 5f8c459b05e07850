import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, showToast } from '../../../components/ui';
import type { JourneyPaging } from '../../../data/hooks/useJourneyPaging';
import type { PageDirection } from '../../../domain/planning/journeyList';
import type { Journey } from '../../../domain/types';
import { createStylesHook } from '../../../theme';

interface PageButtonProps {
  direction: PageDirection;
  paging: JourneyPaging | null;
  /** Receives the new journey that adjoins the earlier list. */
  onLoad: (journey: Journey) => void;
}

export function PageButton({
  direction,
  paging,
  onLoad,
}: PageButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();

  function handleResult(journeys: Journey[] | null): void {
    const journey = journeys?.at(direction === 'earlier' ? -1 : 0);
    if (journey) {
      onLoad(journey);
      return;
    }
    const messageKey = journeys ? 'emptyPage' : 'pageError';
    showToast({
      message: t(`journeys.results.${messageKey}.${direction}`),
      severity: 'warning',
    });
  }

  return (
    paging && (
      <Button
        variant="text"
        icon={direction === 'earlier' ? ChevronUp : ChevronDown}
        label={t(`journeys.results.${direction}`)}
        isLoading={paging.isLoading}
        onPress={() => paging.loadPage(handleResult)}
        style={styles.button}
      />
    )
  );
}

const useStyles = createStylesHook(colors => ({
  button: {
    borderRadius: 0,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
}));
