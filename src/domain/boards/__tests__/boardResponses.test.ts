import {
  createBoardResponse,
  createTimedDeparture,
} from '../../../../dev/testing/boardFactories';
import {
  createIsoTime,
  parseTestTime,
} from '../../../../dev/testing/factories';
import { MINUTE_MS } from '../../time/time';
import { addBoardResponse } from '../boardResponses';
import { selectBoard } from '../boardSelection';

const NOW = parseTestTime('09:58');
const tram = createTimedDeparture('10:10');
const bus = createTimedDeparture('10:12', { mode: 'bus' });
const laterTram = createTimedDeparture('10:50');
const laterPage = {
  startTime: parseTestTime('10:30'),
  endTime: parseTestTime('11:00'),
  departures: [laterTram],
};

function addResponses(overrides) {
  return overrides
    .map((fields, requestIndex) =>
      createBoardResponse({ requestIndex, ...fields }),
    )
    .reduce(addBoardResponse, []);
}

function selectDepartures(overrides, selection = {}) {
  const { rows } = selectBoard(addResponses(overrides), selection, NOW);
  return rows.map(row => row.departure);
}

test('the later request wins when its response arrives first', () => {
  const cancelledTram = { ...tram, cancelled: true };
  expect(
    selectDepartures([
      { requestIndex: 1, departures: [cancelledTram] },
      { requestIndex: 0, departures: [tram, bus], receivedAt: NOW + 5000 },
    ]),
  ).toEqual([cancelledTram]);
});

test('a response removes the rows of its period that it lacks', () => {
  expect(
    selectDepartures([{ departures: [tram, bus] }, { departures: [bus] }]),
  ).toEqual([bus]);
});

test.each([
  ['another mode', { mode: 'bus' }],
  ['part of the stop', { isPartial: true }],
  ['a period that ends 1 minute after it', { endTime: parseTestTime('10:11') }],
])('a row outlasts a response for %s', (_, response) => {
  expect(selectDepartures([{ departures: [tram] }, response])).toEqual([tram]);
});

test('a row that a delay moves to a later page is listed once', () => {
  const delayedTram = { ...tram, expectedTime: createIsoTime('10:40') };
  expect(
    selectDepartures([
      { departures: [tram] },
      { ...laterPage, departures: [delayedTram] },
    ]),
  ).toEqual([delayedTram]);
});

test('each row has the time of its own response', () => {
  const responses = addResponses([
    laterPage,
    { departures: [tram], receivedAt: NOW + 30_000 },
  ]);
  expect(selectBoard(responses, {}, NOW).rows).toMatchObject([
    { receivedAt: NOW + 30_000 },
    { receivedAt: NOW },
  ]);
});

test.each([
  ['after a gap', { startTime: parseTestTime('10:45') }],
  ['of one mode', { mode: 'tram' }],
])('a board of all modes omits a later page %s', (_, fields) => {
  expect(
    selectDepartures([{ departures: [tram] }, { ...laterPage, ...fields }]),
  ).toEqual([tram]);
});

test('a board with a startTime omits earlier rows', () => {
  expect(
    selectDepartures([{ departures: [tram] }, laterPage], {
      startTime: parseTestTime('10:20'),
    }),
  ).toEqual([laterTram]);
});

describe('laterCalls', () => {
  const train = createTimedDeparture('10:10', { mode: 'train' });
  const laterCalls = [{ name: 'Gouda', importance: 1 }];
  const trainResponse = {
    mode: 'train',
    departures: [{ ...train, laterCalls }],
  };

  test('outlast a response without calls', () => {
    expect(
      selectDepartures([trainResponse, { departures: [train] }]),
    ).toMatchObject([{ laterCalls }]);
  });

  test('are dropped when the destination changes', () => {
    const departures = [{ ...train, destination: 'Woerden' }];
    expect(selectDepartures([trainResponse, { departures }])).toMatchObject([
      { laterCalls: null },
    ]);
  });
});

test('an hour of polling leaves 1 response', () => {
  const polls = Array.from({ length: 60 }, (_, minute) => ({
    startTime: NOW + minute * MINUTE_MS,
    receivedAt: NOW + minute * MINUTE_MS,
    endTime: NOW + (minute + 10) * MINUTE_MS,
  }));
  expect(addResponses([{ departures: [tram] }, ...polls])).toHaveLength(1);
});

test('the rows stay after the clock is set back to before their request', () => {
  const responses = addResponses([{ departures: [tram] }, laterPage]);
  expect(selectBoard(responses, {}, NOW - MINUTE_MS).rows).toHaveLength(2);
});

test('a response for a later start time does not stand in for the current rows', () => {
  expect(selectDepartures([{ ...laterPage, receivedAt: NOW + 5000 }])).toEqual(
    [],
  );
});

test('a vehicle that has left early leaves the later pages complete', () => {
  const responses = addResponses([
    { departures: [createTimedDeparture('09:59')] },
    laterPage,
    {},
  ]);
  expect(responses.map(({ isPartial }) => isPartial)).toEqual([false, false]);
});
