import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScreenHeader } from '../../../components/ui';
import { capitalizeFirstLetter } from '../../../domain/search/text';
import type { Journey, JourneySearch } from '../../../domain/types';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { usePermission } from '../../../hooks/usePermission';
import { joinCaptionParts } from '../../../i18n/formatText';
import {
  formatClockTime,
  formatDayAndTime,
  formatRelativeDay,
} from '../../../i18n/formatTime';
import { i18n } from '../../../i18n/i18n';
import type { ScreenProps, StackParamList } from '../../../types/navigation';
import { formatEndLabel } from '../../../i18n/formatJourney';
import { useJourneyPlan } from '../../../data/hooks/useJourneyPlan';
import { ResultsScreenView } from './ResultsScreen.view';

/** The time comes first, because the header truncates a long subtitle. */
function formatSubtitle(search: JourneySearch, now: number): string {
  const time = search.time ?? now;
  const subtitle = joinCaptionParts([
    search.arriveBy
      ? i18n.t('journeys.results.arriveBy', {
          time: formatDayAndTime(time, now),
        })
      : `${formatRelativeDay(time, now)} ${formatClockTime(time)}`,
    i18n.t('journeys.results.from', { name: formatEndLabel(search.from) }),
    search.via && i18n.t('journeys.results.via', { name: search.via.name }),
  ]);
  return capitalizeFirstLetter(subtitle);
}

export function ResultsScreen({
  navigation,
  route,
}: ScreenProps<'Results'>): ReactElement {
  const { t } = useTranslation();
  const now = useCurrentTime();
  const plan = useJourneyPlan(route.params);
  const locationPermission = usePermission('location');

  const openJourney = useCallback(
    (journey: Journey) => navigation.navigate('JourneyDetail', { journey }),
    [navigation],
  );

  // Results is in a tab's stack, or above the tabs when it shows a return journey.
  function openTab(params: StackParamList['Tabs']): void {
    navigation.navigate('Tabs', params, { pop: true });
  }

  async function retryLocation(): Promise<void> {
    await locationPermission.requestPermission();
    plan.loadState.refreshData();
  }

  return (
    <>
      <ScreenHeader
        title={t('journeys.results.title', {
          name: formatEndLabel(plan.search.to),
        })}
        subtitle={formatSubtitle(plan.search, now)}
      />
      <ResultsScreenView
        plan={plan}
        now={now}
        locationStatus={locationPermission.status}
        onJourneyPress={openJourney}
        onEditSearch={() =>
          openTab({ screen: 'PlanTab', params: { screen: 'Plan', pop: true } })
        }
        onOpenSaved={() => openTab({ screen: 'SavedTab' })}
        onRetryLocation={retryLocation}
      />
    </>
  );
}
