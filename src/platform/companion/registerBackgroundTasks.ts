import { AppRegistry, Platform } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';
import {
  handleWatchRequest,
  refreshInstalledWidgets,
  refreshWidgets,
  type WatchServices,
} from '../../companion';
import type { AppStateMonitor, Services } from '../../services';

const WIDGET_REFRESH_TASK = 'ZometeenWidgetRefresh';
// The shortest interval that either system accepts.
const FETCH_INTERVAL_MINUTES = 15;

type BackgroundServices = WatchServices & Pick<Services, 'appStateMonitor'>;

/** React Native never finishes a headless task that rejects, so tasks log failures. */
function logRefreshError(error: unknown): void {
  console.warn('The background refresh of the widgets failed', error);
}

async function runFetchTask(
  services: BackgroundServices,
  taskId: string,
): Promise<void> {
  try {
    await refreshInstalledWidgets(services);
  } catch (error) {
    logRefreshError(error);
  }
  BackgroundFetch.finish(taskId);
}

function scheduleFetchTask(services: BackgroundServices): void {
  BackgroundFetch.configure(
    {
      minimumFetchInterval: FETCH_INTERVAL_MINUTES,
      requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
      stopOnTerminate: false,
      startOnBoot: true,
      enableHeadless: true,
    },
    taskId => runFetchTask(services, taskId),
    taskId => BackgroundFetch.finish(taskId),
  ).catch(() => {
    // iOS rejects when Background App Refresh is off. The widget extension
    // refreshes without it.
  });
}

function runOnceWhenActive(
  appStateMonitor: AppStateMonitor,
  callback: () => void,
): void {
  if (appStateMonitor.isActive()) {
    callback();
    return;
  }
  const unsubscribe = appStateMonitor.addListener(isActive => {
    if (isActive) {
      unsubscribe();
      callback();
    }
  });
}

/** Call it once from the entry module: a background launch renders no component. */
export function registerBackgroundTasks(services: BackgroundServices): void {
  const { watchChannel, appStateMonitor } = services;
  watchChannel.addRequestHandler(json => handleWatchRequest(services, json));

  if (Platform.OS === 'ios') {
    scheduleFetchTask(services);
    return;
  }

  AppRegistry.registerHeadlessTask(
    WIDGET_REFRESH_TASK,
    () => () => refreshWidgets(services).catch(logRefreshError),
  );
  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
    timeout ? BackgroundFetch.finish(taskId) : runFetchTask(services, taskId),
  );
  // Scheduling cancels a running job, such as the one that started this process.
  runOnceWhenActive(appStateMonitor, () => scheduleFetchTask(services));
}
