import { screen } from '@testing-library/react-native';
import {
  createBodyHandler,
  PROVIDER_PATHS,
  startLoopbackServer,
} from '../loopbackServer';
import { renderApp } from '../renderApp';

function getSelectedTab(name) {
  return screen.queryByRole(/button|tab/, { name, selected: true });
}

test('advanceClock moves the clock from its default start time', async () => {
  const { advanceClock, services } = await renderApp();

  await advanceClock(90_500);

  expect(services.clock.getCurrentTime()).toBe(
    Date.parse('2027-01-08T09:59:30.500+01:00'),
  );
});

test('updateServices renders the result of a change to a fake', async () => {
  const { updateServices } = await renderApp();

  await updateServices(services =>
    services.deepLinkService.openLink('zometeen://saved'),
  );

  expect(getSelectedTab(/Bewaard/)).toBeOnTheScreen();
});

test('restartApp does not open the link of the previous start', async () => {
  const { restartApp } = await renderApp({ link: 'zometeen://saved' });

  await restartApp();

  expect(getSelectedTab(/Plannen/)).toBeOnTheScreen();
});

test('runSteps rejects with the text on the screen when an element is missing', async () => {
  const { runSteps } = await renderApp();

  await expect(runSteps([{ press: 'Onbekend' }])).rejects.toThrow(
    /"Onbekend".*zometeen/,
  );
});

describe('with hasRealTimers', () => {
  let server;
  beforeEach(async () => {
    server = await startLoopbackServer();
  });
  afterEach(() => server.close());

  test('renderApp shows a response of the HTTP provider', async () => {
    server.setHandler(PROVIDER_PATHS.disruptions, createBodyHandler([]));

    await renderApp({
      link: 'zometeen://disruptions',
      hasRealTimers: true,
      overrideServices: ({ clock }) => ({
        travelProvider: server.createProvider(clock),
      }),
    });

    expect(await screen.findByText('Geen treinstoringen')).toBeOnTheScreen();
  });
});
