import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { createReturnSearch } from '../../../domain/journeys/returnJourney';
import type { Journey, TransitLeg } from '../../../domain/types';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useServices } from '../../../services';
import { useUpdatePlanForm } from '../../../store';
import type { ScreenProps } from '../../../types/navigation';
import { useRemoveJourneys } from '../../journeys';
import { JourneyNotFound } from '../components/JourneyNotFound';
import { useSaveJourney } from '../../saved';
import { formatShareText } from '../formatShareText';
import { useJourney } from '../../../data/hooks/useJourney';
import { JourneyDetailScreenView } from './JourneyDetailScreen.view';

export function JourneyDetailScreen({
  navigation,
  route,
}: ScreenProps<'JourneyDetail'>): ReactElement {
  const { t } = useTranslation();
  const { shareService } = useServices();
  const { saveJourney, limitSheet } = useSaveJourney();
  const removeJourneys = useRemoveJourneys();
  const updatePlanForm = useUpdatePlanForm();
  const now = useCurrentTime();
  const { journey, savedJourney, loadState } = useJourney(route.params.journey);

  function removeSavedJourney(): void {
    if (savedJourney) {
      void removeJourneys([savedJourney]);
    }
  }

  function planReturn(openJourney: Journey): void {
    const search = createReturnSearch(
      openJourney,
      now,
      t('common.unnamedOrigin'),
    );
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

  if (journey === null) {
    return <JourneyNotFound onBack={navigation.goBack} />;
  }
  return (
    <>
      <JourneyDetailScreenView
        journey={journey}
        isSaved={savedJourney !== null}
        loadState={loadState}
        now={now}
        onBack={navigation.goBack}
        onSave={() => saveJourney(journey)}
        onRemove={removeSavedJourney}
        onShare={() => shareService.shareText(formatShareText(journey))}
        onPlanReturn={() => planReturn(journey)}
        onLegPress={openLeg}
        onOpenAlternatives={() =>
          navigation.navigate('Alternatives', { journey })
        }
      />
      {limitSheet}
    </>
  );
}
