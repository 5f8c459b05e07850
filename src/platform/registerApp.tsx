import { useMemo, type ComponentType, type ReactElement } from 'react';
import { AppRegistry } from 'react-native';
import { name as appName } from '../../app.json';
import { createDataLayer } from '../data/createDataLayer';
import type { DataLayer } from '../data/DataLayer';
import type { Services } from '../services';
import { registerBackgroundTasks } from './companion';
import { createNativeDeepLinkService } from './createNativeDeepLinkService';

interface RootProps {
  /** The link that started the app on iOS, from SceneDelegate.swift. */
  initialUrl?: string;
}

export function registerApp(
  App: ComponentType<{ services: Services; dataLayer: DataLayer }>,
  services: Services,
): void {
  const dataLayer = createDataLayer(services);

  function Root({ initialUrl }: RootProps): ReactElement {
    const rootServices = useMemo(
      () => ({
        ...services,
        deepLinkService: createNativeDeepLinkService(initialUrl),
      }),
      [initialUrl],
    );
    return <App services={rootServices} dataLayer={dataLayer} />;
  }

  AppRegistry.registerComponent(appName, () => Root);
  // A launch by a widget, the watch or a background fetch renders no component.
  registerBackgroundTasks(dataLayer);
}
