import { createDeparture } from '../../../../dev/testing/factories';
import { applyLineFilter, getCommonMode } from '../lineFilter';
import { listLineOptions, toggleLineOption } from '../lineOptions';

const entry = { mode: 'tram', line: '2', destination: 'Nieuw Sloten' };
const outbound = createDeparture({ ...entry, directionId: '0' });
const shortRun = { ...outbound, destination: 'Hoofddorpplein' };
const inbound = { ...outbound, destination: 'Dam', directionId: '1' };
const bus = createDeparture({ mode: 'bus', line: '397', directionId: '0' });

describe('applyLineFilter', () => {
  test('an entry without directionId keeps the runs of its direction that end earlier', () => {
    expect(
      applyLineFilter([outbound, shortRun, inbound, bus], [entry]),
    ).toEqual([outbound, shortRun]);
  });

  test('directionId decides when no run has the destination', () => {
    expect(
      applyLineFilter([shortRun, inbound], [{ ...entry, directionId: '0' }]),
    ).toEqual([shortRun]);
  });

  test('the destination decides when a new timetable swaps the direction ids', () => {
    expect(
      applyLineFilter([outbound, inbound], [{ ...entry, directionId: '1' }]),
    ).toEqual([outbound]);
  });

  test('directionId separates the directions of a circular line', () => {
    const reverseRun = { ...outbound, directionId: '1' };
    expect(
      applyLineFilter([outbound, reverseRun], [{ ...entry, directionId: '1' }]),
    ).toEqual([reverseRun]);
  });

  test('rows without directionId match by destination', () => {
    const rows = [outbound, inbound].map(row => ({
      ...row,
      directionId: null,
    }));
    expect(applyLineFilter(rows, [entry])).toEqual([rows[0]]);
  });

  test('trains match by planned destination, whatever their directionId', () => {
    const intercity = { mode: 'train', line: 'IC', destination: 'Groningen' };
    const otherTrain = { ...outbound, ...intercity, destination: 'Zwolle' };
    const shortenedTrain = { ...otherTrain, plannedDestination: 'Groningen' };
    expect(applyLineFilter([otherTrain, shortenedTrain], [intercity])).toEqual([
      shortenedTrain,
    ]);
  });

  test('a destination of null keeps both directions', () => {
    expect(
      applyLineFilter(
        [outbound, inbound, bus],
        [{ ...entry, destination: null }],
      ),
    ).toEqual([outbound, inbound]);
  });
});

describe('listLineOptions', () => {
  function listLabels(...parameters) {
    return listLineOptions(...parameters).map(
      ({ lineDirection: { line, destination } }) => `${line} ${destination}`,
    );
  }

  test('sorts by mode, then by line number', () => {
    expect(listLabels([{ ...inbound, line: '12' }, inbound, bus])).toEqual([
      '397 Nieuw Sloten',
      '2 Dam',
      '12 Dam',
    ]);
  });

  test('names a direction after its most frequent destination', () => {
    expect(listLabels([shortRun, outbound, outbound], [], [entry])).toEqual([
      '2 Nieuw Sloten',
    ]);
  });

  test('lists a line of the stop and a chosen direction that have no departure', () => {
    expect(listLabels([inbound], [inbound, bus], [entry])).toEqual([
      '397 null',
      '2 Dam',
      '2 Nieuw Sloten',
    ]);
  });
});

describe('toggleLineOption', () => {
  const [option] = listLineOptions([outbound]);

  test('adds only the identifying fields of a departure', () => {
    expect(toggleLineOption([], option, [outbound])).toEqual([
      { ...entry, directionId: '0' },
    ]);
  });

  test('removes an entry without directionId and keeps the other direction', () => {
    const oppositeEntry = { ...entry, destination: 'Dam' };
    expect(
      toggleLineOption([entry, oppositeEntry], option, [outbound, inbound]),
    ).toEqual([oppositeEntry]);
  });
});

test.each([
  ['tram', ['tram', 'tram']],
  [null, ['tram', 'bus']],
  [null, []],
])('getCommonMode returns %s for %j', (expectedMode, modes) => {
  expect(getCommonMode(modes.map(mode => ({ ...entry, mode })))).toBe(
    expectedMode,
  );
});
