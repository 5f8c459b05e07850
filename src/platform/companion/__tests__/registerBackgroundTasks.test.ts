import { AppRegistry, Platform } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';
import configuration from '../../../../dev/companion/fixtures/configuration.json';
import { createFakeServices } from '../../../../dev/fakes/createFakeServices';
import { registerBackgroundTasks } from '../registerBackgroundTasks';

jest.mock('react-native-background-fetch', () => ({
  configure: jest.fn(async () => {}),
  registerHeadlessTask: jest.fn(),
  finish: jest.fn(),
}));

const registerHeadlessTask = jest
  .spyOn(AppRegistry, 'registerHeadlessTask')
  .mockImplementation();

async function launchInBackground(platform) {
  jest.replaceProperty(Platform, 'OS', platform);
  const services = createFakeServices();
  services.appStateMonitor.setActive(false);
  await services.sharedStore.writeItem(
    'widgetConfiguration',
    JSON.stringify(configuration),
  );
  registerBackgroundTasks(services);
  return services;
}

function hasSnapshot({ sharedStore }) {
  return 'widgetSnapshot' in sharedStore.getRecords();
}

function runHeadlessFetch(timeout = false) {
  const [runTask] = BackgroundFetch.registerHeadlessTask.mock.lastCall;
  return runTask({ taskId: 'fetch', timeout });
}

beforeEach(() => {
  jest.clearAllMocks();
});

describe('registerBackgroundTasks', () => {
  test.each(['ios', 'android'])(
    'answers the watch on %s without a rendered app',
    async platform => {
      const { watchChannel } = await launchInBackground(platform);
      const reply = await watchChannel.sendRequest(
        '{"version":1,"type":"disruptions"}',
      );
      expect(JSON.parse(reply).type).toBe('disruptions');
    },
  );

  test('refreshes and finishes a fetch event on iOS', async () => {
    const services = await launchInBackground('ios');
    const [, handleEvent] = BackgroundFetch.configure.mock.lastCall;
    await handleEvent('fetch');
    expect(hasSnapshot(services)).toBe(true);
    expect(BackgroundFetch.finish).toHaveBeenCalledWith('fetch');
  });

  test('refreshes in the ZometeenWidgetRefresh task', async () => {
    const services = await launchInBackground('android');
    const getTask = new Map(registerHeadlessTask.mock.calls).get(
      'ZometeenWidgetRefresh',
    );
    await getTask()({});
    expect(hasSnapshot(services)).toBe(true);
  });

  test('refreshes and finishes a headless fetch', async () => {
    const services = await launchInBackground('android');
    await runHeadlessFetch();
    expect(hasSnapshot(services)).toBe(true);
    expect(BackgroundFetch.finish).toHaveBeenCalledWith('fetch');
  });

  test('finishes a fetch without a refresh when no widget is installed', async () => {
    const services = await launchInBackground('android');
    services.sharedStore.hasWidgets = async () => false;
    await runHeadlessFetch();
    expect(hasSnapshot(services)).toBe(false);
    expect(BackgroundFetch.finish).toHaveBeenCalledWith('fetch');
  });

  test('finishes a timeout event without a refresh', async () => {
    const services = await launchInBackground('android');
    await runHeadlessFetch(true);
    expect(hasSnapshot(services)).toBe(false);
    expect(BackgroundFetch.finish).toHaveBeenCalledWith('fetch');
  });

  test('logs a failed refresh and finishes the fetch', async () => {
    const warn = jest.spyOn(console, 'warn').mockImplementation();
    const services = await launchInBackground('android');
    services.sharedStore.setWritesFailing(true);
    await runHeadlessFetch();
    expect(warn).toHaveBeenCalledTimes(1);
    expect(BackgroundFetch.finish).toHaveBeenCalledWith('fetch');
  });

  test('schedules the fetch on Android only at the first activation', async () => {
    const { appStateMonitor } = await launchInBackground('android');
    expect(BackgroundFetch.configure).not.toHaveBeenCalled();
    [true, false, true].forEach(appStateMonitor.setActive);
    expect(BackgroundFetch.configure).toHaveBeenCalledTimes(1);
  });
});
