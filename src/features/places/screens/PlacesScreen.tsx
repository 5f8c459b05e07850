import { useState, type ReactElement } from 'react';
import type { Location, PlaceSlot } from '../../../domain/types';
import { useUserData } from '../../../store';
import type { ScreenProps } from '../../../types/navigation';
import { usePlaceActions } from '../hooks/usePlaceActions';
import { createPlaceEnd } from '../placeEnds';
import { PlacesScreenView } from './PlacesScreen.view';
import { useFillJourneyEnd } from '../../../hooks/useFillJourneyEnd';

export function PlacesScreen({
  navigation,
  route: { params },
}: ScreenProps<'Places'>): ReactElement {
  const places = useUserData(state => state.places);
  const fillJourneyEnd = useFillJourneyEnd();
  const { storePlace, clearPlace } = usePlaceActions();
  const [openSlot, setOpenSlot] = useState<PlaceSlot | null>(params.slot);
  const [text, setText] = useState('');

  function changeOpenSlot(slot: PlaceSlot | null): void {
    setOpenSlot(slot);
    setText('');
  }

  async function selectLocation(
    slot: PlaceSlot,
    location: Location,
  ): Promise<void> {
    const isStored = await storePlace({ slot, location });
    if (!isStored || !navigation.isFocused()) {
      return;
    }
    if (params.field && slot === params.slot) {
      fillJourneyEnd(params.field, createPlaceEnd({ slot, location }));
    } else {
      changeOpenSlot(null);
    }
  }

  return (
    <PlacesScreenView
      places={places}
      openSlot={openSlot}
      text={text}
      onChangeText={setText}
      onToggle={slot => changeOpenSlot(slot === openSlot ? null : slot)}
      onSelect={selectLocation}
      onClear={clearPlace}
    />
  );
}
