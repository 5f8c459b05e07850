import { screen } from '@testing-library/react-native';
import { COMMUTER } from '../../../../dev/scenarios/commuter';
import {
  ARRIVE_BY_NOON_STEPS,
  LAST_JOURNEY_STEPS,
  removeBikeRoutes,
  RESULT_LABEL,
} from '../../../../dev/scenarios/journeysResults';
import { createContact } from '../../../../dev/scenarios/places';
import {
  ADD_VIA_STEPS,
  createSearchSteps,
} from '../../../../dev/scenarios/planner';
import { resumeApp } from '../../../../dev/testing/resumeApp';
import { HOUR_MS } from '../../../domain/time/time';
import { loadUserData } from '../../../store';
import { renderResults } from './renderResults';

const userData = { places: COMMUTER.userData.places.slice(0, 1) };

test('another destination is planned in place, with one request', async () => {
  const { runSteps, listRequests } = await renderResults();

  await runSteps([
    ...createSearchSteps('neude 11'),
    { press: 'Neude 11' },
    { waitFor: RESULT_LABEL },
  ]);

  expect(listRequests()).toMatchObject([
    { from: { label: 'Kerkstraat 1' }, to: { label: 'Neude 11, Utrecht' } },
  ]);
});

test('choosing a contact returns to Results', async () => {
  const { services, runSteps } = await renderResults();
  services.contactService.setContacts([
    createContact('Kapper', 'Neude 11, Utrecht'),
  ]);

  await runSteps([
    { press: /^Naar,/ },
    { press: 'Contacten' },
    { press: /^Kapper/ },
    { waitFor: RESULT_LABEL },
  ]);

  expect(screen.getByLabelText('Naar, Neude 11, Utrecht')).toBeOnTheScreen();
});

test('a destination equal to the origin gives a message and keeps the search', async () => {
  const { runSteps } = await renderResults({ userData });

  await runSteps([
    { press: /^Naar,/ },
    { press: 'Thuis' },
    { waitFor: /zijn hetzelfde/ },
  ]);

  expect(screen.getByLabelText('Naar, Domplein 9')).toBeOnTheScreen();
});

test('the plan form follows a swap', async () => {
  const { runSteps } = await renderResults();

  await runSteps([
    { press: 'Van en naar omwisselen' },
    { press: 'Terug' },
    { waitFor: 'Plan je reis' },
  ]);

  expect(screen.getByLabelText('Van, Domplein 9')).toBeOnTheScreen();
});

test('all choices of the options sheet go into one request', async () => {
  const { runSteps, listRequests } = await renderResults({ userData });

  await runSteps([
    { press: 'Reisopties' },
    { press: 'Vanaf Kerkstraat 1, Fiets' },
    { press: 'Snel' },
    ...ADD_VIA_STEPS,
    { press: 'Toepassen' },
    { waitFor: /minuten fietsen/ },
  ]);

  expect(listRequests()).toMatchObject([
    {
      streetModes: { from: 'bike', to: 'walk' },
      options: { walkingSpeed: 'fast' },
      via: { name: 'Gouda' },
    },
  ]);
});

test('the Fiets chip is remembered for the place', async () => {
  const { services, runSteps } = await renderResults({ userData });

  await runSteps([{ press: 'Fiets' }, { waitFor: /minuten fietsen/ }]);

  const { places } = await loadUserData(services.storage);
  expect(places).toMatchObject([{ slot: 'home', streetMode: 'bike' }]);
});

test('the Fiets chip sends one request', async () => {
  const { runSteps, listRequests } = await renderResults({ userData });

  await runSteps([{ press: 'Fiets' }, { waitFor: /minuten fietsen/ }]);

  expect(listRequests()).toHaveLength(1);
});

test('when cycling finds nothing, walking journeys are listed under a message', async () => {
  const { runSteps } = await renderResults({ configure: removeBikeRoutes });

  await runSteps([{ press: 'Fiets' }, { waitFor: /^Geen reis met de fiets/ }]);

  expect(screen.getAllByLabelText(RESULT_LABEL)).toHaveLength(6);
});

test('"Laatste reis" marks the last journey before NIGHT_END_HOUR', async () => {
  const { runSteps } = await renderResults();

  await runSteps(LAST_JOURNEY_STEPS);

  expect(
    await screen.findByLabelText(/^Vertrek 00:25.*Laatste reis vannacht/),
  ).toBeOnTheScreen();
});

test.each(['Van en naar omwisselen', 'Fiets'])(
  '"%s" plans for now once the picked time has passed',
  async label => {
    const app = await renderResults();
    await app.runSteps([
      ...ARRIVE_BY_NOON_STEPS,
      { waitFor: 'Laatste op tijd' },
    ]);
    await resumeApp(app, 7 * HOUR_MS);

    await app.runSteps([{ press: label }]);

    expect(
      screen.getByLabelText('Datum en tijd, Vertrek nu'),
    ).toBeOnTheScreen();
  },
);
