import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MODE_ICONS } from '../../../components/transit';
import {
  IconTile,
  ListCard,
  ListRow,
  SectionTitle,
} from '../../../components/ui';
import { getDistinctTown, getPrimaryMode } from '../../../domain/places/stop';
import { getStopKey } from '../../../domain/boards/stopBoard';
import type { Stop } from '../../../domain/types';
import { joinCaptionParts, joinSpokenParts } from '../../../i18n/formatText';
import { spacing } from '../../../theme';

interface RecentStopsProps {
  stops: Stop[];
  onOpenStop: (stop: Stop) => void;
}

export function RecentStops({
  stops,
  onOpenStop,
}: RecentStopsProps): ReactElement | null {
  const { t } = useTranslation();
  if (stops.length === 0) {
    return null;
  }

  return (
    <View style={styles.section}>
      <SectionTitle title={t('departures.recentStops')} />
      <ListCard>
        {stops.map(stop => {
          const mode = getPrimaryMode(stop.modes);
          const details = [
            t(`transit.stopKind.${mode}`),
            getDistinctTown(stop.name, stop.town),
          ];
          return (
            <ListRow
              key={getStopKey(stop)}
              leading={<IconTile icon={MODE_ICONS[mode]} />}
              title={stop.name}
              subtitle={joinCaptionParts(details)}
              accessibilityLabel={joinSpokenParts([stop.name, ...details])}
              hasChevron
              onPress={() => onOpenStop(stop)}
            />
          );
        })}
      </ListCard>
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.md } });
