import { screen } from '@testing-library/react-native';
import type { RenderedApp } from '../../../../dev/testing/renderApp';
import { renderPlanner } from './renderPlanner';

const OPEN_SHEET_STEP = { press: /^Datum en tijd/ };

async function resumeApp({ updateServices }: RenderedApp, isoTime: string) {
  await updateServices(({ appStateMonitor }) =>
    appStateMonitor.setActive(false),
  );
  jest.setSystemTime(Date.parse(isoTime));
  await updateServices(({ appStateMonitor }) =>
    appStateMonitor.setActive(true),
  );
}

test('"Nu" requests the time of the press after hours in the background', async () => {
  const app = await renderPlanner({
    clockStartTime: '2027-01-08T08:00:00+01:00',
  });

  await resumeApp(app, '2027-01-08T17:00:00+01:00');

  expect((await app.submitPlan())?.dateTime).toMatch(/^2027-01-08T16:00/);
});

test('a picked time is kept after hours in the background', async () => {
  const app = await renderPlanner({
    clockStartTime: '2027-01-08T08:00:00+01:00',
  });
  await app.runSteps([
    OPEN_SHEET_STEP,
    { press: 'Over 1 uur' },
    { press: 'Vertrek vandaag om 09:00' },
  ]);

  await resumeApp(app, '2027-01-08T17:00:00+01:00');

  expect((await app.submitPlan())?.dateTime).toBe('2027-01-08T08:00:00.000Z');
});

test('a picked time that has become older than yesterday is refused', async () => {
  const app = await renderPlanner({
    clockStartTime: '2027-01-08T08:00:00+01:00',
  });
  await app.runSteps([
    OPEN_SHEET_STEP,
    { press: 'Gisteren' },
    { press: /^Vertrek gisteren/ },
  ]);

  await resumeApp(app, '2027-01-09T08:00:00+01:00');

  expect(await app.submitPlan()).toBeUndefined();
  expect(screen.getByText(/tot 30 dagen vooruit/)).toBeOnTheScreen();
});

test('5 April 09:00, picked in winter time, is requested as 07:00 UTC', async () => {
  const { runSteps, submitPlan } = await renderPlanner({
    clockStartTime: '2027-03-20T12:00:00+01:00',
  });

  await runSteps([
    OPEN_SHEET_STEP,
    { press: 'ma 5 apr' },
    { press: '9 uur' },
    { press: 'Vertrek ma 5 apr om 09:00' },
  ]);

  expect((await submitPlan())?.dateTime).toBe('2027-04-05T07:00:00.000Z');
});

test('the day list ends 30 days after today', async () => {
  const { runSteps } = await renderPlanner({
    clockStartTime: '2027-01-08T08:00:00+01:00',
  });

  await runSteps([OPEN_SHEET_STEP]);

  expect(await screen.findByText('zo 7 feb')).toBeOnTheScreen();
  expect(screen.queryByText('ma 8 feb')).toBeNull();
});

test('"Over 15 min" at 23:50 selects the next day', async () => {
  const { runSteps } = await renderPlanner({
    clockStartTime: '2027-01-08T23:50:00+01:00',
  });

  await runSteps([OPEN_SHEET_STEP, { press: 'Over 15 min' }]);

  expect(screen.getByLabelText('Morgen')).toBeSelected();
  expect(screen.getByText('Vertrek morgen om 00:05')).toBeOnTheScreen();
});

test('closing the sheet discards its changes', async () => {
  const { runSteps } = await renderPlanner();

  await runSteps([OPEN_SHEET_STEP, { press: 'Morgen' }, { press: 'Sluiten' }]);

  expect(await screen.findByLabelText('Datum en tijd, nu')).toBeOnTheScreen();
});

test('the Aankomst segment asks for a time when the form has none', async () => {
  const { runSteps } = await renderPlanner();

  await runSteps([{ press: 'Aankomst' }]);

  expect(await screen.findByText('Wanneer reis je?')).toBeOnTheScreen();
});

test('the Aankomst segment sets arriveBy in the request', async () => {
  const { runSteps, submitPlan } = await renderPlanner();

  await runSteps([
    { press: 'Aankomst' },
    { press: 'Over 1 uur' },
    { press: /^Aankomst vandaag/ },
  ]);

  expect((await submitPlan())?.arriveBy).toBe(true);
});
