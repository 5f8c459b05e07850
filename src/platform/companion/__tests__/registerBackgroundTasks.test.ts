import { REQUEST_TIMEOUT_MS } from '../../../api/http/limits';
import { taskRunnerModule } from './nativeModuleMocks';
import { AppRegistry, Platform } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';
import { createFakeServices } from '../../../../dev/fakes/createFakeServices';
import { createDataLayer } from '../../../data/createDataLayer';
import { registerBackgroundTasks } from '../registerBackgroundTasks';

jest.mock('react-native-background-fetch', () => ({
  configure: jest.fn(async () => {}),
  registerHeadlessTask: jest.fn(),
  finish: jest.fn(),
}));

const registerHeadlessTask = jest
  .spyOn(AppRegistry, 'registerHeadlessTask')
  .mockImplementation();

function startBackgroundProcess(platform) {
  jest.replaceProperty(Platform, 'OS', platform);
  const services = createFakeServices();
  services.appStateMonitor.setActive(false);
  registerBackgroundTasks(createDataLayer(services));
  return services;
}

function hasRefreshed({ sharedStore }) {
  return 'widgetRefreshEpochSeconds' in sharedStore.getRecords();
}

function runHeadlessFetch(timeout = false) {
  const [runTask] = BackgroundFetch.registerHeadlessTask.mock.lastCall;
  return runTask({ taskId: 'fetch', timeout });
}

beforeEach(() => {
  jest.useFakeTimers().clearAllMocks();
});

describe('registerBackgroundTasks', () => {
  test.each(['ios', 'android'])(
    'answers the watch on %s without a rendered app',
    async platform => {
      const { watchChannel } = startBackgroundProcess(platform);
      const reply = await watchChannel.sendRequest(
        '{"version":2,"type":"disruptions"}',
      );
      expect(JSON.parse(reply).type).toBe('disruptions');
    },
  );

  test('refreshes and finishes a fetch event on iOS', async () => {
    const services = startBackgroundProcess('ios');
    const [, handleEvent] = BackgroundFetch.configure.mock.lastCall;
    await handleEvent('fetch');
    expect(hasRefreshed(services)).toBe(true);
    expect(BackgroundFetch.finish).toHaveBeenCalledWith('fetch');
  });

  test.each([
    [true, '09:59'],
    [false, '09:58'],
  ])(
    'gives a second ZometeenWidgetRefresh task with isManual %p the time %s',
    async (isManual, expectedText) => {
      const { clock, sharedStore } = startBackgroundProcess('android');
      const getTask = new Map(registerHeadlessTask.mock.calls).get(
        'ZometeenWidgetRefresh',
      );
      await getTask()({ isManual: false });
      clock.advanceTime(60_000);
      await getTask()({ isManual });
      const { disruptions } = JSON.parse(
        sharedStore.getRecords().widgetSnapshot,
      );
      expect(disruptions.updatedAt.clockText).toBe(expectedText);
    },
  );

  test('refreshes and finishes a headless fetch', async () => {
    const services = startBackgroundProcess('android');
    await runHeadlessFetch();
    expect(hasRefreshed(services)).toBe(true);
    expect(BackgroundFetch.finish).toHaveBeenCalledWith('fetch');
  });

  test('finishes a fetch without a refresh when no widget is installed', async () => {
    const services = startBackgroundProcess('android');
    services.sharedStore.hasWidgets = async () => false;
    await runHeadlessFetch();
    expect(hasRefreshed(services)).toBe(false);
    expect(BackgroundFetch.finish).toHaveBeenCalledWith('fetch');
  });

  test('finishes a timeout event without a refresh', async () => {
    const services = startBackgroundProcess('android');
    await runHeadlessFetch(true);
    expect(hasRefreshed(services)).toBe(false);
    expect(BackgroundFetch.finish).toHaveBeenCalledWith('fetch');
  });

  test('logs a failed refresh and finishes the fetch', async () => {
    const warn = jest.spyOn(console, 'warn').mockImplementation();
    const services = startBackgroundProcess('android');
    services.sharedStore.setWritesFailing(true);
    await runHeadlessFetch();
    expect(warn).toHaveBeenCalledTimes(1);
    expect(BackgroundFetch.finish).toHaveBeenCalledWith('fetch');
  });

  test('starts the timer task when the app enters the background on Android', () => {
    const { appStateMonitor } = startBackgroundProcess('android');
    [true, false].forEach(appStateMonitor.setActive);
    expect(taskRunnerModule.startTask.mock.calls).toEqual([['ZometeenTimers']]);
  });

  test('starts the timer task for a fetch event that is not headless', async () => {
    startBackgroundProcess('android').appStateMonitor.setActive(true);
    const [, handleEvent] = BackgroundFetch.configure.mock.lastCall;
    await handleEvent('fetch');
    expect(taskRunnerModule.startTask.mock.calls).toEqual([['ZometeenTimers']]);
  });

  test.each([
    [REQUEST_TIMEOUT_MS, 0],
    [29_000, 1],
  ])(
    'after %i ms the timer task has finished %i times',
    async (durationMs, expectedCount) => {
      startBackgroundProcess('android');
      const getTask = new Map(registerHeadlessTask.mock.calls).get(
        'ZometeenTimers',
      );
      const onFinish = jest.fn();
      void getTask()().then(onFinish);
      await jest.advanceTimersByTimeAsync(durationMs);
      expect(onFinish).toHaveBeenCalledTimes(expectedCount);
    },
  );

  test('schedules the fetch on Android only at the first activation', async () => {
    const { appStateMonitor } = startBackgroundProcess('android');
    expect(BackgroundFetch.configure).not.toHaveBeenCalled();
    [true, false, true].forEach(appStateMonitor.setActive);
    expect(BackgroundFetch.configure).toHaveBeenCalledTimes(1);
  });
});
