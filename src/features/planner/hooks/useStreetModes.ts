import { usePlanPosition } from '../../../data/hooks/usePlanPosition';
import { usesCurrentLocation } from '../../../domain/planning/planForm';
import {
  findEndPlaces,
  resolveStreetModes,
  type EndPlaces,
} from '../../../domain/planning/streetModes';
import type {
  PlanForm,
  StreetChoices,
  StreetModes,
} from '../../../domain/types';
import { useUserData, useUserDataActions } from '../../../store';

interface StreetModeState {
  streetModes: StreetModes;
  endPlaces: EndPlaces;
  /** Stores the mode of an end at a place; resolves with the choices for the form. */
  storeStreetModes: (modes: StreetModes) => Promise<StreetChoices>;
}

export function useStreetModes(form: PlanForm): StreetModeState {
  const places = useUserData(state => state.places);
  const { setPlaceStreetMode } = useUserDataActions();
  const { position } = usePlanPosition(usesCurrentLocation(form));
  const endPlaces = findEndPlaces(form, places, position);
  const streetModes = resolveStreetModes(form, endPlaces);

  async function storeStreetModes(modes: StreetModes): Promise<StreetChoices> {
    const formModes = { ...form.streetModes };
    for (const end of ['from', 'to'] as const) {
      const place = endPlaces[end];
      if (modes[end] !== streetModes[end]) {
        const result =
          place && (await setPlaceStreetMode(place.slot, modes[end]));
        formModes[end] = result === 'stored' ? undefined : modes[end];
      }
    }
    return {
      streetModes: formModes,
      parkedBikeLeg: modes.to === 'bike' ? form.parkedBikeLeg : undefined,
    };
  }

  return { streetModes, endPlaces, storeStreetModes };
}
