import { createDeparture, createStop } from '../../../../dev/testing/factories';
import { splitDeparturesByStop } from '../areaDepartures';

const center = { lat: 52, lon: 5 };

function createOffsetStop(meters, name, fields = {}) {
  return createStop({
    id: name,
    name,
    lat: 52 + meters / 111_200,
    lon: 5,
    ...fields,
  });
}

function getReceivingStopNames(boardingPoint, stops) {
  const departure = createDeparture({
    stopId: boardingPoint.id,
    boardingPoint,
  });
  return splitDeparturesByStop([departure], stops, {
    center,
    radiusMeters: 1000,
  })
    .filter(({ departures }) => departures.length > 0)
    .map(({ stop }) => stop.name);
}

const STATION = createOffsetStop(0, 'Delft', {
  kind: 'station',
  modes: ['train'],
});
const STOPS = [
  STATION,
  createOffsetStop(120, 'Station Delft'),
  createOffsetStop(250, 'Prinsenhof'),
];

test.each([
  ["a station's tram stop", STOPS[1], ['Delft', 'Station Delft']],
  ['an unrelated stop near the station', STOPS[2], ['Prinsenhof']],
  [
    'a copy from another feed',
    createOffsetStop(320, 'PRINSENHOF 2'),
    ['Prinsenhof'],
  ],
])(
  'a row of %s goes to the boards that include it',
  (_, boardingPoint, expectedNames) => {
    expect(getReceivingStopNames(boardingPoint, STOPS)).toEqual(expectedNames);
  },
);

test.each([
  ['stop', false],
  ['station', true],
])('a %s 100 m inside the circle has isPartial %s', (kind, isPartial) => {
  const stops = [createOffsetStop(300, 'Rand', { kind })];
  expect(
    splitDeparturesByStop([], stops, { center, radiusMeters: 400 }),
  ).toMatchObject([{ isPartial }]);
});
