import { name as appName } from '../../app.json';
import * as companion from '../../src/companion/contract';
import { convertToEpochSeconds } from '../../src/companion/snapshot/payloadTime';
import { PAYLOAD_VERSION } from '../../src/companion/types';
import { SECOND_MS } from '../../src/domain/time/time';
import { MODES } from '../../src/domain/types';
import {
  formatCountdown,
  getCountdownMinutes,
} from '../../src/i18n/formatTime';
import { darkColors, lightColors } from '../../src/theme/colors';
import { fontFamilies } from '../../src/theme/typography';
import { FIXTURE_TIME } from './fixtureData';

const COUNTDOWN_OFFSETS_SECONDS = [-60, -59, 0, 1, 60, 61, 3540, 3541];

function buildCountdownExample(offsetSeconds: number): object {
  const now = FIXTURE_TIME - offsetSeconds * SECOND_MS;
  return {
    countdownEpochSeconds: convertToEpochSeconds(FIXTURE_TIME),
    nowEpochSeconds: convertToEpochSeconds(now),
    text:
      getCountdownMinutes(FIXTURE_TIME, now) === null
        ? null
        : formatCountdown(FIXTURE_TIME, now),
  };
}

/**
 * The values that native code repeats. The Swift and Kotlin tests compare their constants
 * with them, and dev/native compares the literal values with the project files.
 */
export function buildContract(): object {
  const refreshTaskData: companion.WidgetRefreshTaskData = { isManual: true };
  const requestTaskData: companion.WatchRequestTaskData = {
    requestId: 'id',
    payload: '{}',
  };
  return {
    version: PAYLOAD_VERSION,
    appName,
    debugEntryModule: 'dev/index',
    modes: MODES,
    storeKeys: {
      snapshot: companion.SNAPSHOT_KEY,
      configuration: companion.CONFIGURATION_KEY,
      refreshTime: companion.REFRESH_TIME_KEY,
    },
    minRefreshIntervalSeconds: companion.MIN_REFRESH_INTERVAL_SECONDS,
    maxPositionAgeSeconds: companion.MAX_POSITION_AGE_SECONDS,
    countdownExamples: COUNTDOWN_OFFSETS_SECONDS.map(buildCountdownExample),
    fontFamilies,
    lightColors,
    darkColors,
    apple: {
      appGroupId: 'group.nl.zometeen.app',
      initialUrlPropName: 'initialUrl',
      mapsKeyFileName: 'GoogleMapsApiKey.txt',
      widgetScriptFileName: 'widget-snapshot.js',
      widgetScriptFunctionNames: [
        companion.RESPONSE_FUNCTION_NAME,
        companion.SNAPSHOT_FUNCTION_NAME,
      ],
      fontNames: [
        fontFamilies.medium,
        fontFamilies.semiBold,
        fontFamilies.bold,
      ],
      watchMessageKey: companion.WATCH_MESSAGE_KEY,
    },
    accessoryLayout: {
      bodySize: 11,
      captionSize: 9,
      symbolWidth: 9,
      spacing: 2,
      minBadgeWidth: 28,
    },
    android: {
      widgetRefreshTaskName: companion.WIDGET_REFRESH_TASK_NAME,
      widgetRefreshTaskData: refreshTaskData,
      watchRequestTaskName: companion.WATCH_REQUEST_TASK_NAME,
      watchRequestTaskData: requestTaskData,
      watchRequestPath: '/zometeen/request',
      watchStatePath: '/zometeen/state',
      phoneCapability: 'zometeen_phone',
    },
  };
}
