import type { CollectionName } from '../UserData';

/** An item as parsed from JSON. Its schema validates it after the migration. */
type Fields = Record<string, unknown>;

/** A format 1 journey does not say which of several itinerary ids holds a leg. */
function getItineraryId(journey: Fields): string | null {
  const itineraryIds = journey.itineraryIds as string[];
  return itineraryIds.length === 1 ? itineraryIds[0] : null;
}

function migrateStreetLeg(leg: Fields): Fields {
  return { ...leg, parkingMinutes: 0, streetNames: [] };
}

function migrateTripStop(stop: Fields): Fields {
  return { ...stop, canBoard: true, canAlight: true };
}

function migrateTransitLeg(leg: Fields, journey: Fields): Fields {
  return {
    ...leg,
    itineraryId: getItineraryId(journey),
    refreshedAt: journey.lastRefreshedAt,
    isReplacementBus: false,
    isReservationRequired: false,
    plannedDestination: null,
    stops: (leg.stops as Fields[]).map(migrateTripStop),
  };
}

function migrateJourney(journey: Fields): Fields {
  return {
    ...journey,
    fallbacks: [],
    legs: (journey.legs as Fields[]).map(leg =>
      leg.mode === 'walk'
        ? migrateStreetLeg(leg)
        : migrateTransitLeg(leg, journey),
    ),
  };
}

const MIGRATIONS: Partial<Record<CollectionName, (item: Fields) => Fields>> = {
  places: place => ({ ...place, streetMode: 'walk' }),
  savedJourneys: migrateJourney,
  travelOptions: options => ({
    ...options,
    walkingSpeed: 'normal',
    isDirectOnly: false,
  }),
};

/** Converts an item of format 1. Can throw for a malformed item. */
export function migrateToFormat2(name: CollectionName, item: Fields): Fields {
  return MIGRATIONS[name]?.(item) ?? item;
}
