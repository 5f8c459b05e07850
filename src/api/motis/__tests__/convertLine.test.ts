import { convertLine } from '../convertLine';
import { TRIP_ID } from './motisFactories';

test.each([
  ['Intercity', 'IC', 'Intercity'],
  ['Intercity direct', 'ICD', 'Intercity direct'],
  ['Sprinter', 'SPR', 'Sprinter'],
  ['Stoptrein RS18', 'ST', 'Stoptrein'],
  ['ICE 123', 'ICE', 'ICE'],
  ['IC2735', 'IC', 'Intercity'],
  ['RE 19 (20012)', 'RE19', null],
  ['RB 20012', 'RB', null],
  ['S85', 'S85', null],
  ['28305', '', null],
  ['?', '', null],
])(
  'convertLine gives the train "%s" the badge "%s"',
  (displayName, line, trainCategory) => {
    expect(
      convertLine({ mode: 'train', tripId: TRIP_ID, displayName }),
    ).toMatchObject({ line, trainCategory });
  },
);

test('convertLine reads the category of an added train from its trip id', () => {
  const tripId = '20270108_09:12_nl-OpenOV_2027-01-08:IFF:IC:303533';
  expect(
    convertLine({ mode: 'train', tripId, displayName: '?' }),
  ).toMatchObject({ line: 'IC', trainCategory: 'Intercity' });
});

test.each([
  ['e42313', '#E42313'],
  ['FFFFFF', '#FFFFFF'],
  ['red', null],
  [undefined, null],
])('convertLine converts routeColor %s to %s', (routeColor, lineColor) => {
  expect(
    convertLine({
      mode: 'tram',
      tripId: TRIP_ID,
      displayName: '1',
      routeColor,
    }),
  ).toEqual({ mode: 'tram', line: '1', lineColor, trainCategory: null });
});
