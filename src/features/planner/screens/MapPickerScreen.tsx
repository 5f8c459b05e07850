import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNearestAddress } from '../../../data/hooks/useAddresses';
import { usePlanPosition } from '../../../data/hooks/usePlanPosition';
import { isSamePosition } from '../../../domain/places/geometry';
import { createLocationResult } from '../../../domain/search/searchResults';
import type { Coordinates, Location } from '../../../domain/types';
import { useDeviceLocator } from '../../../hooks/useDeviceLocator';
import { useFillJourneyEnd } from '../../../hooks/useFillJourneyEnd';
import type { MapCamera } from '../../../services';
import { usePlanForm, useUserData, useUserDataActions } from '../../../store';
import type { JourneyEndField, ScreenProps } from '../../../types/navigation';
import { MapPickerScreenView } from './MapPickerScreen.view';

interface MapState {
  camera: MapCamera;
  /** Null while the map moves, and while it shows the whole country. */
  center: Coordinates | null;
}

function createMapState(center: Coordinates | null, key: string): MapState {
  return { camera: { key, coordinates: center ? [center] : [] }, center };
}

/** The field's own location, else the device's, else one that the traveller stored. */
function useStartPosition(field: JourneyEndField): Coordinates | null {
  const end = usePlanForm()[field];
  const { position } = usePlanPosition(true);
  const storedLocation = useUserData(
    ({ places, recentLocations }) =>
      (places.at(0) ?? recentLocations.at(0))?.location,
  );
  return end && end.type !== 'currentLocation'
    ? end
    : (position ?? storedLocation ?? null);
}

export function MapPickerScreen({
  route: { params },
}: ScreenProps<'MapPicker'>): ReactElement {
  const { t } = useTranslation();
  const fillJourneyEnd = useFillJourneyEnd();
  const { addRecentLocation } = useUserDataActions();
  const start = useStartPosition(params.field);
  // The map follows `start` only until the traveller moves it.
  const [movedState, setMovedState] = useState<MapState | null>(null);
  const { camera, center } =
    movedState ?? createMapState(start, `${start?.lat},${start?.lon}`);
  const { address, isLoading } = useNearestAddress(center);
  const locator = useDeviceLocator(position =>
    setMovedState(createMapState(position, `${camera.key}+`)),
  );

  function formatLabel(position: Coordinates): string {
    if (address === null) {
      return t('search.map.unnamedPoint');
    }
    return isSamePosition(address, position)
      ? address.label
      : t('search.map.nearAddress', { address: address.label });
  }

  function selectPosition({ lat, lon }: Coordinates): void {
    const label = formatLabel({ lat, lon });
    const location: Location = {
      label,
      type: 'address',
      lat,
      lon,
      stopId: null,
    };
    fillJourneyEnd(params.field, location);
    if (address !== null) {
      void addRecentLocation(createLocationResult(label, location));
    }
  }

  return (
    <MapPickerScreenView
      field={params.field}
      camera={camera}
      label={center && formatLabel(center)}
      isLoading={isLoading}
      locator={locator}
      onMove={nextCenter => setMovedState({ camera, center: nextCenter })}
      onSelect={() => center && selectPosition(center)}
    />
  );
}
