import { fireEventAsync, screen, within } from '@testing-library/react-native';
import {
  RESULT_LABEL,
  RESULTS_LINK,
} from '../../../../dev/scenarios/journeysResults';
import { renderApp } from '../../../../dev/testing/renderApp';
import { MINUTE_MS } from '../../../domain/time/time';
import { createResultsLink } from '../../../../dev/scenarios/journeysData';

const link = RESULTS_LINK;

test('Results lists 6 journeys', async () => {
  await renderApp({ link });

  expect(screen.getAllByLabelText(RESULT_LABEL)).toHaveLength(6);
});

test('a card reads its times, duration, lines, transfers and status as one sentence', async () => {
  await renderApp({ link });

  expect(screen.getByLabelText(/^Vertrek 10:03/)).toHaveAccessibleName(
    'Vertrek 10:03, aankomst 11:02, 59 minuten, 3 minuten lopen, dan Tram 2, dan Intercity, dan Bus 2, dan 1 minuut lopen, 2 overstappen, instappen 10:06, vanaf Prinsengracht, Snelste, Vertrek over 5 min',
  );
});

test('a delay is on the boarding, and the times at the door are the expected ones', async () => {
  await renderApp({ link });

  const card = within(screen.getByLabelText(/^Vertrek 10:14/));
  expect(card.getByText('10:14 – 11:20')).toBeOnTheScreen();
  expect(card.getByText('10:16 +1 vanaf Prinsengracht')).toBeOnTheScreen();
});

test('a journey that leaves 1 minute early shows the early time', async () => {
  await renderApp({ link: createResultsLink('Kerkstraat 1', 'Zuidplein 1') });

  expect(screen.getByText('10:01 – 10:23')).toBeOnTheScreen();
});

test('the countdown moves to the next journey after a departure', async () => {
  const { advanceClock } = await renderApp({
    link,
    clockStartTime: '2027-01-08T10:03:00+01:00',
  });

  await advanceClock(MINUTE_MS);

  const nextCard = within(screen.getByLabelText(/^Vertrek 10:05/));
  expect(nextCard.getByText('Vertrek over 1 min')).toBeOnTheScreen();
});

test('a journey reads "Vertrokken" once its first vehicle has left', async () => {
  const { services, advanceClock } = await renderApp({ link });

  services.travelProvider.setResponseMode('pending');
  services.clock.advanceTime(8 * MINUTE_MS);
  await advanceClock(MINUTE_MS);

  // At 10:07, the second journey's walk has started, but its tram leaves at 10:10.
  expect(screen.getAllByText('Vertrokken')).toHaveLength(1);
});

test('Later adds journeys after the first page', async () => {
  const { runSteps } = await renderApp({ link });

  await runSteps([{ press: 'Later' }, { waitFor: /^Vertrek 10:36/ }]);

  expect(screen.getAllByLabelText(/^Vertrek 10:03/)).toHaveLength(1);
});

test('Later repeats the request of the first page', async () => {
  const { services, runSteps } = await renderApp({
    link,
    configure: ({ travelProvider }) =>
      jest.spyOn(travelProvider, 'planJourney'),
  });
  services.clock.advanceTime(2 * MINUTE_MS);

  await runSteps([{ press: 'Later' }, { waitFor: /^Vertrek 10:36/ }]);

  const [[firstRequest], [laterRequest]] = jest.mocked(
    services.travelProvider.planJourney,
  ).mock.calls;
  expect(laterRequest).toEqual(firstRequest);
});

test('a failed page keeps the list', async () => {
  const { services, runSteps } = await renderApp({ link });
  services.travelProvider.setResponseMode('failing');

  await runSteps([
    { press: 'Later' },
    { waitFor: 'Latere reizen laden is niet gelukt' },
  ]);

  expect(screen.getAllByLabelText(RESULT_LABEL)).toHaveLength(6);
});

test('an empty page removes its button', async () => {
  const { services, runSteps } = await renderApp({ link });
  services.travelProvider.setResponseMode('empty');

  await runSteps([
    { press: 'Later' },
    { waitFor: 'Geen latere reizen gevonden' },
  ]);

  expect(screen.queryByText('Later')).toBeNull();
});

test('a failed refresh keeps the list under the Offline banner', async () => {
  const { services } = await renderApp({ link });
  services.travelProvider.setResponseMode('timeout');

  await fireEventAsync(screen.getByTestId('journey-list'), 'refresh');

  expect(
    await screen.findByText('Offline · gegevens van 09:58'),
  ).toBeOnTheScreen();
  expect(screen.getAllByLabelText(RESULT_LABEL)).toHaveLength(6);
});

test('Results refreshes none of its journeys', async () => {
  const { services, advanceClock } = await renderApp({ link });
  const refreshJourney = jest.spyOn(services.travelProvider, 'refreshJourney');

  await advanceClock(MINUTE_MS);

  expect(refreshJourney).toHaveBeenCalledTimes(0);
});
