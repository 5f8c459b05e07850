import { screen } from '@testing-library/react-native';
import type { FakeServices } from '../../../../dev/fakes/createFakeServices';
import {
  createDetailOptions,
  createSavedJourney,
  SAMPLE_JOURNEYS,
} from '../../../../dev/scenarios/journeysData';
import { OPEN_ALTERNATIVES } from '../../../../dev/scenarios/journeysDetail';
import {
  createUnderWayOptions,
  injectVehicleDeviation,
  VEHICLE_INDEXES,
} from '../../../../dev/scenarios/underWayData';
import { createIsoTime } from '../../../../dev/testing/factories';
import { renderApp } from '../../../../dev/testing/renderApp';
import { formatClockTime } from '../../../i18n/formatTime';
import { loadUserData } from '../../../store';

const { missedTransfer, cancelled, imminent } = SAMPLE_JOURNEYS;
const DETAIL = createDetailOptions(missedTransfer);
const CHOOSE_ALTERNATIVE = [OPEN_ALTERNATIVES, { press: /^Vertrek 10:46/ }];
const UNDO = { press: 'Ongedaan maken' };
const ORIGINAL_ARRIVAL = 'Wilhelminakade 179, Rotterdam, 10:41';
const RECOVERED_ARRIVAL = 'Wilhelminakade 179, Rotterdam, 11:00';

async function readStoredArrivals({ storage }: FakeServices) {
  const { savedJourneys } = await loadUserData(storage);
  return savedJourneys.map(({ arrival }) =>
    formatClockTime(Date.parse(arrival)),
  );
}

test('alternatives start at the transfer stop at the expected arrival time', async () => {
  const { services, runSteps } = await renderApp(DETAIL);
  const planJourney = jest.spyOn(services.travelProvider, 'planJourney');

  await runSteps([OPEN_ALTERNATIVES, { waitFor: /^Vertrek 10:46/ }]);

  expect(planJourney.mock.calls[0][0]).toMatchObject({
    from: { label: 'Rotterdam Centraal', stopId: null },
    to: missedTransfer.to,
    dateTime: createIsoTime('10:35'),
  });
});

test('choosing an alternative replaces the rest of the saved journey', async () => {
  const { services, runSteps } = await renderApp(DETAIL);

  await runSteps([...CHOOSE_ALTERNATIVE, { waitFor: RECOVERED_ARRIVAL }]);

  expect(await readStoredArrivals(services)).toEqual(['11:00']);
});

test('undo restores the journey on the screen and in storage', async () => {
  const { services, runSteps } = await renderApp(DETAIL);

  await runSteps([...CHOOSE_ALTERNATIVE, UNDO, { waitFor: ORIGINAL_ARRIVAL }]);

  expect(await readStoredArrivals(services)).toEqual(['10:40']);
});

test('undo works after the detail has closed', async () => {
  const { services, runSteps } = await renderApp(DETAIL);

  await runSteps([
    ...CHOOSE_ALTERNATIVE,
    { press: 'Terug' },
    UNDO,
    { waitFor: 'Bekijk je reis en alternatieven' },
  ]);

  expect(await readStoredArrivals(services)).toEqual(['10:40']);
});

test('undo keeps an alternative that was already saved', async () => {
  const nextTrain = createSavedJourney('Utrecht Centraal', 'Woerden', '10:53');
  const { services, runSteps } = await renderApp({
    ...createDetailOptions(cancelled),
    userData: { savedJourneys: [cancelled, nextTrain] },
  });

  await runSteps([
    OPEN_ALTERNATIVES,
    { press: /^Vertrek 10:53/ },
    UNDO,
    { waitFor: 'Dit reisadvies vervalt' },
  ]);

  expect(await readStoredArrivals(services)).toEqual(['10:33', '11:03']);
});

test('an unsaved journey is recovered without being saved', async () => {
  const { services, runSteps } = await renderApp(DETAIL);

  await runSteps([
    { press: 'Verwijder uit Bewaard' },
    ...CHOOSE_ALTERNATIVE,
    { waitFor: RECOVERED_ARRIVAL },
  ]);

  expect(await readStoredArrivals(services)).toEqual([]);
});

test('a failed write keeps the original journey', async () => {
  const { services, runSteps } = await renderApp(DETAIL);
  services.storage.setWritesFailing(true);

  await runSteps([
    ...CHOOSE_ALTERNATIVE,
    { waitFor: /^Opslaan is niet gelukt/ },
  ]);

  expect(screen.getByLabelText(ORIGINAL_ARRIVAL)).toBeOnTheScreen();
});

test('"Snelste" marks the earliest arrival', async () => {
  const { runSteps } = await renderApp(DETAIL);

  await runSteps([OPEN_ALTERNATIVES]);

  expect(await screen.findByLabelText(/Snelste$/)).toHaveAccessibleName(
    /aankomst 10:52/,
  );
});

test('a cancellation an hour ahead offers earlier and later journeys', async () => {
  const { runSteps } = await renderApp(
    createUnderWayOptions('09:25', cancelled),
  );

  await runSteps([OPEN_ALTERNATIVES]);

  expect(await screen.findAllByLabelText(/^Vertrek (09|10):53/)).toHaveLength(
    2,
  );
});

test('"Later" requests the journeys after the last alternative', async () => {
  const { services, runSteps } = await renderApp(DETAIL);
  await runSteps([OPEN_ALTERNATIVES, { waitFor: /^Vertrek 10:46/ }]);
  const planJourney = jest.spyOn(services.travelProvider, 'planJourney');

  await runSteps([{ press: 'Later' }]);

  expect(planJourney.mock.lastCall?.[0].dateTime).toBe(createIsoTime('11:28'));
});

test('the return after a recovery on the first leg ends at the origin', async () => {
  const { services, runSteps } = await renderApp({
    ...createUnderWayOptions('10:05'),
    configure: injectVehicleDeviation(VEHICLE_INDEXES.tram, {
      isCancelled: true,
    }),
  });
  await runSteps([
    OPEN_ALTERNATIVES,
    { press: /^Vertrek 10/ },
    { waitFor: 'Je reis is aangepast' },
  ]);
  const planJourney = jest.spyOn(services.travelProvider, 'planJourney');

  await runSteps([{ press: 'Plan de terugreis' }, { waitFor: 'Later' }]);

  expect(planJourney.mock.calls.map(([request]) => request.to)).toContainEqual(
    imminent.from,
  );
});
