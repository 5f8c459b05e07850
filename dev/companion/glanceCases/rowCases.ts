import {
  createPlace,
  moveNorth,
  DELFT,
  ROTTERDAM,
} from '../../../src/api/motis/__tests__/motisFactories';
import { createIsoTime } from '../../testing/factories';
import { BUS, createCase, createRow } from './caseFactories';
import type { GlanceCase } from './recordGlanceCase';

const LIVE = { realTime: true };
const CANCELLED = { cancelled: true, tripCancelled: true };
const SHORTENED = {
  ...LIVE,
  tripTo: { name: 'Schiedam Centrum', ...moveNorth(ROTTERDAM, 3000) },
};

function createExpectedDeparture(clockTime: string): object {
  return { departure: createIsoTime(clockTime) };
}

function createDatedRow(time: string): object {
  return createRow(
    '10:00',
    { tripId: time },
    { scheduledDeparture: time, departure: time },
  );
}

export const ROW_CASES: GlanceCase[] = [
  createCase('delays, early vehicles and their order', {
    rows: [
      createRow('09:50'),
      createRow('09:55', LIVE, createExpectedDeparture('10:09')),
      createRow('10:00', LIVE, createExpectedDeparture('10:00:30')),
      createRow('10:02', LIVE, createExpectedDeparture('10:01:30')),
      createRow('10:06', LIVE, createExpectedDeparture('10:03')),
      createRow('10:07', {}, createExpectedDeparture('10:20')),
    ],
  }),
  createCase('platforms', {
    rows: [
      createRow('10:00', {}, { scheduledTrack: '5', track: '7a' }),
      createRow('10:01', {}, { scheduledTrack: '', track: '' }),
      createRow('10:02', BUS, { scheduledTrack: 'B' }),
      createRow('10:03', BUS, { name: 'Delft Station perron D' }),
    ],
  }),
  createCase('cancellations, a replacement and boarding conditions', {
    rows: [
      createRow(
        '10:00',
        {
          ...LIVE,
          mode: 'OTHER',
          displayName: '?',
          tripId: '20270108_10:00_nl_IFF:IC:3',
        },
        createExpectedDeparture('10:06'),
      ),
      createRow(
        '10:00',
        { ...LIVE, ...CANCELLED },
        createExpectedDeparture('10:30'),
      ),
      createRow('10:01', {
        ...BUS,
        cancelled: true,
        pickupDropoffType: 'NOT_ALLOWED',
      }),
      createRow('10:02', { pickupDropoffType: 'NOT_ALLOWED' }),
      createRow('10:03', { ...BUS, reservation: 'COMPULSORY' }),
    ],
  }),
  createCase('destinations', {
    rows: [
      createRow('10:00', SHORTENED),
      createRow('10:01', { ...SHORTENED, cancelled: true }),
      createRow('10:02', {
        ...LIVE,
        tripTo: { name: 'Delft', stopId: 'nl_delft', ...DELFT },
      }),
      createRow('10:03', { ...LIVE, headsign: "R'dam CS via Schiedam" }),
      createRow('10:04', { headsign: 'Groningen' }),
      createRow('10:05', {
        ...BUS,
        headsign: '',
        tripTo: { name: 'Schipluiden, Dorpsstraat', ...ROTTERDAM },
      }),
      createRow('10:06', {
        ...BUS,
        headsign: 'MAASTRICHT Markt (NL) | -- Market',
      }),
      createRow('10:07', { ...BUS, headsign: 'Tanthof | Abtswoude' }),
      createRow('10:12', { ...LIVE, headsign: 'Rotterdam C.S.' }),
      createRow('10:13', {
        ...LIVE,
        headsign: 'Neuß',
        tripTo: { name: 'Neuss Hbf', ...ROTTERDAM },
      }),
      createRow('10:08', { ...LIVE, headsign: 'Rotterdam C' }),
      createRow('10:09', { ...LIVE, headsign: 'Rotter' }),
      createRow('10:10', {
        ...LIVE,
        tripTo: { ...SHORTENED.tripTo, arrivalTimestampReason: 'PREDICTED' },
      }),
      createRow('10:11', {
        ...BUS,
        ...LIVE,
        tripTo: { ...SHORTENED.tripTo, pickupType: 'NORMAL' },
      }),
    ],
  }),
  createCase('a last stop whose name resembles the headsign', {
    rows: [
      ['Groningen', 'Groningen Europapark'],
      ['Schiphol', 'Schiphol Airport'],
      ['Alphen aan den Rijn', 'Alphen a/d Rijn'],
    ].map(([headsign, name], index) =>
      createRow(`10:0${index}`, {
        ...LIVE,
        headsign,
        tripTo: { name, ...ROTTERDAM },
      }),
    ),
  }),
  createCase('other spellings of lines and stops', {
    rows: [
      createRow('10:00', { displayName: 'IC direct', headsign: 'Praha (CZ)' }),
      createRow('10:01', { displayName: 'Stopbus' }),
      createRow('10:02', { ...BUS, displayName: 'SB58' }),
      createRow('10:02', {
        ...BUS,
        ...CANCELLED,
        tripId: '20270108_10:02_de_1',
        displayName: 'Bus SB 58',
      }),
      createRow('10:03', BUS, {
        name: 'Delft, Hoofdstation (Perron C10)',
        ...moveNorth(DELFT, 200),
      }),
    ],
  }),
  createCase('lines and their badges', {
    rows: [
      { displayName: 'Sprinter 5100' },
      { displayName: 'Intercity direct' },
      { displayName: 'RE 19' },
      { displayName: 'Snelbus i.p.v. trein' },
      { ...BUS, routeType: 714 },
      { ...BUS, displayName: 'Bus 350 (20021)', routeColor: 'ffffff' },
      { ...BUS, mode: 'TRAM', routeColor: 'invalid' },
      { ...BUS, mode: 'SUBWAY' },
      { ...BUS, mode: 'FERRY' },
      { ...BUS, displayName: 'FlixBus 180' },
      { mode: 'AIRPLANE' },
    ].map((fields, index) => createRow(`10:${10 + index}`, fields)),
  }),
  createCase('copies from other feeds and joined portions', {
    rows: [
      createRow('10:00', {
        ...CANCELLED,
        tripId: '20270108_09:00_de_1',
        displayName: 'RE 19',
      }),
      createRow('10:00'),
      createRow('10:10', {}, { scheduledTrack: '11a' }),
      createRow(
        '10:10',
        { ...LIVE, tripId: '20270108_09:10_nl_2' },
        {
          scheduledTrack: '11b',
          track: '12',
          ...createExpectedDeparture('10:13'),
        },
      ),
      createRow('10:20', {}, { scheduledTrack: '1' }),
      createRow(
        '10:20',
        { tripId: '20270108_09:20_nl_2' },
        { scheduledTrack: '2' },
      ),
    ],
  }),
  createCase('the stops of a station, and an unrelated one', {
    rows: [
      createRow('10:00', BUS, {
        name: 'Delft, Busstation',
        ...moveNorth(DELFT, 280),
      }),
      createRow('10:01', BUS, {
        name: 'Delft, Westvest',
        ...moveNorth(DELFT, 40),
      }),
      createRow('10:02', BUS, {
        name: 'Delft, Zuidpoort',
        ...moveNorth(DELFT, 200),
      }),
    ],
  }),
  createCase('a stop whose name joins that of its station with "station"', {
    responses: { nearbyStops: [createPlace({ name: 'Delft Campus' })] },
    rows: [
      createRow('10:00', BUS, {
        name: 'Delft, Campusstation',
        ...moveNorth(DELFT, 200),
      }),
    ],
  }),
  createCase('a trip that the response lists twice in one minute', {
    rows: [createRow('10:00', BUS), createRow('10:00', BUS, { track: 'B' })],
  }),
  createCase('the night in which daylight saving time starts', {
    time: '2027-03-27T23:50:00+01:00',
    rows: [
      '2027-03-28T03:10:00+02:00',
      '2027-03-28T06:10:00+02:00',
      '2027-04-03T06:10:00+02:00',
    ].map(createDatedRow),
  }),
];
