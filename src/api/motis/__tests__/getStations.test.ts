import { setUpProvider } from '../../http/__tests__/setUpProvider';
import { DELFT } from './motisFactories';

const context = setUpProvider();

function getStations(rows) {
  const station = {
    ...DELFT,
    name: 'Delft',
    stopId: 'nl_1',
    modes: ['REGIONAL_RAIL'],
  };
  context.serveBody(
    'mapStops',
    rows.map(row => ({ ...station, ...row })),
  );
  return context.provider.getStations();
}

test('getStations merges the copies of a station and keeps its letter code', async () => {
  expect(
    await getStations([
      {
        stopId: 'be_1',
        name: 'Delft (NL)',
        stopCode: '84001',
        importance: 0.1,
      },
      { stopCode: 'DT', importance: 0.8 },
    ]),
  ).toMatchObject([
    { stop: { name: 'Delft', kind: 'station' }, code: 'dt', importance: 0.8 },
  ]);
});

test('getStations omits stops without trains', async () => {
  expect(
    await getStations([{ name: 'Markt', modes: ['BUS'] }, {}]),
  ).toMatchObject([{ stop: { name: 'Delft' }, code: null }]);
});

test('getStations rejects an empty list', async () => {
  await expect(getStations([])).rejects.toMatchObject({
    kind: 'invalidResponse',
  });
});
