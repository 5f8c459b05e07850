import type { LucideIcon } from 'lucide-react-native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import Route from 'lucide-react-native/icons/route';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ComponentType } from 'react';
import { DeparturesScreen } from '../features/departures';
import { DisruptionsScreen } from '../features/disruptions';
import { NearbyScreen } from '../features/nearby';
import { PlanScreen } from '../features/planner';
import { SavedScreen } from '../features/saved';

export type TabRootName =
  'Plan' | 'Departures' | 'Nearby' | 'Saved' | 'Disruptions';

export interface TabDefinition {
  /** The first screen of the tab's stack. The tab's route is `${rootName}Tab`. */
  rootName: TabRootName;
  rootComponent: ComponentType;
  icon: LucideIcon;
}

export const TABS: TabDefinition[] = [
  { rootName: 'Plan', rootComponent: PlanScreen, icon: Route },
  { rootName: 'Departures', rootComponent: DeparturesScreen, icon: Clock },
  { rootName: 'Nearby', rootComponent: NearbyScreen, icon: MapPin },
  { rootName: 'Saved', rootComponent: SavedScreen, icon: Bookmark },
  {
    rootName: 'Disruptions',
    rootComponent: DisruptionsScreen,
    icon: TriangleAlert,
  },
];
