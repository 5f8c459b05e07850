import { screen } from '@testing-library/react-native';
import {
  createSavedOptions,
  SAMPLE_JOURNEYS,
} from '../../../../dev/scenarios/journeysData';
import { SAVED_WITH_FAILED_ROW } from '../../../../dev/scenarios/journeysSaved';
import { renderApp } from '../../../../dev/testing/renderApp';
import { LIVE_REFRESH_INTERVAL_MS } from '../../../data/providerQuery';
import { lightColors } from '../../../theme';

const { underWay, tightTransfer, tomorrow, yesterday, old } = SAMPLE_JOURNEYS;
const SAVED = createSavedOptions([
  old,
  yesterday,
  underWay,
  tightTransfer,
  tomorrow,
]);

test('Saved lists the active journey, then upcoming and then ended journeys', async () => {
  await renderApp(SAVED);

  const titles = screen
    .getAllByText(/→|^Instappen|^Binnenkort$|^Afgelopen$/)
    .map(text => text.props.children);

  expect(titles).toEqual([
    'Instappen over 6\u00A0min',
    'Binnenkort',
    'Amsterdam Centraal → Woerden',
    'Thuis → Rotterdam Centraal',
    'Afgelopen',
    'Werk → Thuis',
    'Thuis → Nijmegen',
  ]);
});

test('the transfer count stays on the line of its noun', async () => {
  await renderApp(createSavedOptions([tightTransfer]));

  expect(
    screen.getByText(/1\u00A0overstap$/, { normalizer: text => text }),
  ).toBeOnTheScreen();
});

test('an ended journey is grey', async () => {
  await renderApp(SAVED);

  expect(screen.getByText('Werk → Thuis')).toHaveStyle({
    color: lightColors.captionText,
  });
});

test('a journey from a device position is named after its first stop', async () => {
  const from = {
    ...tightTransfer.from,
    type: 'gps',
    label: 'Huidige locatie',
  } as const;

  await renderApp(createSavedOptions([{ ...tightTransfer, from }]));

  expect(screen.getByText('Amsterdam Centraal → Woerden')).toBeOnTheScreen();
});

test('only the journeys within POLLING_LEAD_TIME_MS are polled', async () => {
  const { services, advanceClock } = await renderApp(SAVED);
  const refreshJourney = jest.spyOn(services.travelProvider, 'refreshJourney');

  await advanceClock(LIVE_REFRESH_INTERVAL_MS);

  expect(refreshJourney.mock.calls.map(([journey]) => journey.id)).toEqual([
    underWay.id,
    tightTransfer.id,
  ]);
});

test('no journey is polled while another tab is open', async () => {
  const { services, runSteps, advanceClock } = await renderApp(SAVED);
  const refreshJourney = jest.spyOn(services.travelProvider, 'refreshJourney');

  await runSteps([{ press: 'Storingen' }]);
  await advanceClock(2 * LIVE_REFRESH_INTERVAL_MS);

  expect(refreshJourney).toHaveBeenCalledTimes(0);
});

test('the empty state leads to Plan', async () => {
  const { runSteps } = await renderApp(createSavedOptions([]));

  await runSteps([{ press: 'Plan een reis' }]);

  expect(await screen.findByText('Plan je reis')).toBeOnTheScreen();
});

test('a journey whose refresh fails is marked alone, without the banner', async () => {
  await renderApp(SAVED_WITH_FAILED_ROW);

  expect(screen.getByLabelText(/Offline/)).toHaveAccessibleName(
    /^Amsterdam Centraal naar Woerden/,
  );
  expect(screen.queryByText('Opnieuw proberen')).toBeNull();
});

test('offline, the banner replaces the mark of each row', async () => {
  await renderApp({ ...SAVED, isOffline: true });

  expect(screen.getAllByText(/^Offline/)).toHaveLength(1);
});
