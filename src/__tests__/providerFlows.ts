import {
  createIsoTime,
  createTestJourney,
  createTransitLeg,
} from '../../dev/testing/factories';
import {
  DELFT,
  DELFT_STOP,
  ROTTERDAM,
} from '../api/motis/__tests__/motisFactories';
import { createStopLink, createTabLink, LINK_PREFIX } from '../domain/links';

// Each flow starts the app with `options` and runs `steps`, which causes a
// request to `endpoint`. A valid response puts `expectedText` on the screen.

export const SEARCH = {
  endpoint: 'geocode',
  options: {},
  steps: [
    { press: /^Naar,/ },
    { type: 'markt', into: 'Zoek een adres of halte' },
  ],
  expectedText: 'Markt 87',
};

export const CURRENT_ADDRESS = {
  endpoint: 'reverseGeocode',
  options: { position: DELFT },
  steps: [{ press: 'Thuis instellen' }, { press: 'Gebruik huidige locatie' }],
  expectedText: 'Thuis is nu Markt 87, Delft',
};

export const BOARD = {
  endpoint: 'stopTimes',
  options: { link: createStopLink(DELFT_STOP) },
  steps: [],
  expectedText: 'Rotterdam Centraal',
};

export const TRIP = {
  endpoint: 'trip',
  options: BOARD.options,
  steps: [{ press: /^Bus 40 naar/ }],
  expectedText: 'Jouw halte',
};

export const VEHICLE_MAP = {
  endpoint: 'vehiclePositions',
  options: BOARD.options,
  steps: [...TRIP.steps, { press: 'Volg op de kaart' }],
  expectedText: /^Laatst bijgewerkt/,
};

export const NEARBY = {
  endpoint: 'mapStops',
  options: { link: createTabLink('nearby'), position: DELFT },
  steps: [],
  expectedText: '1 halte binnen 1 km',
};

export const NEARBY_DEPARTURES = {
  ...NEARBY,
  endpoint: 'stopTimes',
  expectedText: /^Rotterdam C/,
};

export const RESULTS = {
  endpoint: 'plan',
  options: {
    link: `${LINK_PREFIX}results?from=${DELFT.lat},${DELFT.lon}&to=${ROTTERDAM.lat},${ROTTERDAM.lon}`,
  },
  steps: [],
  expectedText: '12 min',
};

const savedJourney = createTestJourney(
  [
    createTransitLeg({
      fromName: 'Delft',
      toName: 'Rotterdam Centraal',
      arrPlanned: createIsoTime('10:12'),
    }),
  ],
  { savedAt: createIsoTime('08:00'), lastRefreshedAt: createIsoTime('08:00') },
);

export const SAVED_JOURNEY = {
  endpoint: 'refreshItinerary',
  options: {
    link: `${LINK_PREFIX}saved/${savedJourney.id}`,
    userData: { savedJourneys: [savedJourney] },
  },
  steps: [],
  expectedText: 'Spoor 4 (was 3)',
};

export const DISRUPTIONS = {
  endpoint: 'disruptions',
  options: { link: createTabLink('disruptions') },
  steps: [],
  expectedText: 'Storm',
};
