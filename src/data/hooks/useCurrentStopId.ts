import type { StopReference } from '../../domain/types';
import { useDataLayer } from './DataLayerContext';

/** Returns the id with which the provider has answered for `stop`, otherwise `stop.id`. */
export function useCurrentStopId(stop: StopReference): string {
  return useDataLayer().stopIdRepair.applyCurrentId(stop).id;
}
