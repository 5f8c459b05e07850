import { convertLine } from '../convertLine';
import { TRIP_ID } from './motisFactories';

test.each([
  ['Intercity', 'IC', 'Intercity'],
  ['Intercity direct', 'ICD', 'Intercity direct'],
  ['IC direct 2400', 'ICD', 'Intercity direct'],
  ['NS Sprinter', 'SPR', 'Sprinter'],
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
  ).toMatchObject({ mode: 'tram', line: '1', lineColor, trainCategory: null });
});

test.each([
  [{ displayName: 'Stopbus ipv trein' }, 'Stopbus'],
  [{ displayName: 'Snelbus i.p.v. trein' }, 'Snelbus'],
  [{ displayName: 'Treinvervangend vervoer', mode: 'train' }, 'Bus'],
  [{ displayName: 'Bus vervangt trein' }, 'Bus'],
  [{ displayName: 'Snelbus ipv IC' }, 'Snelbus'],
  [{ displayName: 'Stopbus', mode: 'train' }, 'Stopbus'],
  [{ displayName: 'SEV19' }, 'Bus'],
  [{ displayName: 'SEV RE19' }, 'Bus'],
  [{ displayName: 'RS18', routeType: 714 }, 'Bus'],
])(
  'convertLine converts %j to the replacement bus "%s"',
  (fields, trainCategory) => {
    expect(
      convertLine({ mode: 'bus', tripId: TRIP_ID, ...fields }),
    ).toMatchObject({
      mode: 'bus',
      line: 'BUS',
      trainCategory,
      isReplacementBus: true,
    });
  },
);

test.each([
  ['Bus 350', '350'],
  ['Bus SB58', 'SB58'],
  ['Snelbus 401', 'Snelbus 401'],
  ['350 (20021)', '350'],
  ['FlixBus 180', 'FlixBus 180'],
])(
  'convertLine gives the ordinary bus "%s" the badge "%s"',
  (displayName, line) => {
    expect(
      convertLine({ mode: 'bus', tripId: TRIP_ID, displayName }),
    ).toMatchObject({ line, isReplacementBus: false });
  },
);
