import { setUpProvider } from '../../http/__tests__/setUpProvider';
import { formatStopName } from '../stopNames';
import { convertStop, groupStopCopies, mergeStopCopies } from '../stops';
import { convertRows } from './convertRows';
import {
  createCall,
  createItinerary,
  createMotisLeg,
  createPlace,
  DELFT,
  moveNorth,
  TRIP_ID,
} from './motisFactories';

test.each([
  ['Maastricht (NL)', 'Maastricht'],
  ['Bad Bentheim (Deutschland)', 'Bad Bentheim'],
  ['CS Jaarbeurszijde (Perron C10)', 'CS Jaarbeurszijde'],
  ['Zwolle,\u00a0Centrum', 'Centrum, Zwolle'],
  ['Emmerich(D)', 'Emmerich'],
  ['Essen (B), Station', 'Station, Essen'],
  ['MAASTRICHT Station (Perron D)', 'Maastricht Station'],
  ['Hasselt Station perron 16', 'Hasselt Station'],
  ['Centraal|Station ,', 'Centraal Station'],
  ['Centrum -- City centre', 'Centrum'],
  ['Onbekend', 'Naamloze halte'],
])('formatStopName converts "%s" to "%s"', (motisName, expectedName) => {
  expect(formatStopName(motisName, '')).toBe(expectedName);
});

test.each([
  "'s-Hertogenbosch",
  'HMC Antoniushove',
  'NDSM-werf',
  'Frankfurt (Main) Hbf',
  'Burg. de Monchypl.',
  'Het Oude Spoor',
])('formatStopName keeps "%s"', name => {
  expect(formatStopName(name, '')).toBe(name);
});

test('a row without a track takes its platform from the stop name', () => {
  const place = createCall('10:00', { name: 'MAASTRICHT Station (Perron D)' });
  expect(convertRows([{ place }])).toMatchObject([{ platform: 'D' }]);
});

describe('stops at one position', () => {
  function mergeStops(foreignName, dutchName) {
    const stops = [
      createPlace({ name: foreignName, stopId: 'be-tec_1' }),
      createPlace({ name: dutchName, stopId: 'nl-OpenOV_1' }),
    ].map(place => convertStop(place, ['bus']));
    return groupStopCopies(stops).map(mergeStopCopies);
  }

  test.each([
    ['MAASTRICHT Markt', 'Maastricht, Markt'],
    ['Maastricht Markt perron B', 'Maastricht, Markt'],
    ['MAASTRICHT Gare - Quai 2', 'Maastricht, Station Maastricht'],
    ['Nijmegen Hbf Bstg. 2', 'Nijmegen, Centraal Station'],
    ['Vaals Kerkstraße', 'Vaals, Kerkstraat'],
    ['St.-Jansteen Kerk', 'Sint Jansteen, Kerk'],
    ['Vaals (NL) Maastrichterstr.', 'Vaals, Maastrichterstraat'],
  ])('"%s" merges into "%s"', (foreignName, dutchName) => {
    expect(mergeStops(foreignName, dutchName)).toMatchObject([
      { id: 'nl-OpenOV_1' },
    ]);
  });

  test('"Markt Noord" stays apart from "Markt"', () => {
    expect(
      mergeStops('MAASTRICHT Markt Noord', 'Maastricht, Markt'),
    ).toHaveLength(2);
  });
});

describe('a stop named "Onbekend"', () => {
  const context = setUpProvider();

  async function getFirstStopName() {
    const from = createCall('10:00', { name: 'Onbekend', stopId: 'nl_metro' });
    context.serveBody(
      'trip',
      createItinerary([createMotisLeg('10:00', '10:12', { from })]),
    );
    return (await context.provider.getTrip(TRIP_ID)).stops[0].name;
  }

  function serveNeighbours() {
    context.serveBody('mapStops', [
      createPlace({ name: 'Onbekend', stopId: 'nl_metro', modes: ['SUBWAY'] }),
      createPlace({
        name: 'Westvest',
        modes: ['BUS'],
        ...moveNorth(DELFT, 40),
      }),
      createPlace(moveNorth(DELFT, 120)),
    ]);
  }

  test('takes the name of its station', async () => {
    serveNeighbours();
    expect(await getFirstStopName()).toBe('Delft');
  });

  test('is looked up once', async () => {
    serveNeighbours();
    await getFirstStopName();
    await getFirstStopName();
    expect(context.getQueries('mapStops')).toHaveLength(1);
  });

  test('is looked up again after an error', async () => {
    context.serveBody('mapStops', {}, 400);
    expect(await getFirstStopName()).toBe('Naamloze halte');
    serveNeighbours();
    expect(await getFirstStopName()).toBe('Delft');
  });
});
