import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ScreenHeader, Text, type Action } from '../../../components/ui';
import { useJourneyPlan } from '../../../data/hooks/useJourneyPlan';
import type { RecoveryPoint } from '../../../domain/journeys/recovery';
import type { Journey, Location } from '../../../domain/types';
import { formatDayAndTime } from '../../../i18n/formatTime';
import { spacing } from '../../../theme';
import { JourneyResults } from '../../journeys';

interface AlternativeListProps {
  recoveryPoint: RecoveryPoint;
  destination: Location;
  now: number;
  exitAction: Action;
  onSelect: (alternative: Journey) => void;
}

/** Plans from `recoveryPoint` to `destination` and lists the result. */
export function AlternativeList({
  recoveryPoint: { location, time, retainedLegs },
  destination,
  now,
  exitAction,
  onSelect,
}: AlternativeListProps): ReactElement {
  const { t } = useTranslation();
  const plan = useJourneyPlan({
    from: location,
    to: destination,
    time,
    arriveBy: false,
    via: null,
  });

  return (
    <>
      <ScreenHeader
        title={t('journeyDetail.alternatives.title')}
        subtitle={t('journeyDetail.alternatives.subtitle', {
          name: location.label,
          time: formatDayAndTime(plan.search.time ?? now, now),
        })}
      />
      <JourneyResults
        plan={plan}
        now={now}
        precedingLegs={retainedLegs}
        header={
          <Text color="secondaryText" style={styles.instruction}>
            {t('journeyDetail.alternatives.instruction')}
          </Text>
        }
        emptyText={t('journeyDetail.alternatives.empty')}
        exitAction={exitAction}
        onJourneyPress={onSelect}
      />
    </>
  );
}

const styles = StyleSheet.create({
  instruction: { paddingTop: spacing.lg, paddingBottom: spacing.sm },
});
