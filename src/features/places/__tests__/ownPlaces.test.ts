import { fireEvent, screen } from '@testing-library/react-native';
import {
  createOwnPlaceOptions,
  LEAVE_TYPED_NAME_STEPS,
} from '../../../../dev/scenarios/places';
import { renderApp } from '../../../../dev/testing/renderApp';
import { loadUserData } from '../../../store/persistence/userDataStorage';

const NAME_FIELD = 'Naam van de plek';

function createAddSteps(name: string) {
  return [
    { press: 'Eigen plek toevoegen' },
    { type: name, into: NAME_FIELD },
    { type: 'neude 11', into: 'Zoek een adres of halte' },
    { press: 'Neude 11' },
  ];
}

async function loadOwnPlaces({ storage }) {
  const { places } = await loadUserData(storage);
  return places.filter(place => 'name' in place);
}

test('a new own place is a chip after a restart', async () => {
  const { runSteps, restartApp } = await renderApp();
  await runSteps([...createAddSteps(' Oma '), { waitFor: 'Naar, Oma' }]);

  await restartApp();
  await runSteps([{ press: 'Oma' }]);

  expect(screen.getByLabelText('Naar, Oma')).toBeOnTheScreen();
});

test('"Verder bewerken" keeps a typed name', async () => {
  const { runSteps } = await renderApp();

  await runSteps([...LEAVE_TYPED_NAME_STEPS, { press: 'Verder bewerken' }]);

  expect(screen.getByLabelText(NAME_FIELD)).toHaveDisplayValue('Koor');
});

test('"Niet bewaren" leaves without storing the place', async () => {
  const { services, runSteps } = await renderApp();

  await runSteps([...LEAVE_TYPED_NAME_STEPS, { press: 'Niet bewaren' }]);

  expect(await screen.findByText('Nog geen reizen bewaard')).toBeOnTheScreen();
  expect(await loadOwnPlaces(services)).toEqual([]);
});

test.each([
  [' ', 'Geef deze plek een naam.'],
  ['THUIS', /^Deze naam is al in gebruik/],
  ['a'.repeat(25), 'Gebruik hooguit 24 tekens.'],
])(
  'the name "%s" gives an error and keeps the address',
  async (name, error) => {
    const { services, runSteps } = await renderApp();

    await runSteps([...createAddSteps(name), { waitFor: error }]);

    expect(screen.getByText('Neude 11, Utrecht')).toBeOnTheScreen();
    expect(await loadOwnPlaces(services)).toEqual([]);
  },
);

test('a long press renames an own place, also in the field that shows it', async () => {
  const { runSteps } = await renderApp(createOwnPlaceOptions(1));
  await runSteps([{ press: 'Sportclub' }]);

  fireEvent(screen.getByLabelText('Sportclub'), 'longPress');
  await runSteps([{ type: 'Gym', into: NAME_FIELD }, { press: 'Bewaar plek' }]);

  expect(await screen.findByLabelText('Naar, Gym')).toBeOnTheScreen();
});

test('the accessibility action of the Thuis chip opens its editor', async () => {
  await renderApp(createOwnPlaceOptions(0));

  fireEvent(screen.getByLabelText('Thuis'), 'accessibilityAction', {
    nativeEvent: { actionName: 'edit' },
  });

  expect(await screen.findByLabelText(/^Thuis, Kerkstraat 1/)).toBeExpanded();
});

test('undo restores a cleared own place with its street mode', async () => {
  const [, , place] = createOwnPlaceOptions(1).userData.places;
  const { services, runSteps } = await renderApp({
    userData: { places: [{ ...place, streetMode: 'bike' }] },
  });

  fireEvent(screen.getByLabelText('Sportclub'), 'longPress');
  await runSteps([
    { press: 'Plek wissen' },
    { press: 'Ongedaan maken' },
    { waitFor: 'Sportclub' },
  ]);

  expect(await loadOwnPlaces(services)).toMatchObject([
    { name: 'Sportclub', streetMode: 'bike' },
  ]);
});

test('an own place from the search remembers its street mode', async () => {
  const { services, runSteps } = await renderApp(createOwnPlaceOptions(2));

  await runSteps([
    { press: /^Naar,/ },
    { type: 'oma', into: 'Zoek een adres of halte' },
    { press: 'Oma, Markt 87, Delft' },
    { press: /^Reisopties/ },
    { waitFor: 'Onthouden voor Oma' },
    { press: 'Naar Oma, Fiets' },
    { press: 'Toepassen' },
  ]);

  expect(await loadOwnPlaces(services)).toMatchObject([
    { name: 'Sportclub', streetMode: 'walk' },
    { name: 'Oma', streetMode: 'bike' },
  ]);
});

test('an eleventh own place cannot be added', async () => {
  const { runSteps } = await renderApp(createOwnPlaceOptions(10));

  await runSteps([{ press: 'Instellingen' }]);

  expect(screen.getByLabelText(/^Eigen plek toevoegen/)).toBeDisabled();
});
