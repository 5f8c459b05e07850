// The entry point of the script that scripts/build-widget-bundle.mjs writes.
import { RESPONSE_FUNCTION_NAME, SNAPSHOT_FUNCTION_NAME } from '../contract';
import { joinWidgetSnapshot, readWidgetResponse } from './widgetScript';

Object.assign(globalThis, {
  [RESPONSE_FUNCTION_NAME]: readWidgetResponse,
  [SNAPSHOT_FUNCTION_NAME]: joinWidgetSnapshot,
});
