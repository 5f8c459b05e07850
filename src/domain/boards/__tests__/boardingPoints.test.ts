import { createDeparture } from '../../../../dev/testing/factories';
import { listBoardingPoints } from '../boardingPoints';

test('listBoardingPoints sorts tracks by number, then other platforms, then points without one', () => {
  const departures = [
    { platform: null },
    { platform: 'A' },
    { platform: '12', mode: 'train' },
    { platform: '2b', mode: 'train' },
  ].map(createDeparture);

  expect(listBoardingPoints(departures).map(point => point.platform)).toEqual([
    '2b',
    '12',
    'A',
    null,
  ]);
});

test('listBoardingPoints omits a point that every vehicle skips', () => {
  expect(listBoardingPoints([createDeparture({ cancelled: true })])).toEqual(
    [],
  );
});
