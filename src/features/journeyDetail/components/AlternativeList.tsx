import RouteOff from 'lucide-react-native/icons/route-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import {
  ScreenHeader,
  Skeleton,
  Text,
  type Action,
} from '../../../components/ui';
import { useJourneyPlan } from '../../../data/hooks/useJourneyPlan';
import type { RecoveryPoint } from '../../../domain/journeys/recovery';
import type { Journey, Location } from '../../../domain/types';
import { formatDayAndTime } from '../../../i18n/formatTime';
import { spacing } from '../../../theme';
import { JourneyCard, JourneyCardSkeleton } from '../../journeys';
import { ProviderContent } from '../../../components/states';

interface AlternativeListProps {
  recoveryPoint: RecoveryPoint;
  destination: Location;
  now: number;
  exitAction: Action;
  onSelect: (alternative: Journey) => void;
}

/** Plans from `recoveryPoint` to `destination` and lists the result. */
export function AlternativeList({
  recoveryPoint: { location, time },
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
          time: formatDayAndTime(time ?? now, now),
        })}
      />
      <ProviderContent
        loadState={plan.loadState}
        skeleton={
          <Skeleton repeatCount={5}>
            <JourneyCardSkeleton />
          </Skeleton>
        }
        emptyMessage={
          plan.journeys.length > 0
            ? null
            : {
                icon: RouteOff,
                title: t('journeys.results.empty.title'),
                text: t('journeyDetail.alternatives.empty'),
                action: exitAction,
              }
        }
      >
        <ScrollView>
          <Text color="secondaryText" style={styles.instruction}>
            {t('journeyDetail.alternatives.instruction')}
          </Text>
          {plan.journeys.map(journey => (
            <JourneyCard
              key={journey.id}
              journey={journey}
              now={now}
              extraTags={[]}
              isOffline={plan.loadState.status === 'offline'}
              onPress={onSelect}
            />
          ))}
        </ScrollView>
      </ProviderContent>
    </>
  );
}

const styles = StyleSheet.create({
  instruction: { padding: spacing.lg },
});
