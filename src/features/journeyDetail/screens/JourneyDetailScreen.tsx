import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../../components/ui';
import { useFallbacks } from '../../../data/hooks/useFallbacks';
import { useJourney } from '../../../data/hooks/useJourney';
import type { LoadState } from '../../../data/hooks/useLoadState';
import {
  confirmBoarding,
  getJourneyPhase,
} from '../../../domain/guidance/guidance';
import { getLegDepartureTime } from '../../../domain/journeys/leg';
import { createReturnSearch } from '../../../domain/planning/returnJourney';
import { replaceRemainingLegs } from '../../../domain/recovery/recovery';
import type {
  Fallback,
  Journey,
  StreetLeg,
  TransitLeg,
} from '../../../domain/types';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import {
  formatArrivalText,
  formatShareText,
} from '../../../i18n/formatShareText';
import { useServices } from '../../../services';
import {
  selectTravelOptions,
  useUpdatePlanForm,
  useUserData,
} from '../../../store';
import type { ScreenProps } from '../../../types/navigation';
import { useRemoveJourneys } from '../../journeys';
import { useSaveJourney } from '../../saved';
import { applyEndNames } from '../applyEndNames';
import { JourneyNotFound } from '../components/JourneyNotFound';
import { useReplaceJourney } from '../hooks/useReplaceJourney';
import { JourneyDetailScreenView } from './JourneyDetailScreen.view';

interface JourneyDetailProps {
  journey: Journey;
  savedJourney: Journey | null;
  loadState: LoadState;
}

function JourneyDetail({
  journey: liveJourney,
  savedJourney,
  loadState,
}: JourneyDetailProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { shareService, directionsService } = useServices();
  const now = useCurrentTime();
  const { journey, pendingLegIndexes } = useFallbacks(
    liveJourney,
    savedJourney?.id ?? null,
    now,
  );
  const places = useUserData(state => state.places);
  const namedJourney = useMemo(
    () => applyEndNames(journey, places),
    [journey, places],
  );
  const { walkingSpeed } = useUserData(selectTravelOptions);
  const { saveJourney, limitSheet } = useSaveJourney();
  const removeJourneys = useRemoveJourneys();
  const replaceJourney = useReplaceJourney(journey, savedJourney);
  const updatePlanForm = useUpdatePlanForm();

  function planReturn(): void {
    const search = createReturnSearch(journey, now, t('common.unnamedOrigin'));
    updatePlanForm(search);
    navigation.navigate('Results', search);
  }

  function openLeg({ mode, tripId, from, depPlanned }: TransitLeg): void {
    navigation.navigate(mode === 'train' ? 'TripDetail' : 'VehicleMap', {
      tripId,
      selectedStop: {
        stopId: from.stopId,
        plannedTime: depPlanned,
        direction: 'departures',
      },
    });
  }

  function openDirections(leg: StreetLeg): void {
    const hasStarted =
      getJourneyPhase(journey, now) === 'underWay' &&
      now >= getLegDepartureTime(leg);
    directionsService
      .openDirections({
        from: hasStarted ? null : leg.from,
        to: leg.to,
        mode: leg.mode,
      })
      .catch(() =>
        showToast({
          message: t('journeyDetail.timeline.directionsError'),
          severity: 'warning',
        }),
      );
  }

  function takeFallback(legIndex: number, { legs }: Fallback): void {
    const replacement = replaceRemainingLegs(
      journey,
      journey.legs.slice(0, legIndex),
      legs,
      now,
    );
    void replaceJourney(replacement, t('journeyDetail.alternatives.applied'));
  }

  return (
    <>
      <JourneyDetailScreenView
        journey={namedJourney}
        pendingFallbackIndexes={pendingLegIndexes}
        isSaved={savedJourney !== null}
        walkingSpeed={walkingSpeed}
        loadState={loadState}
        now={now}
        onBack={navigation.goBack}
        onSave={() => saveJourney(journey)}
        onRemove={() => savedJourney && removeJourneys([savedJourney])}
        onShare={() => shareService.shareText(formatShareText(journey))}
        onShareArrival={() =>
          shareService.shareText(formatArrivalText(journey, now))
        }
        onPlanReturn={planReturn}
        onPlanFromHere={() =>
          navigation.navigate('Alternatives', { journey, isFromHere: true })
        }
        onOpenAlternatives={() =>
          navigation.navigate('Alternatives', { journey })
        }
        onConfirmTransfer={legIndex =>
          replaceJourney(
            confirmBoarding(journey, legIndex, now),
            t('journeyDetail.transferConfirmed'),
          )
        }
        onOpenLeg={openLeg}
        onOpenDirections={openDirections}
        onTakeFallback={takeFallback}
      />
      {limitSheet}
    </>
  );
}

export function JourneyDetailScreen({
  navigation,
  route,
}: ScreenProps<'JourneyDetail'>): ReactElement {
  const { journey, ...state } = useJourney(route.params.journey);
  return journey ? (
    <JourneyDetail {...state} journey={journey} />
  ) : (
    <JourneyNotFound onBack={navigation.goBack} />
  );
}
