import type { PlaceIdentity } from '../domain/types';
import { i18n } from './i18n';

/** "Thuis", or the name that the traveller gave the place. */
export function formatPlaceName(place: PlaceIdentity): string {
  return 'name' in place ? place.name : i18n.t(`common.place.${place.slot}`);
}
