// The provider data behind the fixtures.
import { formatIsoTime } from '../../src/domain/time/time';
import type { Departure, Stop } from '../../src/domain/types';
import { createStoredStop } from '../../src/domain/places/stop';
import { createDisruption } from '../testing/createDisruption';
import {
  createDeparture,
  createFavourite,
  createStop,
} from '../testing/factories';

/** Returns "HH:MM" Dutch time on Friday 2027-03-05 as ISO 8601. */
export function createFixtureTime(clockTime: string): string {
  return formatIsoTime(Date.parse(`2027-03-05T${clockTime}+01:00`));
}

export const FIXTURE_TIME = Date.parse(createFixtureTime('09:56'));

export const tramStop = createStop();
const station = createStop({
  id: 'utrecht-centraal',
  name: 'Utrecht Centraal',
  town: 'Utrecht',
  lat: 52.0894,
  lon: 5.11,
  kind: 'station',
  modes: ['train'],
});
const ferryStop = createStop({
  id: 'ndsm-werf',
  name: 'NDSM-werf',
  lat: 52.4011,
  lon: 4.8912,
  modes: ['ferry'],
});

export const favourites = [tramStop, station, ferryStop].map((stop, order) =>
  createFavourite({ ...createStoredStop(stop), order }),
);

export const watchPosition = { lat: 52.3645, lon: 4.8835 };

export const nearbyStops: Stop[] = [
  tramStop,
  createStop({ id: 'prinsengracht', name: 'Prinsengracht', lat: 52.3656 }),
  createStop({ id: 'keizersgracht', name: 'Keizersgracht', lat: 52.3668 }),
  createStop({ id: 'overtoom', name: 'Overtoom', lon: 4.8775, modes: ['bus'] }),
  createStop({
    id: 'vijzelgracht',
    name: 'Vijzelgracht',
    lon: 4.8915,
    modes: ['metro', 'tram'],
  }),
];

function createRow(
  line: string,
  destination: string,
  clockTime: string,
  overrides: Partial<Departure> = {},
): Departure {
  const plannedTime = createFixtureTime(clockTime);
  return createDeparture({
    tripId: `${line}-${clockTime}`,
    line,
    destination,
    plannedTime,
    expectedTime: plannedTime,
    ...overrides,
  });
}

const intercity = { mode: 'train', trainCategory: 'Intercity' } as const;
const sprinter = { mode: 'train', trainCategory: 'Sprinter' } as const;
const scheduledFerry = { mode: 'ferry', expectedTime: null } as const;

export const departuresByStopId: Record<string, Departure[]> = {
  [tramStop.id]: [
    createRow('12', 'Amstelstation', '09:59'),
    createRow('397', 'Schiphol Airport', '10:01', {
      mode: 'bus',
      platform: 'B',
    }),
    createRow('19', 'Diemen Sniep', '10:02', { cancelled: true }),
    createRow('2', 'Nieuw Sloten', '10:00', {
      expectedTime: createFixtureTime('10:04'),
    }),
    createRow('5', 'Amstelveen Stadshart', '10:08', { lineColor: '#FFFFFF' }),
    createRow('12', 'Amstelstation', '10:29'),
  ],
  [station.id]: [
    createRow('IC', 'Den Haag Centraal', '10:01', {
      ...intercity,
      expectedTime: createFixtureTime('10:03'),
      platform: '9',
    }),
    createRow('SPR', 'Tiel', '10:07', { ...sprinter, platform: '21' }),
    createRow('IC', 'Alkmaar', '10:09', {
      ...intercity,
      platform: '7a',
      plannedPlatform: '5',
    }),
    createRow('IC', 'Venlo', '10:14', {
      ...intercity,
      platform: '18',
      cancelled: true,
    }),
    createRow('', 'Venlo', '10:14', {
      mode: 'train',
      platform: '19',
      isAdded: true,
    }),
  ],
  [ferryStop.id]: [
    createRow('F4', 'Centraal Station', '10:00', scheduledFerry),
    createRow('F7', 'Pontsteiger', '10:10', scheduledFerry),
    createRow('F7', 'Pontsteiger', '06:10', {
      ...scheduledFerry,
      plannedTime: '2027-03-06T06:10:00+01:00',
    }),
  ],
};

export const conditionDepartures = [
  createRow('IC', 'Zwolle', '10:01', {
    ...intercity,
    plannedDestination: 'Groningen',
    platform: '11',
  }),
  createRow('515', 'Maarssen', '10:03', {
    mode: 'bus',
    isReservationRequired: true,
    expectedTime: null,
  }),
  createRow('BUS', 'Gouda', '10:05', {
    mode: 'bus',
    trainCategory: 'Snelbus',
    isReplacementBus: true,
  }),
  createRow('28', 'Vleuten', '10:06', {
    mode: 'bus',
    cancelled: true,
    isSkipped: true,
  }),
];

export const disruptions = [
  createDisruption({
    start: createFixtureTime('09:12'),
    additionalTravelTime: 'De extra reistijd is ongeveer 15 minuten.',
  }),
  createDisruption({
    id: 'disruption-2',
    title: 'Geen treinen door een defecte bovenleiding',
    section: 'Zwolle – Meppel',
    start: createFixtureTime('08:40'),
    text: 'Tussen Zwolle en Meppel rijden geen treinen.',
    alternativeTransport: 'Er rijden bussen.',
  }),
  createDisruption({
    id: 'works-1',
    type: 'works',
    title: 'Bussen in plaats van treinen',
    section: 'Leiden Centraal – Haarlem',
    start: createFixtureTime('01:00'),
    end: createFixtureTime('23:00'),
    text: 'Tussen Leiden Centraal en Haarlem wordt aan het spoor gewerkt.',
  }),
  createDisruption({
    id: 'announcement-1',
    isAnnouncement: true,
    title: 'Aangepaste dienstregeling op zondag',
    section: '',
    start: null,
    text: 'Plan je reis kort voor vertrek.',
  }),
];
