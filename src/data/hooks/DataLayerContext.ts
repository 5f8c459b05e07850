import { createContext, useContext, useEffect, useState } from 'react';
import type { DataLayer } from '../DataLayer';

export const DataLayerContext = createContext<DataLayer | null>(null);

export function useDataLayer(): DataLayer {
  const dataLayer = useContext(DataLayerContext);
  if (dataLayer === null) {
    throw new Error('useDataLayer requires a DataLayerContext ancestor');
  }
  return dataLayer;
}

export function useIsHydrated(): boolean {
  const { hydration } = useDataLayer();
  const [isHydrated, setIsHydrated] = useState(false);
  useEffect(() => {
    void hydration.then(() => setIsHydrated(true));
  }, [hydration]);
  return isHydrated;
}
