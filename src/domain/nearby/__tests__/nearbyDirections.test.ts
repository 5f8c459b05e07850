import {
  createDeparture,
  createFavourite,
  createIsoTime,
  createStop,
  parseTestTime,
} from '../../../../dev/testing/factories';
import { buildBoardRows } from '../../boards/board';
import { assignDirections, listOwnLines } from '../nearbyDirections';

const NEAR_STOP = createStop();
const FAR_STOP = createStop({ id: 'far', name: 'Rijksmuseum', lat: 52.36 });

/** Each run is "HH:MM line destination". */
function createBoard(stop, runs) {
  const departures = runs.map(run => {
    const [time, line, destination] = run.split(' ');
    return createDeparture({
      stopId: stop.id,
      boardingPoint: stop,
      tripId: run,
      plannedTime: createIsoTime(time),
      line,
      destination,
    });
  });
  return { stop, rows: buildBoardRows(departures, parseTestTime('09:58')) };
}

function getDirectionNames(boards, ownLines = []) {
  return assignDirections(boards, ownLines).map(({ directions }) =>
    directions.map(
      ({ rows: [{ departure }] }) =>
        `${departure.line} ${departure.destination}`,
    ),
  );
}

test('a direction shows once, at its nearest stop', () => {
  const boards = [
    createBoard(NEAR_STOP, ['10:02 2 Noord', '10:12 2 Noord']),
    createBoard(FAR_STOP, ['10:00 2 Noord', '10:05 2 Zuid']),
  ];
  expect(getDirectionNames(boards)).toEqual([['2 Noord'], ['2 Zuid']]);
});

test('a stop with nothing new still has its lines', () => {
  const boards = [
    createBoard(NEAR_STOP, ['10:02 2 Noord']),
    createBoard(FAR_STOP, ['10:00 2 Noord']),
  ];
  expect(assignDirections(boards, [])[1]).toMatchObject({
    directions: [],
    lines: [{ line: '2' }],
  });
});

test('a direction that skips the nearest stop for hours also shows at the next stop', () => {
  const boards = [
    createBoard(NEAR_STOP, ['16:00 2 Noord']),
    createBoard(FAR_STOP, ['10:10 2 Noord']),
  ];
  expect(getDirectionNames(boards)).toEqual([['2 Noord'], ['2 Noord']]);
});

test.each([
  [['10:00 12 Oost', '10:01 2 Zuid', '10:02 2 Noord']],
  [['10:00 2 Noord', '10:01 12 Oost', '10:02 2 Zuid']],
])('the order of directions does not depend on the times %j', runs => {
  expect(getDirectionNames([createBoard(NEAR_STOP, runs)])).toEqual([
    ['2 Noord', '2 Zuid', '12 Oost'],
  ]);
});

test('a night line is omitted by day', () => {
  const boards = [createBoard(NEAR_STOP, ['10:00 2 Noord', '23:50 N84 Zuid'])];
  expect(getDirectionNames(boards)).toEqual([['2 Noord']]);
});

test.each([
  ['in this city', 52.38, ['12 Oost', '2 Noord']],
  ['in another city', 51.92, ['2 Noord', '12 Oost']],
])(
  'the line of a favourite %s, at latitude %d, gives the order %j',
  (_, lat, expectedNames) => {
    const favourite = createFavourite({
      lat,
      lineFilter: [{ mode: 'tram', line: '12', destination: 'Oost' }],
    });
    expect(
      getDirectionNames(
        [createBoard(NEAR_STOP, ['10:00 2 Noord', '10:01 12 Oost'])],
        listOwnLines([favourite], [], NEAR_STOP),
      ),
    ).toEqual([expectedNames]);
  },
);

test("a station's tram shows at its own stop, although the station's board has it too", () => {
  const station = createStop({
    id: 'station',
    name: 'Delft',
    kind: 'station',
    modes: ['train'],
  });
  const tramBoard = createBoard(NEAR_STOP, ['10:00 2 Noord']);
  expect(
    getDirectionNames([{ ...tramBoard, stop: station }, tramBoard]),
  ).toEqual([[], ['2 Noord']]);
});
