import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { Text } from '../ui';
import type { DepartureRowModel } from './departureRowModel';
import {
  DepartureConditions,
  DepartureSubtitle,
  DepartureTitle,
} from './DepartureTitle';
import { PlatformTag } from './PlatformTag';

/** The destination, and under it "10:00 +4 → 10:04" with the tags. */
export function DepartureDetails({
  row,
}: {
  row: DepartureRowModel;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <DepartureTitle row={row} />
      <DepartureSubtitle>
        <View style={styles.times}>
          <Text
            variant="caption"
            color="secondaryText"
            isTabular
            isStruckThrough={row.cancelled}
          >
            {row.plannedTimeText}
          </Text>
          {row.delayText && (
            <Text variant="caption" weight="bold" color="danger" isTabular>
              {row.delayText}
            </Text>
          )}
          {row.expectedTimeText && (
            <>
              <Text variant="caption" color="captionText">
                →
              </Text>
              <Text variant="caption" weight="bold" isTabular>
                {row.expectedTimeText}
              </Text>
            </>
          )}
        </View>
        <PlatformTag
          mode={row.mode}
          platform={row.platform}
          plannedPlatform={row.plannedPlatform}
        />
        <DepartureConditions row={row} />
        {row.isScheduleOnly && (
          <Text variant="caption" color="captionText">
            {t('transit.scheduleOnly')}
          </Text>
        )}
      </DepartureSubtitle>
    </>
  );
}

const styles = StyleSheet.create({
  times: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.xs,
  },
});
