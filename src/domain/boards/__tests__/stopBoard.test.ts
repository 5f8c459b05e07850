import { createDeparture, createStop } from '../../../../dev/testing/factories';
import { getStopKey, listBoardModes } from '../stopBoard';

const tram = createDeparture({ mode: 'tram' });
const bus = createDeparture({ mode: 'bus' });

test('getStopKey ignores the id and digits that a link omits', () => {
  expect(getStopKey(createStop({ id: 'a', lat: 52.36410004 }))).toBe(
    getStopKey(createStop({ id: 'b', lat: 52.3641 })),
  );
});

test('getStopKey distinguishes stops with one id at different coordinates', () => {
  expect(getStopKey(createStop({ lat: 52 }))).not.toBe(
    getStopKey(createStop({ lat: 53 })),
  );
});

test('listBoardModes returns the union of stopModes and row modes in display order', () => {
  expect(listBoardModes(['train'], [tram, bus], null)).toEqual([
    'train',
    'bus',
    'tram',
  ]);
});

test('listBoardModes keeps selectedMode when no row has it', () => {
  expect(listBoardModes(['bus'], [], 'ferry')).toEqual(['bus', 'ferry']);
});
