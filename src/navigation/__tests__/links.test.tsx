import { screen } from '@testing-library/react-native';
import { LEIDSEPLEIN_LINK } from '../../../dev/scenarios/trips';
import { renderApp } from '../../../dev/testing/renderApp';

test.each([
  ['zometeen://departures', 'Vertrektijden'],
  ['zometeen://nearby', 'Dichtbij'],
  ['zometeen://saved', 'Bewaard'],
  ['zometeen://stop/1?lat=north', 'zometeen'],
])('%s opens the screen with header %s', async (link, expectedHeader) => {
  await renderApp({ link });
  expect(
    screen.getByRole('header', { name: expectedHeader }),
  ).toBeOnTheScreen();
});

test('a results link plans to its labelled destination', async () => {
  await renderApp({
    link: 'zometeen://results?from=52.3664,4.8834&to=52.0908,5.1214&toLabel=Dom',
  });
  expect(screen.getByText('Dom')).toBeOnTheScreen();
});

describe('a stop link opened with the app closed, in the background and open', () => {
  async function openLinkThreeTimes() {
    const app = await renderApp({ link: LEIDSEPLEIN_LINK });
    await app.updateServices(({ appStateMonitor }) =>
      appStateMonitor.setActive(false),
    );
    await app.updateServices(({ deepLinkService }) =>
      deepLinkService.openLink(LEIDSEPLEIN_LINK),
    );
    await app.updateServices(({ appStateMonitor }) =>
      appStateMonitor.setActive(true),
    );
    await app.updateServices(({ deepLinkService }) =>
      deepLinkService.openLink(LEIDSEPLEIN_LINK),
    );
  }

  test('leaves one board on the stack', async () => {
    await openLinkThreeTimes();
    expect(
      screen.getAllByRole('header', {
        name: /^Leidseplein/,
        includeHiddenElements: true,
      }),
    ).toHaveLength(1);
  });

  test('leaves the Departures tab under the board', async () => {
    await openLinkThreeTimes();
    expect(
      screen.getAllByText('Vertrektijden', { includeHiddenElements: true }),
    ).toHaveLength(1);
  });
});

test('a link closes the screen that covers the tabs', async () => {
  const { runSteps } = await renderApp();
  await runSteps([
    { press: 'Instellingen' },
    {
      run: ({ deepLinkService }) =>
        deepLinkService.openLink('zometeen://saved'),
    },
  ]);
  expect(screen.getByRole('header', { name: 'Bewaard' })).toBeOnTheScreen();
});
