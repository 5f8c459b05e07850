import CircleDot from 'lucide-react-native/icons/circle-dot';
import ListFilter from 'lucide-react-native/icons/list-filter';
import MapPin from 'lucide-react-native/icons/map-pin';
import Star from 'lucide-react-native/icons/star';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  DialogSheet,
  IconTile,
  ListCard,
  ListRow,
} from '../../../components/ui';
import type { Favourite, Stop } from '../../../domain/types';
import type { JourneyEndField } from '../../../types/navigation';
import { LineFilterEditor } from './LineFilterEditor';

interface StopOptionsSheetProps {
  stop: Stop;
  favourite: Favourite | undefined;
  onAddFavourite: () => void;
  onPlanJourney: (field: JourneyEndField) => void;
  onClose: () => void;
}

export function StopOptionsSheet({
  stop,
  favourite,
  onAddFavourite,
  onPlanJourney,
  onClose,
}: StopOptionsSheetProps): ReactElement {
  const { t } = useTranslation();
  const [isEditingLines, setIsEditingLines] = useState(false);
  const lineFilter = favourite?.lineFilter ?? [];

  if (isEditingLines) {
    return (
      <DialogSheet title={t('departures.lineFilter.title')} onClose={onClose}>
        <LineFilterEditor stop={stop} lineFilter={lineFilter} />
      </DialogSheet>
    );
  }

  return (
    <DialogSheet title={stop.name} onClose={onClose}>
      <ListCard>
        <ListRow
          leading={<IconTile icon={CircleDot} severity="primary" />}
          title={t(`departures.options.planFrom.${stop.kind}`)}
          hasChevron
          onPress={() => onPlanJourney('from')}
        />
        <ListRow
          leading={<IconTile icon={MapPin} severity="primary" />}
          title={t(`departures.options.planTo.${stop.kind}`)}
          hasChevron
          onPress={() => onPlanJourney('to')}
        />
        {favourite ? (
          <ListRow
            leading={<IconTile icon={ListFilter} severity="primary" />}
            title={t('departures.lineFilter.title')}
            subtitle={
              lineFilter.length === 0
                ? t('departures.lineFilter.allLines')
                : t('departures.lineFilter.selectedCount', {
                    count: lineFilter.length,
                  })
            }
            hasChevron
            onPress={() => setIsEditingLines(true)}
          />
        ) : (
          <ListRow
            leading={<IconTile icon={Star} severity="primary" />}
            title={t('departures.favourite.add')}
            subtitle={t('departures.options.favouriteHint')}
            onPress={onAddFavourite}
          />
        )}
      </ListCard>
    </DialogSheet>
  );
}
