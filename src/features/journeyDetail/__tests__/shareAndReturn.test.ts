import { screen } from '@testing-library/react-native';
import {
  createDetailOptions,
  SAMPLE_JOURNEYS,
} from '../../../../dev/scenarios/journeysData';
import { createIsoTime } from '../../../../dev/testing/factories';
import { renderApp } from '../../../../dev/testing/renderApp';

const { missedTransfer, imminent } = SAMPLE_JOURNEYS;
const PLAN_RETURN = { press: 'Plan de terugreis' };

test('sharing passes the journey as plain Dutch text', async () => {
  const { services, runSteps } = await renderApp(
    createDetailOptions(missedTransfer),
  );

  await runSteps([{ press: 'Deel deze reis' }]);

  expect(services.shareService.getSharedTexts()).toEqual([
    `Van Utrecht Centraal naar Wilhelminakade 179, Rotterdam
vr 8 jan · 09:48 +12 – 10:41 · 41 min · 1 overstap

Intercity richting Rotterdam Centraal
09:48 +12 Utrecht Centraal · Spoor 8
10:23 +12 Rotterdam Centraal · Spoor 14

Metro D richting Slinge · Overstap waarschijnlijk niet haalbaar
10:26 +1 Rotterdam Centraal · Perron 1
10:33 +1 Wilhelminaplein · Perron 1

7 min lopen naar Wilhelminakade 179, Rotterdam · 430 m`,
  ]);
});

test('the return is planned with swapped ends, an hour after the arrival', async () => {
  const { services, runSteps } = await renderApp(createDetailOptions(imminent));
  const planJourney = jest.spyOn(services.travelProvider, 'planJourney');

  await runSteps([PLAN_RETURN, { waitFor: 'Later' }]);

  expect(planJourney.mock.calls.map(([request]) => request)).toMatchObject([
    { from: imminent.to, to: imminent.from, dateTime: createIsoTime('12:15') },
  ]);
});

test('the return also fills the plan form', async () => {
  const { runSteps } = await renderApp(createDetailOptions(imminent));

  await runSteps([
    PLAN_RETURN,
    {
      run: ({ deepLinkService }) => deepLinkService.openLink('zometeen://plan'),
    },
  ]);

  expect(await screen.findByLabelText(/^Van, Domplein 9/)).toBeOnTheScreen();
});
