import type { z } from 'zod/v3';
import { isOwnPlace } from '../../domain/places/ownPlaces';
import type { JourneyEnd, Place, StoredStop } from '../../domain/types';
import type { CollectionName, ItemByCollection } from '../UserData';
import {
  addressCorrectionSchema,
  favouriteSchema,
  placeSchema,
  recentLocationSchema,
  recentPlanSchema,
  recentStopSchema,
  travelOptionsSchema,
} from './itemSchemas';
import { journeySchema } from './journeySchema';

interface CollectionDefinition<Item> {
  schema: z.ZodType<Item, z.ZodTypeDef, unknown>;
  /** The last part of the storage key. It excludes stop ids, which change. */
  getItemKey: (item: Item) => string;
  compareItems?: (first: Item, second: Item) => number;
}

function getStoredStopKey({ lat, lon, stopName }: StoredStop): string {
  return `${lat},${lon},${stopName}`;
}

function getJourneyEndKey(end: JourneyEnd): string {
  return end.type === 'currentLocation' ? end.type : `${end.lat},${end.lon}`;
}

/** Own places come last, so Thuis names a location that both have. */
function comparePlaces(first: Place, second: Place): number {
  return (
    Number(isOwnPlace(first)) - Number(isOwnPlace(second)) ||
    (first.slot < second.slot ? -1 : 1)
  );
}

function compareRecency(
  first: { usedAt: string },
  second: { usedAt: string },
): number {
  return Date.parse(second.usedAt) - Date.parse(first.usedAt);
}

export const COLLECTIONS: {
  [Name in CollectionName]: CollectionDefinition<ItemByCollection[Name]>;
} = {
  favourites: {
    schema: favouriteSchema,
    getItemKey: getStoredStopKey,
    compareItems: (first, second) => first.order - second.order,
  },
  places: {
    schema: placeSchema,
    getItemKey: place => place.slot,
    compareItems: comparePlaces,
  },
  addressCorrections: {
    schema: addressCorrectionSchema,
    getItemKey: correction => correction.addressKey,
    compareItems: compareRecency,
  },
  savedJourneys: {
    schema: journeySchema,
    getItemKey: journey => journey.id,
    compareItems: (first, second) =>
      Date.parse(first.departure) - Date.parse(second.departure),
  },
  recentStops: {
    schema: recentStopSchema,
    getItemKey: getStoredStopKey,
    compareItems: compareRecency,
  },
  recentLocations: {
    schema: recentLocationSchema,
    getItemKey: ({ location }) => getJourneyEndKey(location),
    compareItems: compareRecency,
  },
  recentPlans: {
    schema: recentPlanSchema,
    getItemKey: ({ from, to }) =>
      `${getJourneyEndKey(from)};${getJourneyEndKey(to)}`,
    compareItems: compareRecency,
  },
  travelOptions: { schema: travelOptionsSchema, getItemKey: () => 'default' },
};

export function sortItems<Name extends CollectionName>(
  name: Name,
  items: ItemByCollection[Name][],
): ItemByCollection[Name][] {
  const { compareItems } = COLLECTIONS[name];
  return compareItems ? [...items].sort(compareItems) : items;
}
