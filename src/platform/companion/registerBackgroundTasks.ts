import { AppRegistry, Platform } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';
import {
  handleWatchRequest,
  updateCompanions,
  WIDGET_REFRESH_TASK_NAME,
  type WidgetRefreshTaskData,
} from '../../companion';
import type { DataLayer } from '../../data/DataLayer';
import { SECOND_MS } from '../../domain/time/time';
import type { AppStateMonitor } from '../../services';
import NativeTaskRunner from './specs/NativeTaskRunner';

// The shortest interval that either system accepts.
const FETCH_INTERVAL_MINUTES = 15;

const TIMER_TASK_NAME = 'ZometeenTimers';
/** Covers the timeouts of two consecutive requests. */
const TIMER_TASK_DURATION_MS = 22 * SECOND_MS;

/**
 * In the background, Android runs timers only during a headless task. Without
 * them a request neither retries nor times out, and blocks later refreshes.
 */
function keepTimersRunning(): void {
  NativeTaskRunner?.startTask(TIMER_TASK_NAME);
}

function runTimerTask(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, TIMER_TASK_DURATION_MS));
}

async function runFetchTask(
  dataLayer: DataLayer,
  taskId: string,
): Promise<void> {
  await updateCompanions(dataLayer, 'background');
  BackgroundFetch.finish(taskId);
}

function scheduleFetchTask(dataLayer: DataLayer): void {
  BackgroundFetch.configure(
    {
      minimumFetchInterval: FETCH_INTERVAL_MINUTES,
      requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
      stopOnTerminate: false,
      startOnBoot: true,
      enableHeadless: true,
    },
    // While the activity exists, the library calls this without a headless task.
    taskId => {
      keepTimersRunning();
      return runFetchTask(dataLayer, taskId);
    },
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
export function registerBackgroundTasks(dataLayer: DataLayer): void {
  const { watchChannel, appStateMonitor } = dataLayer.services;
  watchChannel.addRequestHandler(json => handleWatchRequest(dataLayer, json));

  if (Platform.OS === 'ios') {
    scheduleFetchTask(dataLayer);
    return;
  }

  AppRegistry.registerHeadlessTask(
    WIDGET_REFRESH_TASK_NAME,
    () =>
      ({ isManual }: WidgetRefreshTaskData) =>
        updateCompanions(dataLayer, isManual ? 'button' : 'background'),
  );
  AppRegistry.registerHeadlessTask(TIMER_TASK_NAME, () => runTimerTask);
  appStateMonitor.addListener(isActive => {
    if (!isActive) {
      keepTimersRunning();
    }
  });
  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
    timeout ? BackgroundFetch.finish(taskId) : runFetchTask(dataLayer, taskId),
  );
  // Scheduling cancels a running job, such as the one that started this process.
  runOnceWhenActive(appStateMonitor, () => scheduleFetchTask(dataLayer));
}
