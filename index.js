// The entry point of release builds. Debug builds start from dev/index.js.
import { App } from './src/App';
import { createNativeServices } from './src/platform/createNativeServices';
import { createConfiguredProvider } from './src/platform/environment';
import { registerApp } from './src/platform/registerApp';

registerApp(App, createNativeServices(createConfiguredProvider));
