import { screen } from '@testing-library/react-native';
import { COMMUTER } from '../../../../dev/scenarios/commuter';
import { overrideRefreshedLeg } from '../../../../dev/scenarios/journeysData';
import { renderApp } from '../../../../dev/testing/renderApp';
import { resumeApp } from '../../../../dev/testing/resumeApp';
import { MINUTE_MS, SECOND_MS } from '../../../domain/time/time';
import { ProviderError } from '../../../services/ProviderError';

const NEXT_JOURNEY_LABEL = /^Naar werk, Vertrek/;

async function renderCommute(responseMode = 'normal', options = {}) {
  const app = await renderApp({
    userData: { places: COMMUTER.userData.places },
    permissions: COMMUTER.permissions,
    configure: ({ travelProvider }) => {
      travelProvider.setResponseMode(responseMode);
      jest.spyOn(travelProvider, 'planJourney');
      jest.spyOn(travelProvider, 'refreshJourney');
    },
    ...options,
  });
  return { ...app, ...app.services.travelProvider };
}

test.each(['normal', 'failing'])(
  'in response mode %s, returning to Plan sends no second plan request within 5 minutes',
  async responseMode => {
    const { planJourney, runSteps, advanceClock } =
      await renderCommute(responseMode);

    await runSteps([{ press: 'Bewaard' }, { press: 'Plannen' }]);
    await advanceClock(5 * MINUTE_MS - 5 * SECOND_MS);

    expect(planJourney).toHaveBeenCalledTimes(1);
  },
);

test('the retry button loads a failed commute', async () => {
  const { runSteps, setResponseMode } = await renderCommute('failing');
  setResponseMode('normal');

  await runSteps([{ press: 'Opnieuw proberen' }]);

  expect(await screen.findByLabelText(NEXT_JOURNEY_LABEL)).toBeOnTheScreen();
});

test('a failed retry sends one request and starts another backoff', async () => {
  const { planJourney, runSteps, advanceClock } =
    await renderCommute('failing');

  await runSteps([{ press: 'Opnieuw proberen' }]);
  await advanceClock(4 * MINUTE_MS);

  expect(planJourney).toHaveBeenCalledTimes(2);
});

test('a retry after status 429 says that the provider is still busy', async () => {
  const { planJourney, runSteps } = await renderCommute('failing');
  planJourney.mockRejectedValue(new ProviderError('rateLimited', 'Status 429'));

  await runSteps([{ press: 'Opnieuw proberen' }]);

  expect(await screen.findByText(/^Het is nog te druk/)).toBeOnTheScreen();
});

test.each([
  ['normal', 1],
  ['failing', 2],
])(
  'after response mode %s and a restart, the plan request count is %i',
  async (responseMode, expectedCount) => {
    const { planJourney, restartApp, advanceClock, setResponseMode } =
      await renderCommute(responseMode);
    await advanceClock(5 * SECOND_MS);
    setResponseMode('normal');

    await restartApp();

    expect(await screen.findByLabelText(NEXT_JOURNEY_LABEL)).toBeOnTheScreen();
    expect(planJourney).toHaveBeenCalledTimes(expectedCount);
  },
);

test('the commute is planned again after 5 minutes', async () => {
  const { planJourney, advanceClock } = await renderCommute();

  await advanceClock(5 * MINUTE_MS);

  expect(planJourney).toHaveBeenCalledTimes(2);
});

test('one refresh a minute keeps the next journey live', async () => {
  const { refreshJourney, advanceClock } = await renderCommute();

  await advanceClock(3 * MINUTE_MS + 30 * SECOND_MS);

  expect(refreshJourney).toHaveBeenCalledTimes(3);
  expect(screen.getByTestId('live-mark')).toBeOnTheScreen();
});

test('the commute of the next workday costs one request in 10 minutes', async () => {
  const { planJourney, refreshJourney, advanceClock } = await renderCommute(
    'normal',
    {
      clockStartTime: '2027-01-08T21:30:00+01:00',
    },
  );

  await advanceClock(10 * MINUTE_MS);

  expect(planJourney).toHaveBeenCalledTimes(1);
  expect(refreshJourney).not.toHaveBeenCalled();
});

test('on return, the card shows its age until the refresh arrives', async () => {
  const app = await renderCommute();
  app.setResponseMode('pending');

  await resumeApp(app, 10 * MINUTE_MS);

  expect(screen.getByText('Niet live · gegevens van 09:58')).toBeOnTheScreen();
  expect(app.planJourney).toHaveBeenCalledTimes(2);
});

test('after an offline restart, the card has the platform change that the detail received', async () => {
  const { services, runSteps, restartApp, updateServices } =
    await renderCommute();
  overrideRefreshedLeg(0, { platform: 'Z' })(services);
  await runSteps([{ press: NEXT_JOURNEY_LABEL }, { waitFor: /perron Z/i }]);
  await updateServices(({ networkMonitor }) => networkMonitor.setOnline(false));

  await restartApp();

  expect(
    screen.getByLabelText(/^Naar werk.*perron Z.*Offline/),
  ).toBeOnTheScreen();
});

test('an error does not postpone the request for another commute', async () => {
  const { advanceClock, setResponseMode } = await renderCommute('failing', {
    clockStartTime: '2027-01-08T11:59:00+01:00',
  });
  setResponseMode('normal');

  await advanceClock(MINUTE_MS);

  expect(await screen.findByText(/^Vertrek ma 11 jan/)).toBeOnTheScreen();
});
