import { ProviderError } from '../../src/services/ProviderError';
import { createStopLink } from '../../src/domain/links';
import { formatIsoTime } from '../../src/domain/time/time';
import { extractLine } from '../../src/domain/trips/line';
import type { Trip } from '../../src/domain/types';
import type { FakeServices } from '../fakes/createFakeServices';
import { getSampleStop } from '../fakes/travel/sampleData';
import { DISCONNECT_STEP } from './commonSteps';
import type { Scenario, ScenarioStep } from './Scenario';

export const LEIDSEPLEIN_LINK = createStopLink(getSampleStop('leidseplein'));

/** Opens the trip that is planned at 10:00 and whose position is 70 s old. */
export const OPEN_TRAM_2: ScenarioStep = { press: /^Tram 2 naar Nieuw Sloten/ };
export const OPEN_VEHICLE_MAP: ScenarioStep[] = [
  OPEN_TRAM_2,
  { press: 'Volg op de kaart' },
];

/** Returns a `configure` callback that passes every trip through `transformTrip`. */
export function overrideTrips(
  transformTrip: (trip: Trip) => Trip | Promise<Trip>,
): (services: FakeServices) => void {
  return ({ travelProvider }) => {
    const { getTrip } = travelProvider;
    travelProvider.getTrip = async tripId =>
      transformTrip(await getTrip(tripId));
  };
}

export function cancelStops(
  trip: Trip,
  isCancelled: (stopIndex: number) => boolean,
): Trip {
  return {
    ...trip,
    stops: trip.stops.map((stop, index) => ({
      ...stop,
      cancelled: isCancelled(index),
    })),
  };
}

export const OPEN_RIJKSMUSEUM: ScenarioStep = { press: /^Rijksmuseum,/ };
export const FOLLOW_TRIP: ScenarioStep = { press: /^Volg deze rit tot/ };
export const OPEN_LEG_MAP: ScenarioStep[] = [
  OPEN_TRAM_2,
  OPEN_RIJKSMUSEUM,
  FOLLOW_TRIP,
  { press: 'richting Nieuw Sloten' },
];

const UTRECHT_LINK = createStopLink(getSampleStop('utrecht-centraal'));
const TRAM_2_TRIP = { link: LEIDSEPLEIN_LINK, steps: [OPEN_TRAM_2] };
const TRAM_2_MAP = { link: LEIDSEPLEIN_LINK, steps: OPEN_VEHICLE_MAP };

export const tripsScenarios: Scenario[] = [
  {
    ...TRAM_2_TRIP,
    name: 'tripDelayed',
    description: 'A delayed tram with passed stops',
    expectedText: 'Jouw halte',
  },
  {
    name: 'tripTrain',
    description: 'A train, which has platforms and no map button',
    link: UTRECHT_LINK,
    steps: [{ press: /^Intercity naar/ }],
    expectedText: 'Jouw station',
  },
  {
    name: 'tripNotice',
    description: 'A trip with an operator notice',
    link: createStopLink(getSampleStop('neude')),
    steps: [{ press: /^Bus 28 naar/ }],
    expectedText: 'Jouw halte',
  },
  {
    ...TRAM_2_TRIP,
    name: 'tripShortened',
    description: 'A trip that skips a stop and ends early',
    configure: overrideTrips(trip =>
      cancelStops(trip, index => index === 5 || index > 8),
    ),
    expectedText: /^Rijdt niet verder dan/,
  },
  {
    ...TRAM_2_TRIP,
    name: 'tripCancelled',
    description: 'A cancelled trip',
    steps: [{ press: /^Tram 19 naar.*rijdt niet/ }],
    expectedText: 'Vervalt',
  },
  {
    ...TRAM_2_TRIP,
    name: 'tripConditions',
    description:
      'A replacement bus with a reservation, restricted stops and a continuation',
    configure: overrideTrips(trip => ({
      ...trip,
      mode: 'bus',
      line: 'BUS',
      trainCategory: 'Snelbus',
      isReplacementBus: true,
      isReservationRequired: true,
      stops: trip.stops.slice(6, 11).map((stop, index) => ({
        ...stop,
        canAlight: index !== 1 && index !== 2,
        canBoard: index !== 2 && index !== 3,
      })),
      continuation: {
        ...extractLine(trip),
        mode: 'bus',
        line: '37',
        tripId: trip.id,
        destination: 'Waterlandplein',
        stopId: trip.stops[10].stopId,
        plannedTime: trip.stops[10].departureTime,
      },
    })),
    expectedText: 'Alleen instappen',
  },
  {
    name: 'tripArrival',
    description: 'A trip from an arrivals board, named after its origin',
    link: UTRECHT_LINK,
    steps: [{ press: 'Aankomst' }, { press: /^Intercity uit/ }],
    expectedText: 'Jouw station',
  },
  {
    ...TRAM_2_TRIP,
    name: 'tripStopSheet',
    description: 'The sheet of a later stop',
    steps: [OPEN_TRAM_2, { press: /^Valeriusplein,/ }],
    expectedText: 'Volg deze rit tot Valeriusplein',
  },
  {
    ...TRAM_2_TRIP,
    name: 'tripStopSheetSkipped',
    description: 'The sheet of a skipped stop, which cannot be followed to',
    configure: overrideTrips(trip =>
      cancelStops(trip, index => trip.stops[index].name === 'Rijksmuseum'),
    ),
    steps: [OPEN_TRAM_2, OPEN_RIJKSMUSEUM],
    expectedText: 'Plan verder',
  },
  {
    ...TRAM_2_TRIP,
    name: 'tripOffline',
    description: 'A trip after the connection is lost',
    steps: [OPEN_TRAM_2, { waitFor: 'Jouw halte' }, DISCONNECT_STEP],
    expectedText: /^Offline/,
  },
  {
    ...TRAM_2_TRIP,
    name: 'tripLoading',
    description: 'A trip that is loading',
    configure: overrideTrips(() => new Promise(() => {})),
    expectedText: 'Bezig met laden',
  },
  {
    ...TRAM_2_TRIP,
    name: 'tripNotFound',
    description: 'A trip that the provider no longer knows',
    configure: overrideTrips(({ id }) => {
      throw new ProviderError('notFound', `Unknown tripId "${id}"`);
    }),
    expectedText: 'Niet meer in de dienstregeling',
  },
  {
    ...TRAM_2_MAP,
    name: 'vehicleMapLive',
    description: 'A fresh position, after a tap on the recenter button',
    configure: ({ travelProvider, clock }) => {
      const { getVehiclePositions } = travelProvider;
      travelProvider.getVehiclePositions = async tripId =>
        (await getVehiclePositions(tripId)).map(position => ({
          ...position,
          timestamp: formatIsoTime(clock.getCurrentTime()),
        }));
    },
    steps: [
      ...OPEN_VEHICLE_MAP,
      { waitFor: 'Positie van Tram 2' },
      { press: 'Kaart centreren' },
    ],
    expectedText: /^Laatst bijgewerkt \d+ s geleden/,
  },
  {
    ...TRAM_2_MAP,
    name: 'vehicleMapStale',
    description: 'A position that is 70 s old',
    expectedText: /^Laatst bijgewerkt [78]\d s geleden/,
  },
  {
    name: 'vehicleMapUnavailable',
    description: 'A ferry, which reports no position',
    link: createStopLink(getSampleStop('ndsm-werf')),
    steps: [{ press: /^Veer F4 naar/ }, { press: 'Volg op de kaart' }],
    expectedText: 'Live positie niet beschikbaar',
  },
  {
    ...TRAM_2_MAP,
    name: 'vehicleMapWithoutKey',
    description: 'A leg in a build without a Maps key',
    steps: OPEN_LEG_MAP,
    configure: services => {
      services.MapView = null;
    },
    expectedText: /^Laatst bijgewerkt/,
  },
  {
    ...TRAM_2_MAP,
    name: 'vehicleMapShortened',
    description: 'A trip that ends before the stop of the traveller',
    configure: overrideTrips(trip => cancelStops(trip, index => index > 4)),
    expectedText: 'Positie van Tram 2',
  },
  {
    ...TRAM_2_MAP,
    name: 'vehicleMapOffline',
    description: 'The last position, after the connection is lost',
    steps: [
      ...OPEN_VEHICLE_MAP,
      { waitFor: 'Positie van Tram 2' },
      DISCONNECT_STEP,
    ],
    expectedText: /^Offline/,
  },
];
