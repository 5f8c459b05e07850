import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { AppContent } from './AppContent';
import { startCompanionSync } from './companion';
import type { DataLayer } from './data/DataLayer';
import { DataLayerContext } from './data/hooks/DataLayerContext';
import { i18n } from './i18n/i18n';
import { ServicesContext, type Services } from './services';
import { createPlanFormStore, StoresContext, type Stores } from './store';

export interface AppProps {
  services: Services;
  dataLayer: DataLayer;
}

export function App({ services, dataLayer }: AppProps): ReactElement {
  const [stores] = useState<Stores>(() => ({
    userDataStore: dataLayer.userDataStore,
    planFormStore: createPlanFormStore(services.clock),
  }));

  useEffect(() => startCompanionSync(dataLayer), [dataLayer]);

  return (
    <ServicesContext value={services}>
      <StoresContext value={stores}>
        <DataLayerContext value={dataLayer}>
          <QueryClientProvider client={dataLayer.queryClient}>
            <I18nextProvider i18n={i18n}>
              <SafeAreaProvider initialMetrics={initialWindowMetrics}>
                <AppContent />
              </SafeAreaProvider>
            </I18nextProvider>
          </QueryClientProvider>
        </DataLayerContext>
      </StoresContext>
    </ServicesContext>
  );
}
