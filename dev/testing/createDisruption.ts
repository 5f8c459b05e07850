import type { Disruption, DisruptionPhase } from '../../src/domain/types';
import { createIsoTime } from './factories';

/** Unless `start` is null, the entry has one phase, from `start` to `end` at `stationNames`. */
export function createDisruption({
  alternativeTransport = null,
  additionalTravelTime = null,
  advices = [],
  ...overrides
}: Partial<
  Disruption &
    Pick<
      DisruptionPhase,
      'alternativeTransport' | 'additionalTravelTime' | 'advices'
    >
> = {}): Disruption {
  const fields: Omit<Disruption, 'phases'> = {
    id: 'disruption-1',
    type: 'disruption',
    title: 'Minder treinen door een seinstoring',
    section: 'Utrecht Centraal – Gouda',
    start: createIsoTime('09:12'),
    end: null,
    endKind: 'estimate',
    text: 'Tussen Utrecht Centraal en Gouda rijden minder treinen.',
    isAnnouncement: false,
    isResolved: false,
    stationNames: ['Utrecht Centraal', 'Gouda'],
    busStops: [],
    ...overrides,
  };
  const { title, text, start, end, stationNames } = fields;
  const stations = stationNames.map(name => ({ name, coordinates: null }));
  const phase: Omit<DisruptionPhase, 'timespans'> = {
    title,
    location: null,
    text,
    sections: [{ stations, isOneWay: false, trainType: 'all' }],
    alternativeTransport,
    additionalTravelTime,
    advices,
  };
  return {
    phases: start ? [{ ...phase, timespans: [{ start, end }] }] : [],
    ...fields,
  };
}
