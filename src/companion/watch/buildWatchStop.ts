import { createStopReference, getPrimaryMode } from '../../domain/places/stop';
import type { Stop } from '../../domain/types';
import type { WatchStop } from '../types';

export function buildWatchStop(stop: Stop, caption: string): WatchStop {
  return {
    stop: createStopReference(stop),
    mode: getPrimaryMode(stop.modes),
    caption: caption || null,
  };
}
