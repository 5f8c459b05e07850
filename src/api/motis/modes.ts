import { MODES, type Mode } from '../../domain/types';

/** The mode of a train that is added in real time without a route. */
const ADDED_TRAIN_MODE = 'OTHER';

// Requests never use RAIL: it omits added trains and includes the metro.
const MOTIS_MODES: Record<Mode, string[]> = {
  bus: ['BUS', 'COACH', 'ODM'],
  tram: ['TRAM'],
  metro: ['SUBWAY'],
  ferry: ['FERRY'],
  train: [
    'HIGHSPEED_RAIL',
    'LONG_DISTANCE',
    'NIGHT_RAIL',
    'REGIONAL_RAIL',
    'SUBURBAN',
    ADDED_TRAIN_MODE,
  ],
};

export function getMotisModes(mode: Mode): string[] {
  return MOTIS_MODES[mode];
}

/** Returns null for a mode that the app does not show. */
export function parseMode(motisMode: string): Mode | null {
  // METRO is the deprecated name of SUBURBAN.
  if (motisMode === 'METRO' || motisMode.endsWith('RAIL')) {
    return 'train';
  }
  return MODES.find(mode => MOTIS_MODES[mode].includes(motisMode)) ?? null;
}

/** Returns the distinct modes of a stop, where OTHER does not imply a train. */
export function parseStopModes(motisModes: string[]): Mode[] {
  const modes = motisModes
    .filter(motisMode => motisMode !== ADDED_TRAIN_MODE)
    .map(parseMode);
  return MODES.filter(mode => modes.includes(mode));
}
