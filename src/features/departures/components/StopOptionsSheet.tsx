import CircleDot from 'lucide-react-native/icons/circle-dot';
import ListFilter from 'lucide-react-native/icons/list-filter';
import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  DialogSheet,
  IconTile,
  ListCard,
  ListRow,
} from '../../../components/ui';
import type { BoardStop } from '../../../domain/types';
import type { JourneyEndField } from '../../../types/navigation';

interface StopOptionsSheetProps {
  stop: BoardStop;
  lineCount: number;
  onOpenBoardingPoints: () => void;
  onOpenLineFilter: () => void;
  onPlanJourney: (field: JourneyEndField) => void;
  onClose: () => void;
}

export function StopOptionsSheet({
  stop: { name, kind = 'stop' },
  lineCount,
  onOpenBoardingPoints,
  onOpenLineFilter,
  onPlanJourney,
  onClose,
}: StopOptionsSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <DialogSheet title={name} onClose={onClose}>
      <ListCard>
        <ListRow
          leading={<IconTile icon={MapIcon} severity="primary" />}
          title={t('board.boardingPoints.title')}
          subtitle={t('board.boardingPoints.text')}
          hasChevron
          onPress={onOpenBoardingPoints}
        />
        <ListRow
          leading={<IconTile icon={ListFilter} severity="primary" />}
          title={t('board.lineFilter.title')}
          subtitle={
            lineCount === 0
              ? t('board.lineFilter.allLines')
              : t('board.lineFilter.selectedCount', { count: lineCount })
          }
          hasChevron
          onPress={onOpenLineFilter}
        />
        <ListRow
          leading={<IconTile icon={CircleDot} severity="primary" />}
          title={t(`board.options.planFrom.${kind}`)}
          hasChevron
          onPress={() => onPlanJourney('from')}
        />
        <ListRow
          leading={<IconTile icon={MapPin} severity="primary" />}
          title={t(`board.options.planTo.${kind}`)}
          hasChevron
          onPress={() => onPlanJourney('to')}
        />
      </ListCard>
    </DialogSheet>
  );
}
