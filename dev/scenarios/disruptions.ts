import { ProviderError } from '../../src/services/ProviderError';
import { createTabLink } from '../../src/domain/links';
import type { Disruption } from '../../src/domain/types';
import type { FakeServices } from '../fakes/createFakeServices';
import { SAMPLE_STOPS } from '../fakes/travel/sampleData';
import { createDisruption } from '../testing/factories';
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
      const disruptions = await getDisruptions(scope);
      return scope === 'active' ? transformList(disruptions) : disruptions;
    };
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

export const disruptionsScenarios: Scenario[] = [
  {
    name: 'disruptions',
    description: 'Two disruptions, then current and planned works',
    link,
    expectedText: 'Zwolle – Meppel',
  },
  {
    ...COMMUTER,
    name: 'disruptionsRelevant',
    description: 'A disruption at a favourite station',
    link,
    expectedText: 'Favoriet · Utrecht Centraal',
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
    steps: [{ type: 'gouda', into: 'Zoek op station' }],
    expectedText: 'Utrecht Centraal – Gouda',
  },
  {
    name: 'disruptionsNoMatch',
    description: 'A search without a match',
    link,
    configure: addManyWorks,
    steps: [{ type: 'texel', into: 'Zoek op station' }],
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
    steps: [
      { waitFor: 'Zwolle – Meppel' },
      { run: services => services.networkMonitor.setOnline(false) },
    ],
    expectedText: /^Offline/,
  },
  {
    name: 'disruptionsPlannedError',
    description: 'Only the request for planned works fails',
    link,
    configure: rejectPlannedWorks,
    expectedText: /niet opgehaald/,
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
