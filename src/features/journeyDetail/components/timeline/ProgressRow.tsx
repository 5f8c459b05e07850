import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../../components/ui';
import { getJourneyArrivalTime } from '../../../../domain/journeys/journey';
import { isJourneyFeasible } from '../../../../domain/journeys/journeyStatus';
import type { Journey } from '../../../../domain/types';
import { formatClockTime } from '../../../../i18n/formatTime';
import { spacing } from '../../../../theme';
import { CardRow } from '../../../journeys';
import { DisclosureRow } from './DisclosureRow';

interface ProgressRowProps {
  journey: Journey;
  earlierLegCount: number;
  isOnBoard: boolean;
  isExpanded: boolean;
  onToggle: () => void;
}

/** Above the timeline under way: the control for earlier steps, and the expected arrival. */
export function ProgressRow({
  journey,
  earlierLegCount,
  isOnBoard,
  isExpanded,
  onToggle,
}: ProgressRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <CardRow>
        {(earlierLegCount > 0 || isOnBoard) && (
          <DisclosureRow
            icon={CircleCheck}
            captionParts={[
              t('journeyDetail.timeline.earlierSteps', {
                count: earlierLegCount,
              }),
            ]}
            isExpanded={isExpanded}
            onPress={onToggle}
          />
        )}
        {isJourneyFeasible(journey.legs) && (
          <Text variant="label" style={styles.arrival}>
            {t('journeyDetail.timeline.arrival', {
              time: formatClockTime(getJourneyArrivalTime(journey)),
            })}
          </Text>
        )}
      </CardRow>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { marginTop: -spacing.md, paddingHorizontal: spacing.lg },
  arrival: { marginLeft: 'auto' },
});
