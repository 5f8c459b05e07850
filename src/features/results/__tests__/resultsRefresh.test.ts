import { screen } from '@testing-library/react-native';
import { overrideRefreshedLeg } from '../../../../dev/scenarios/journeysData';
import { ARRIVE_BY_NOON_STEPS } from '../../../../dev/scenarios/journeysResults';
import { createIsoTime } from '../../../../dev/testing/factories';
import { resumeApp } from '../../../../dev/testing/resumeApp';
import { HOUR_MS, MINUTE_MS } from '../../../domain/time/time';
import { listRows, renderResults } from './renderResults';

test('a picked time is planned again on return an hour later', async () => {
  const app = await renderResults();
  await app.runSteps([...ARRIVE_BY_NOON_STEPS, { waitFor: 'Laatste op tijd' }]);

  await resumeApp(app, HOUR_MS);

  expect(app.listRequests().map(request => request.dateTime)).toEqual([
    createIsoTime('12:00'),
    createIsoTime('12:00'),
  ]);
});

test('until that refresh arrives, the list has its age and no live mark', async () => {
  const app = await renderResults();
  expect(screen.getAllByTestId('live-mark')).toHaveLength(6);
  app.services.travelProvider.setResponseMode('pending');

  await resumeApp(app, HOUR_MS);

  expect(screen.getByText('Niet live · gegevens van 09:58')).toBeOnTheScreen();
  expect(screen.queryByTestId('live-mark')).toBeNull();
});

test('a reconnection 16 minutes after two later pages updates all three pages', async () => {
  const { services, runSteps, updateServices, advanceClock } =
    await renderResults();
  await runSteps([
    { press: 'Later' },
    { waitFor: /^Vertrek 10:36/ },
    { press: 'Later' },
  ]);
  await advanceClock(0);
  const lastJourneyId = listRows().at(-1).journey.id;

  await updateServices(({ networkMonitor }) => networkMonitor.setOnline(false));
  services.clock.advanceTime(16 * MINUTE_MS);
  await updateServices(({ networkMonitor }) => networkMonitor.setOnline(true));

  expect(listRows().length).toBeGreaterThanOrEqual(18);
  expect(listRows().map(row => row.journey.id)).toContain(lastJourneyId);
  expect(screen.getByText('Bijgewerkt 10:14')).toBeOnTheScreen();
});

test('a journey that the planner drops after a cancellation stays, marked', async () => {
  const { services, advanceClock } = await renderResults({
    configure: overrideRefreshedLeg(1, { cancelled: true }),
  });
  services.travelProvider.planJourney.mockResolvedValue({
    journeys: listRows()
      .slice(1)
      .map(row => row.journey),
    earlierCursor: null,
    laterCursor: null,
  });

  await advanceClock(MINUTE_MS);

  expect(
    await screen.findByLabelText(/^Vertrek 10:03.*Intercity rijdt niet/),
  ).toBeOnTheScreen();
});
