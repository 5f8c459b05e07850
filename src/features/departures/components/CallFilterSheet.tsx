import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import Check from 'lucide-react-native/icons/check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  DialogSheet,
  Icon,
  ListCard,
  ListRow,
  ListRowSkeleton,
  Skeleton,
  Text,
  TextField,
} from '../../../components/ui';
import { useTrainCalls } from '../../../data/hooks/useStopBoard';
import { searchCallNames } from '../../../domain/boards/laterCalls';
import type { Departure } from '../../../domain/types';
import type { ScreenSelection } from '../hooks/useBoardControls';

interface CallFilterSheetProps {
  selection: ScreenSelection;
  departures: Departure[];
  onSelect: (callName: string) => void;
  onClose: () => void;
}

/** Lists the stations at which the trains of the next hour call. */
export function CallFilterSheet({
  selection,
  departures,
  onSelect,
  onClose,
}: CallFilterSheetProps): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const { status } = useTrainCalls(selection);
  const names = searchCallNames(departures, query);

  function selectName(name: string): void {
    onSelect(name);
    onClose();
  }

  return (
    <DialogSheet
      title={t('board.callFilter.title')}
      isFullHeight
      fixedContent={
        <TextField
          label={t('board.callFilter.searchLabel')}
          value={query}
          onChangeText={setQuery}
          onSubmitEditing={() => names.length === 1 && selectName(names[0])}
          inputComponent={BottomSheetTextInput}
        />
      }
      onClose={onClose}
    >
      {names.length > 0 && (
        <ListCard>
          {names.map(name => (
            <ListRow
              key={name}
              title={name}
              aria-selected={name === selection.callName}
              trailing={
                name === selection.callName && (
                  <Icon icon={Check} color="primaryText" />
                )
              }
              onPress={() => selectName(name)}
            />
          ))}
        </ListCard>
      )}
      {names.length === 0 &&
        (status === 'loading' || status === 'stale' ? (
          <Skeleton>
            <ListRowSkeleton />
          </Skeleton>
        ) : (
          <Text color="secondaryText">
            {t(
              status === 'fresh'
                ? 'board.callFilter.noResults'
                : 'board.callFilter.incomplete',
            )}
          </Text>
        ))}
    </DialogSheet>
  );
}
