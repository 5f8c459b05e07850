import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useState, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { createQueryClient } from './data/queryClient';
import { createPersistOptions } from './data/queryPersistence';
import { AppContent } from './AppContent';
import { startCompanionSync } from './companion';
import { i18n } from './i18n/i18n';
import { ServicesContext, type Services } from './services';
import {
  createPlanFormStore,
  createUserDataStore,
  StoresContext,
  type Stores,
} from './store';

export function App({ services }: { services: Services }): ReactElement {
  const [queryClient] = useState(() => createQueryClient(services));
  const [persistOptions] = useState(() => createPersistOptions(services));
  const [stores] = useState<Stores>(() => ({
    userDataStore: createUserDataStore(services),
    planFormStore: createPlanFormStore(),
  }));

  useEffect(
    () => startCompanionSync(services, stores.userDataStore),
    [services, stores],
  );

  return (
    <ServicesContext value={services}>
      <StoresContext value={stores}>
        <PersistQueryClientProvider
          client={queryClient}
          persistOptions={persistOptions}
        >
          <I18nextProvider i18n={i18n}>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <AppContent />
            </SafeAreaProvider>
          </I18nextProvider>
        </PersistQueryClientProvider>
      </StoresContext>
    </ServicesContext>
  );
}
