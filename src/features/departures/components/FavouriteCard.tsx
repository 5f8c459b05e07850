import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Tag, Text, TouchableCard } from '../../../components/ui';
import { getDistinctTown, restoreStop } from '../../../domain/places/stop';
import type { Favourite, Stop } from '../../../domain/types';
import { joinSpokenParts } from '../../../i18n/formatText';
import { spacing } from '../../../theme';
import { useDepartureSummary } from '../hooks/useDepartureSummary';
import { DepartureSummaryRows } from './DepartureSummaryRows';

const ROW_COUNT = 2;

interface FavouriteCardProps {
  favourite: Favourite;
  isViewable: boolean;
  onPress: (stop: Stop) => void;
}

export const FavouriteCard = memo(function FavouriteCard({
  favourite,
  isViewable,
  onPress,
}: FavouriteCardProps): ReactElement {
  const { t } = useTranslation();
  const { lineFilter } = favourite;
  const stop = restoreStop(favourite);
  const summary = useDepartureSummary({
    stop,
    rowCount: ROW_COUNT,
    lineFilter,
    isViewable,
  });
  const town = getDistinctTown(stop.name, stop.town);
  const filterLabel =
    lineFilter.length > 0 && t('departures.summary.lineFilter');
  const spokenHeading = joinSpokenParts([stop.name, town, filterLabel]);

  return (
    <TouchableCard
      accessibilityLabel={`${spokenHeading}. ${summary.spokenText}`}
      onPress={() => onPress(stop)}
      style={styles.card}
    >
      <View style={styles.header}>
        <View style={styles.names}>
          <Text variant="rowTitle" style={styles.name}>
            {stop.name}
          </Text>
          {town !== '' && (
            <Text variant="caption" color="captionText">
              {town}
            </Text>
          )}
          {filterLabel && <Tag label={filterLabel} severity="primary" />}
        </View>
        <Icon icon={ChevronRight} color="captionText" />
      </View>
      <DepartureSummaryRows summary={summary} skeletonRowCount={ROW_COUNT} />
    </TouchableCard>
  );
});

const styles = StyleSheet.create({
  card: { marginBottom: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  names: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 6,
  },
  name: { flexShrink: 1 },
});
