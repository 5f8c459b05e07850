// The entry point of the script that scripts/build-widget-bundle.mjs writes.
import { runWidgetScript } from './runWidgetScript';

Object.assign(globalThis, { buildWidgetSnapshot: runWidgetScript });
