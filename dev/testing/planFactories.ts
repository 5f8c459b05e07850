import type {
  Location,
  Place,
  PlaceSlot,
  StreetMode,
} from '../../src/domain/types';
import { createIsoTime } from './factories';

export function createTestPlace(
  slot: PlaceSlot,
  location: Location,
  streetMode: StreetMode = 'walk',
): Place {
  return { slot, location, streetMode, updatedAt: createIsoTime('00:00') };
}
