import type { Notice } from '../../../../src/domain/types';
import type { Deviation } from './types';

/** The inner key is the minute past the hour at the line's timing point. */
export const DEVIATIONS_BY_ROUTE_ID: Record<
  string,
  Record<number, Deviation>
> = {
  'tram-2-outbound': { 0: { delayMinutes: 4 } },
  'tram-2-inbound': { 5: { delayMinutes: 0 } },
  'tram-5-outbound': { 7: { delayMinutes: -1 } },
  'tram-7-outbound': { 58: { delayMinutes: 0 } },
  'tram-12-outbound': { 59: { delayMinutes: 0 } },
  'tram-12-inbound': { 25: { delayMinutes: 3 } },
  'tram-19-outbound': { 3: { delayMinutes: 0, isCancelled: true } },
  'tram-1-inbound': { 38: { delayMinutes: 0, isCancelled: true } },
  'bus-397-outbound': {
    1: { delayMinutes: 0, platformsByStopId: { leidseplein: 'F' } },
    31: { delayMinutes: 6 },
  },
  'ic-amsterdam-nijmegen-outbound': {
    25: { delayMinutes: 2, platformsByStopId: { 'amsterdam-centraal': '5b' } },
  },
  'ic-utrecht-den-haag-outbound': { 1: { delayMinutes: 2 } },
  'ic-utrecht-rotterdam-outbound': { 48: { delayMinutes: 12 } },
  'spr-utrecht-gouda-outbound': { 23: { delayMinutes: 0, isCancelled: true } },
  'spr-utrecht-tiel-outbound': { 7: { delayMinutes: 0 } },
};

/** The delays from which every other trip takes one. */
export const DEFAULT_DELAY_MINUTES = [0, 0, 1, 0, 0, 2, 0];

export const NOTICES_BY_STOP_ID: Record<string, Notice[]> = {
  vijzelgracht: [
    {
      title: 'Lift buiten gebruik',
      text: 'De lift naar het metroperron werkt niet. Heb je een lift nodig? Reis dan via Rokin of De Pijp.',
    },
  ],
};
