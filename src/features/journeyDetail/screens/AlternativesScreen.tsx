import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../../components/ui';
import { useAlternatives } from '../../../data/hooks/useAlternatives';
import { useJourney } from '../../../data/hooks/useJourney';
import { replaceRemainingLegs } from '../../../domain/recovery/recovery';
import {
  findPositionPoint,
  listCurrentPoints,
  listRecoveryPoints,
  type RecoveryPoint,
} from '../../../domain/recovery/recoveryPoints';
import type { Journey, Location, Trip } from '../../../domain/types';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useDeviceLocator } from '../../../hooks/useDeviceLocator';
import { formatEndName, removeTownSuffix } from '../../../i18n/formatJourney';
import { useUserData } from '../../../store';
import type { ScreenProps } from '../../../types/navigation';
import { LocationErrorSheet } from '../../places';
import { useReplaceJourney } from '../hooks/useReplaceJourney';
import { AlternativesScreenView } from './AlternativesScreen.view';

export function AlternativesScreen({
  navigation,
  route: { params },
}: ScreenProps<'Alternatives'>): ReactElement {
  const { t } = useTranslation();
  const now = useCurrentTime();
  const places = useUserData(state => state.places);
  const { journey: liveJourney, savedJourney } = useJourney(params.journey);
  const journey = liveJourney ?? params.journey;
  const replaceJourney = useReplaceJourney(journey, savedJourney);

  const [deviceLocation, setDeviceLocation] = useState<Location | null>(null);
  const locator = useDeviceLocator(({ lat, lon, isApproximate }) => {
    if (isApproximate) {
      showToast({
        message: t('journeyDetail.alternatives.approximatePosition'),
        severity: 'warning',
      });
    } else {
      setDeviceLocation({
        label: t('common.currentLocation'),
        type: 'gps',
        lat,
        lon,
        stopId: null,
      });
    }
  });

  function listPoints(boardedTrip: Trip | undefined): RecoveryPoint[] {
    if (deviceLocation) {
      return [findPositionPoint(journey, deviceLocation, now)];
    }
    return params.isFromHere
      ? listCurrentPoints(journey, boardedTrip, now)
      : listRecoveryPoints(journey, boardedTrip, now);
  }
  const alternatives = useAlternatives(journey, listPoints, now);

  function selectAlternative(
    { retainedLegs }: RecoveryPoint,
    { legs }: Journey,
  ): void {
    // A second tap can arrive during the closing transition.
    if (navigation.isFocused()) {
      navigation.goBack();
      void replaceJourney(
        replaceRemainingLegs(journey, retainedLegs, legs, now),
        t('journeyDetail.alternatives.applied'),
      );
    }
  }

  return (
    <>
      <AlternativesScreenView
        alternatives={alternatives}
        destinationName={removeTownSuffix(formatEndName(journey, 'to', places))}
        isFromDevice={deviceLocation !== null}
        isLocating={locator.isLocating}
        now={now}
        onUseJourney={() => setDeviceLocation(null)}
        onUseDevice={locator.locateDevice}
        onSelect={selectAlternative}
        onBack={navigation.goBack}
      />
      <LocationErrorSheet locator={locator} />
    </>
  );
}
