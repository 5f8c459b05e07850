import { parseDisruptionsResponse } from '../../src/api/disruptions/parseDisruptionsResponse';
import { createTabLink } from '../../src/domain/links';
import type { Disruption } from '../../src/domain/types';
import { ProviderError } from '../../src/services/ProviderError';
import type { FakeServices } from '../fakes/createFakeServices';
import { SAMPLE_STOPS } from '../fakes/travel/sampleData';
import { createDisruption } from '../testing/createDisruption';
import {
  createTrainLeg,
  createWireEntry,
  createWireTransport,
  createWireWorks,
} from '../testing/disruptionFactories';
import { createTestJourney } from '../testing/factories';
import { DISCONNECT_STEP } from './commonSteps';
import { COMMUTER } from './commuter';
import type { Scenario } from './Scenario';

const link = createTabLink('disruptions');

/** Returns a `configure` callback that passes the active list through `transformList`. */
export function overrideActiveDisruptions(
  transformList: (disruptions: Disruption[]) => Disruption[],
): (services: FakeServices) => void {
  return ({ travelProvider }) => {
    const { getDisruptions } = travelProvider;
    travelProvider.getDisruptions = async scope => {
      const list = await getDisruptions(scope);
      return scope === 'active'
        ? { ...list, disruptions: transformList(list.disruptions) }
        : list;
    };
  };
}

/** Returns a `configure` callback that answers both scopes with entries in the wire format. */
export function serveWireEntries(
  ...entries: object[]
): (services: FakeServices) => void {
  return ({ travelProvider, clock }) => {
    travelProvider.getDisruptions = async scope =>
      parseDisruptionsResponse(entries, clock.getCurrentTime(), scope);
  };
}

export function rejectPlannedWorks({ travelProvider }: FakeServices): void {
  const { getDisruptions } = travelProvider;
  travelProvider.getDisruptions = scope =>
    scope === 'planned'
      ? Promise.reject(
          new ProviderError('timeout', 'Scope "planned" timed out'),
        )
      : getDisruptions(scope);
}

/** Works between every two sample stations. */
function createManyWorks(): Disruption[] {
  const names = SAMPLE_STOPS.filter(stop => stop.modes.includes('train')).map(
    stop => stop.name,
  );
  return names.flatMap((firstName, index) =>
    names.slice(index + 1).map(secondName =>
      createDisruption({
        id: `${firstName}-${secondName}`,
        type: 'works',
        title: 'Bussen in plaats van treinen',
        section: `${firstName} – ${secondName}`,
        stationNames: [firstName, secondName],
        end: '2027-01-10T22:59:00Z',
      }),
    ),
  );
}

export const addManyWorks = overrideActiveDisruptions(disruptions => [
  ...disruptions,
  ...createManyWorks(),
]);

const ANNOUNCEMENT = createDisruption({
  id: 'announcement',
  title: 'Morgen rijden er minder treinen door verwacht winterweer',
  section: '',
  start: null,
  text: 'Plan je reis kort voor vertrek opnieuw.',
  stationNames: [],
  isAnnouncement: true,
});

export const PHASED_WORKS = createWireWorks({
  stationNames: ['Zwolle', 'Meppel', 'Assen', 'Groningen'],
  periods: [
    [
      '2027-01-12T04:00:00+0100',
      '2027-01-16T02:00:00+0100',
      'Door werkzaamheden: tussen Zwolle en Meppel rijden er bussen.',
    ],
    [
      '2027-01-16T04:00:00+0100',
      '2027-01-24T02:00:00+0100',
      'Door werkzaamheden: tussen Assen en Groningen rijden er bussen.',
    ],
  ],
  alternativeTransportTimespans: createWireTransport('er rijden stopbussen', {
    Assen: 'vanaf het busstation',
  }),
});

export const JOURNEY_DURING_WORKS = createTestJourney([
  createTrainLeg(['Leiden Centraal', 'Haarlem'], {
    depPlanned: '2027-01-09T09:12:00.000Z',
    arrPlanned: '2027-01-09T09:32:00.000Z',
  }),
]);

export const disruptionsScenarios: Scenario[] = [
  {
    name: 'disruptions',
    description: 'Two disruptions, then current and planned works',
    link,
    expectedText: 'Zwolle – Meppel',
  },
  {
    name: 'disruptionsPersonal',
    description: 'Entries on a saved journey and at a favourite come first',
    link,
    userData: { ...COMMUTER.userData, savedJourneys: [JOURNEY_DURING_WORKS] },
    expectedText: 'Op je reis van morgen 10:12',
  },
  {
    name: 'disruptionPhases',
    description: 'The detail of works in two phases',
    link,
    configure: serveWireEntries(PHASED_WORKS),
    steps: [{ press: /Zwolle – Groningen/ }],
    expectedText: 'Za 16 jan 04:00 tot zo 24 jan 02:00',
  },
  {
    name: 'disruptionsResolved',
    description: 'The only disruption is over',
    link,
    configure: serveWireEntries(
      createWireEntry({
        phase: { id: '4' },
        situation:
          'Tussen Utrecht Centraal en Gouda zijn de beperkingen voorbij.',
        periods: [['2027-01-08T09:12:00+0100', '2027-01-08T10:15:00+0100']],
      }),
    ),
    expectedText: 'Geen treinstoringen',
  },
  {
    name: 'disruptionsIncomplete',
    description: 'A row of the active list is invalid',
    link,
    configure: serveWireEntries(createWireEntry({ id: null }), PHASED_WORKS),
    expectedText: /Er kan een storing ontbreken/,
  },
  {
    name: 'disruptionsEmptyOffline',
    description: 'An empty list that can no longer be refreshed',
    link,
    configure: serveWireEntries(),
    steps: [{ waitFor: 'Geen treinstoringen' }, DISCONNECT_STEP],
    expectedText: /waren er geen storingen gemeld/,
  },
  {
    name: 'disruptionDetail',
    description: 'The detail sheet',
    link,
    steps: [{ press: /^Storing, Zwolle/ }],
    expectedText: 'Traject',
  },
  {
    name: 'disruptionsAnnouncement',
    description: 'No disruption, but an announcement and works',
    link,
    configure: overrideActiveDisruptions(disruptions => [
      ANNOUNCEMENT,
      ...disruptions.filter(({ type }) => type === 'works'),
    ]),
    expectedText: 'Mededeling',
  },
  {
    name: 'disruptionsSearch',
    description: 'A long list, searched by station',
    link,
    configure: addManyWorks,
    steps: [{ type: 'gouda', into: 'Zoek een station' }],
    expectedText: 'Utrecht Centraal – Gouda',
  },
  {
    name: 'disruptionsNoMatch',
    description: 'A search without a match',
    link,
    configure: addManyWorks,
    steps: [{ type: 'texel', into: 'Zoek een station' }],
    expectedText: 'Niets gevonden',
  },
  {
    name: 'disruptionsEmpty',
    description: 'No disruptions or works',
    link,
    configure: ({ travelProvider }) => travelProvider.setResponseMode('empty'),
    expectedText: 'Vernieuwen',
  },
  {
    name: 'disruptionsLoading',
    description: 'Loading, with nothing cached',
    link,
    configure: ({ travelProvider }) =>
      travelProvider.setResponseMode('pending'),
    expectedText: 'Bezig met laden',
  },
  {
    name: 'disruptionsOffline',
    description: 'The cached list, offline',
    link,
    steps: [{ waitFor: 'Zwolle – Meppel' }, DISCONNECT_STEP],
    expectedText: /^Offline/,
  },
  {
    name: 'disruptionsPlannedError',
    description: 'Only the request for planned works fails',
    link,
    configure: rejectPlannedWorks,
    expectedText: /niet geladen/,
  },
  {
    name: 'disruptionsNotConfigured',
    description: 'A build without DISRUPTIONS_URL',
    link,
    configure: overrideActiveDisruptions(() => {
      throw new ProviderError('notConfigured', 'DISRUPTIONS_URL is not set');
    }),
    expectedText: 'Niet beschikbaar',
  },
];
