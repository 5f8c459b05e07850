import { useEffect, useEffectEvent } from 'react';
import type { TransitLeg } from '../../domain/types';
import { watchAlightingAlerts } from '../journeys/watchAlightingAlerts';
import { useDataLayer } from './DataLayerContext';

export function useAlightingAlerts(onAlert: (leg: TransitLeg) => void): void {
  const dataLayer = useDataLayer();
  const handleAlert = useEffectEvent(onAlert);
  useEffect(
    () => watchAlightingAlerts(dataLayer, leg => handleAlert(leg)),
    [dataLayer],
  );
}
