import { fireEventAsync, screen } from '@testing-library/react-native';
import { Switch } from 'react-native';
import { COMMUTER } from '../../../../dev/scenarios/commuter';
import { FULL_FAVOURITES } from '../../../../dev/scenarios/departures';
import { flushUpdates } from '../../../../dev/testing/advanceClock';
import {
  renderApp,
  type RenderAppOptions,
} from '../../../../dev/testing/renderApp';
import { loadUserData } from '../../../store';

async function renderSettings(options: RenderAppOptions = COMMUTER) {
  const app = await renderApp(options);
  await app.runSteps([{ press: 'Instellingen' }]);
  return app;
}

function getActionNames(label: RegExp) {
  const actions: { name: string }[] =
    screen.getByLabelText(label).props.accessibilityActions;
  return actions.map(({ name }) => name);
}

test('a switch removes its favourite from the widgets', async () => {
  const { services } = await renderSettings();

  await fireEventAsync(
    screen.UNSAFE_getAllByType(Switch)[1],
    'valueChange',
    false,
  );
  await flushUpdates();

  expect(screen.getByText('2 van 3')).toBeOnTheScreen();
  const { favourites } = await loadUserData(services.storage);
  expect(favourites.map(({ inWidget }) => inWidget)).toEqual([
    true,
    false,
    true,
  ]);
});

test('the counter includes the first favourite while none is chosen', async () => {
  await renderSettings({
    userData: { favourites: [{ ...FULL_FAVOURITES[0], inWidget: false }] },
  });

  expect(screen.getByText('1 van 3')).toBeOnTheScreen();
});

test('a fourth widget favourite is rejected with a message', async () => {
  const { runSteps } = await renderSettings({
    userData: { favourites: FULL_FAVOURITES },
  });

  await runSteps([{ press: /^Amsterdam Sloterdijk/ }]);

  expect(await screen.findByText(/^Er passen 3 haltes/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Amsterdam Sloterdijk/)).not.toBeChecked();
});

test.each([
  ['moveUp', ['utrecht-centraal', 'leidseplein', 'ndsm-werf']],
  ['moveDown', ['leidseplein', 'ndsm-werf', 'utrecht-centraal']],
])(
  'the accessibility action %s stores the new order',
  async (actionName, expectedIds) => {
    const { services } = await renderSettings();

    await fireEventAsync(
      screen.getByLabelText('Utrecht Centraal in widgets, plaats 2 van 3'),
      'accessibilityAction',
      { nativeEvent: { actionName } },
    );
    await flushUpdates();

    const { favourites } = await loadUserData(services.storage);
    expect(favourites.map(({ stopId }) => stopId)).toEqual(expectedIds);
  },
);

test('the first and last favourites have no action that leaves the list', async () => {
  await renderSettings();

  expect(getActionNames(/plaats 1 van 3/)).toEqual(['moveDown']);
  expect(getActionNames(/plaats 3 van 3/)).toEqual(['moveUp']);
});

test.each([
  ['Recente haltes wissen', { recentStops: [] }],
  ['Zoekgeschiedenis wissen', { recentLocations: [], recentPlans: [] }],
])('"%s" clears only its own collections', async (label, expectedChanges) => {
  const { runSteps, services } = await renderSettings();
  const userData = await loadUserData(services.storage);

  await runSteps([{ press: label }, { waitFor: / gewist$/ }]);

  expect(await loadUserData(services.storage)).toEqual({
    ...userData,
    ...expectedChanges,
  });
});

test('a place row opens the Places editor for its slot', async () => {
  const { runSteps, services } = await renderSettings({});

  await runSteps([
    { press: 'School, Adres instellen' },
    { type: 'Domplein 9', into: /./ },
    { press: /^Domplein 9/ },
  ]);

  const { places } = await loadUserData(services.storage);
  expect(places.map(({ slot }) => slot)).toEqual(['school']);
});

test('Settings shows the version', async () => {
  const { services } = await renderSettings();

  expect(
    screen.getByText(`Zometeen ${services.appInfo.version}`),
  ).toBeOnTheScreen();
});
