import type { NavigationState, PartialState } from '@react-navigation/native';
import { parseLink, type LinkLocation, type LinkTab } from '../domain/links';
import { createJourneySearch } from '../domain/planning/planForm';
import type { Location } from '../domain/types';
import { i18n } from '../i18n/i18n';
import type { StackParamList } from '../types/navigation';
import type { TabRootName } from './tabs';

type LinkState = PartialState<NavigationState>;

type StackRoute = {
  [Name in keyof StackParamList]: { name: Name; params: StackParamList[Name] };
}[keyof StackParamList];

const TAB_ROOT_NAMES: Record<LinkTab, TabRootName> = {
  departures: 'Departures',
  nearby: 'Nearby',
  saved: 'Saved',
  disruptions: 'Disruptions',
};

function createTabState(
  rootName: TabRootName,
  ...routes: StackRoute[]
): LinkState {
  const tabRoute = {
    name: `${rootName}Tab`,
    state: { routes: [{ name: rootName }, ...routes] },
  };
  return { routes: [{ name: 'Tabs', state: { routes: [tabRoute] } }] };
}

function createLocation(
  { label, lat, lon }: LinkLocation,
  defaultLabel: string,
): Location {
  return {
    label: label ?? defaultLabel,
    type: 'address',
    lat,
    lon,
    stopId: null,
  };
}

/**
 * Returns the complete navigation state for a link, so that opening a link
 * twice gives the same stack as opening it once. An invalid link gives the first tab.
 */
export function createLinkState(url: string): LinkState {
  const target = parseLink(url);
  switch (target?.kind) {
    case 'tab':
      return createTabState(TAB_ROOT_NAMES[target.tab]);
    case 'stop':
      return createTabState('Departures', {
        name: 'StopBoard',
        params: { stop: target.stop },
      });
    case 'savedJourney':
      return {
        routes: [
          ...createTabState('Saved').routes,
          {
            name: 'JourneyDetail',
            params: { journey: { id: target.journeyId } },
          },
        ],
      };
    case 'results':
      return createTabState('Plan', {
        name: 'Results',
        params: createJourneySearch(
          createLocation(target.from, i18n.t('common.unnamedOrigin')),
          createLocation(target.to, i18n.t('common.unnamedDestination')),
        ),
      });
    default:
      return createTabState('Plan');
  }
}
