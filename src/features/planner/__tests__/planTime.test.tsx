import { screen } from '@testing-library/react-native';
import { resumeApp } from '../../../../dev/testing/resumeApp';
import { DAY_MS, HOUR_MS } from '../../../domain/time/time';
import { renderPlanner } from './renderPlanner';

const OPEN_SHEET_STEP = { press: /^Datum en tijd/ };

test('"Nu" requests the time of the press after hours in the background', async () => {
  const app = await renderPlanner({
    clockStartTime: '2027-01-08T08:00:00+01:00',
  });

  await resumeApp(app, 9 * HOUR_MS);

  expect((await app.submitPlan())?.dateTime).toMatch(/^2027-01-08T16:00/);
});

test.each([
  [0.5, 'vandaag om 09:00', /^2027-01-08T08:00/],
  [9.5, 'nu', /^2027-01-08T16:30/],
])(
  '%d hours after picking 09:00 at 08:00, the time is "%s"',
  async (hours, expectedText, expectedDateTime) => {
    const app = await renderPlanner({
      clockStartTime: '2027-01-08T08:00:00+01:00',
    });
    await app.runSteps([
      OPEN_SHEET_STEP,
      { press: 'Over 1 uur' },
      { press: 'Vertrek vandaag om 09:00' },
    ]);

    await resumeApp(app, hours * HOUR_MS);

    expect(
      await screen.findByLabelText(`Datum en tijd, ${expectedText}`),
    ).toBeOnTheScreen();
    expect((await app.submitPlan())?.dateTime).toMatch(expectedDateTime);
  },
);

test.each([
  [0, /^2027-01-07/],
  [2, /^2027-01-10/],
])(
  '%i days after picking Gisteren, the request matches %s',
  async (dayCount, expectedDateTime) => {
    const app = await renderPlanner();
    await app.runSteps([
      OPEN_SHEET_STEP,
      { press: 'Gisteren' },
      { press: /^Vertrek gisteren/ },
    ]);

    await resumeApp(app, dayCount * DAY_MS);

    expect((await app.submitPlan())?.dateTime).toMatch(expectedDateTime);
  },
);

test.each([
  [[], 'Vertrek morgen om 00:40'],
  [[{ press: 'Vandaag' }], 'Vertrek vandaag om 00:40'],
])(
  'at 23:40, hour 0 after the steps %j gives "%s"',
  async (daySteps, expectedText) => {
    const { runSteps } = await renderPlanner({
      clockStartTime: '2027-01-08T23:40:00+01:00',
    });

    await runSteps([OPEN_SHEET_STEP, ...daySteps, { press: '0 uur' }]);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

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

test('Aankomst has a future time when its sheet is closed', async () => {
  const { runSteps, submitPlan } = await renderPlanner();

  await runSteps([{ press: 'Aankomst' }, { press: 'Sluiten' }]);

  expect(await submitPlan()).toMatchObject({
    arriveBy: true,
    dateTime: '2027-01-08T10:00:00.000Z',
  });
});
