// The entry point of debug builds: native services, with the fake provider when
// .env has no MOTIS_URL.
import { App } from '../src/App';
import { createNativeServices } from '../src/platform/createNativeServices';
import {
  createConfiguredProvider,
  isProviderConfigured,
} from '../src/platform/environment';
import { registerApp } from '../src/platform/registerApp';
import { createFakeTravelProvider } from './fakes/travel/createFakeTravelProvider';
import { SampleDataApp } from './SampleDataApp';

if (isProviderConfigured) {
  registerApp(App, createNativeServices(createConfiguredProvider));
} else {
  registerApp(SampleDataApp, createNativeServices(createFakeTravelProvider));
}
