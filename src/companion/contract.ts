// The names and limits that Swift and Kotlin repeat. Their tests compare them
// with dev/companion/fixtures/contract.json.

export const SNAPSHOT_KEY = 'widgetSnapshot';
export const CONFIGURATION_KEY = 'widgetConfiguration';
export const REFRESH_TIME_KEY = 'widgetRefreshEpochSeconds';

export const RESPONSE_FUNCTION_NAME = 'readWidgetResponse';
export const SNAPSHOT_FUNCTION_NAME = 'joinWidgetSnapshot';
export const WATCH_MESSAGE_KEY = 'payload';

/** The minimum time between two automatic refreshes. */
export const MIN_REFRESH_INTERVAL_SECONDS = 300;
/** After this time, a position no longer says which stop is nearest. */
export const MAX_POSITION_AGE_SECONDS = 1800;

export const WIDGET_REFRESH_TASK_NAME = 'ZometeenWidgetRefresh';

export interface WidgetRefreshTaskData {
  /** True for the refresh button, false for the system's widget update. */
  isManual: boolean;
}

export const WATCH_REQUEST_TASK_NAME = 'ZometeenWatchRequest';

export interface WatchRequestTaskData {
  requestId: string;
  payload: string;
}
