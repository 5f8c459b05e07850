import { useEffect, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { CrashScreen } from './components/states';
import { showToast, ToastHost } from './components/ui';
import { useDataLayer } from './data/hooks/DataLayerContext';
import { useStationPrefetch } from './data/hooks/useStations';
import { useAlightingVibration } from './features/journeyDetail';
import { AppNavigation } from './navigation/AppNavigation';
import { useUserData } from './store';
import { createStylesHook, useTheme } from './theme';

function useStorageErrorToast(): void {
  const { t } = useTranslation();
  const storageError = useUserData(state => state.storageError);

  useEffect(() => {
    if (storageError !== null) {
      showToast({
        message: t(`states.storage.${storageError.operation}`),
        severity: 'danger',
      });
    }
  }, [storageError, t]);
}

export function AppContent(): ReactElement {
  const styles = useStyles();
  const { isDark } = useTheme();
  const { queryClient, responseCache, boardStore } = useDataLayer();
  useStorageErrorToast();
  useAlightingVibration();
  useStationPrefetch();

  function clearCache(): void {
    responseCache.removeAll();
    boardStore.clearBoards();
    queryClient.clear();
  }

  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {/* Cached data that caused a crash would cause it again after the reset. */}
      <ErrorBoundary FallbackComponent={CrashScreen} onReset={clearCache}>
        <AppNavigation />
      </ErrorBoundary>
      <ToastHost />
    </GestureHandlerRootView>
  );
}

const useStyles = createStylesHook(colors => ({
  root: { flex: 1, backgroundColor: colors.screenBackground },
}));
