import { screen } from '@testing-library/react-native';
import { getSampleLocation } from '../../../../dev/fakes/travel/sampleData';
import { COMMUTER } from '../../../../dev/scenarios/commuter';
import { renderApp, type RenderedApp } from '../../../../dev/testing/renderApp';
import { loadUserData } from '../../../store';

const SELECT_ADDRESS_STEPS = [
  { type: 'neude 11', into: 'Zoek een adres of halte' },
  { press: 'Neude 11' },
];
const USE_POSITION_STEPS = [
  { press: 'Thuis instellen' },
  { press: 'Gebruik huidige locatie' },
];

async function loadPlaceLabels({ services }: RenderedApp) {
  const { places } = await loadUserData(services.storage);
  return Object.fromEntries(
    places.map(({ slot, location }) => [slot, location.label]),
  );
}

test('on a fresh install, the Thuis chip opens the editor and then fills the destination', async () => {
  const app = await renderApp();

  await app.runSteps([
    { press: 'Thuis instellen' },
    { waitFor: 'Mijn plekken' },
    ...SELECT_ADDRESS_STEPS,
  ]);

  expect(await screen.findByLabelText('Naar, Thuis')).toBeOnTheScreen();
  expect(await loadPlaceLabels(app)).toEqual({ home: 'Neude 11, Utrecht' });
});

test('an empty chip on the origin search fills From and returns to Plan', async () => {
  const { runSteps } = await renderApp();

  await runSteps([
    { press: /^Van,/ },
    { press: 'Werk instellen' },
    ...SELECT_ADDRESS_STEPS,
  ]);

  expect(await screen.findByLabelText('Van, Werk')).toBeOnTheScreen();
});

test('setting another place than the requested one keeps the editor open', async () => {
  const { runSteps } = await renderApp();

  await runSteps([
    { press: 'Thuis instellen' },
    { press: 'Werk, Nog geen adres' },
    ...SELECT_ADDRESS_STEPS,
  ]);

  expect(
    await screen.findByLabelText('Werk, Neude 11, Utrecht'),
  ).toBeOnTheScreen();
});

test('the current location is stored with its street address as the label', async () => {
  const app = await renderApp({ position: { lat: 52.0909, lon: 5.1215 } });

  await app.runSteps([...USE_POSITION_STEPS, { waitFor: 'Naar, Thuis' }]);

  expect(await loadPlaceLabels(app)).toEqual({ home: 'Domplein 9, Utrecht' });
});

test.each([
  [
    'an accuracy of 2 km',
    { lat: 52.0909, lon: 5.1215, accuracyMeters: 2000 },
    /niet precies genoeg/,
  ],
  ['no address nearby', { lat: 53, lon: 3 }, /hier geen adres/],
])(
  'a position with %s gives a message and is not stored',
  async (_, position, expectedMessage) => {
    const app = await renderApp({ position });

    await app.runSteps(USE_POSITION_STEPS);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(await loadPlaceLabels(app)).toEqual({});
  },
);

test('clearing a place removes only that place from storage', async () => {
  const app = await renderApp(COMMUTER);

  await app.runSteps([
    { press: 'School instellen' },
    { press: 'Werk wissen' },
    { waitFor: 'Werk is gewist' },
  ]);

  expect(await loadPlaceLabels(app)).toEqual({
    home: 'Kerkstraat 1, Amsterdam',
  });
});

test('undo restores a cleared place', async () => {
  const { runSteps } = await renderApp(COMMUTER);

  await runSteps([
    { press: 'School instellen' },
    { press: 'Werk wissen' },
    { press: 'Ongedaan maken' },
  ]);

  expect(
    await screen.findByLabelText('Werk, Zuidplein 1, Amsterdam'),
  ).toBeOnTheScreen();
});

test('a failed write keeps the editor open and confirms nothing', async () => {
  const { services, runSteps } = await renderApp();
  services.storage.setWritesFailing(true);

  await runSteps([
    { press: 'Thuis instellen' },
    ...SELECT_ADDRESS_STEPS,
    { waitFor: /^Opslaan is niet gelukt/ },
  ]);

  expect(screen.getByLabelText('Thuis, Nog geen adres')).toBeOnTheScreen();
  expect(screen.queryByText(/^Thuis is nu/)).toBeNull();
});

test('a field that shows a place follows a change of its address', async () => {
  const { services, runSteps } = await renderApp(COMMUTER);
  const planSpy = jest.spyOn(services.travelProvider, 'planJourney');
  await runSteps([{ press: /^Van,/ }, { press: 'Werk' }]);

  await runSteps([
    { press: 'School instellen' },
    { press: /^Werk, Zuidplein/ },
    ...SELECT_ADDRESS_STEPS,
    { press: 'School, Nog geen adres' },
    { press: 'Gebruik huidige locatie' },
    { press: 'Plan je reis' },
    { waitFor: /^Vertrek \d\d:\d\d/ },
  ]);

  expect(planSpy.mock.lastCall?.[0].from).toEqual({
    ...getSampleLocation('Neude 11'),
    label: 'Werk',
  });
});
