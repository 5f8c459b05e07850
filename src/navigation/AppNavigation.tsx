import {
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { DialogSheetProvider } from '../components/ui';
import { useIsHydrated } from '../data/hooks/DataLayerContext';
import { useServices } from '../services';
import { createLinkState } from './linkState';
import { RootNavigator } from './RootNavigator';
import { useNavigationTheme } from './useNavigationTheme';

/** Mounts the screens once the stored data, the cache and the launch link are read. */
export function AppNavigation(): ReactElement | null {
  const { deepLinkService } = useServices();
  const theme = useNavigationTheme();
  const navigationRef = useNavigationContainerRef();
  const isHydrated = useIsHydrated();
  const [launchLink, setLaunchLink] = useState<{ url: string | null }>();

  useEffect(() => {
    void deepLinkService
      .getInitialUrl()
      .then(url => setLaunchLink(newerLink => newerLink ?? { url }));

    return deepLinkService.addListener(url => {
      if (navigationRef.isReady()) {
        navigationRef.resetRoot(createLinkState(url));
      } else {
        setLaunchLink({ url });
      }
    });
  }, [deepLinkService, navigationRef]);

  if (!isHydrated || launchLink === undefined) {
    return null;
  }

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      initialState={
        launchLink.url === null ? undefined : createLinkState(launchLink.url)
      }
    >
      <DialogSheetProvider>
        <RootNavigator />
      </DialogSheetProvider>
    </NavigationContainer>
  );
}
