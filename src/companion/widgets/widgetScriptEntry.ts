// The entry point of the script that scripts/build-widget-bundle.mjs writes.
import { WIDGET_SCRIPT_FUNCTION_NAME } from '../contract';
import { runWidgetScript } from './runWidgetScript';

Object.assign(globalThis, { [WIDGET_SCRIPT_FUNCTION_NAME]: runWidgetScript });
