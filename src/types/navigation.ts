import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type {
  Journey,
  JourneyReference,
  JourneySearch,
  OwnPlace,
  PlaceSlot,
  SelectedTripStop,
  Stop,
  StopReference,
} from '../domain/types';

export type JourneyEndField = 'from' | 'to';

export interface TripParams {
  tripId: string;
  selectedStop: SelectedTripStop;
}

/** The screens of the root stack and of the stack inside each tab. */
export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Plan: undefined;
  Departures: undefined;
  Nearby: undefined;
  Saved: undefined;
  Disruptions: undefined;
  LocationSearch: { field: JourneyEndField | 'via' };
  Contacts: { field: JourneyEndField };
  /** With `field`, the place set for `slot` also fills that field of the plan form. */
  Places: { slot: PlaceSlot; field?: JourneyEndField };
  /** Without `slot`, adds a place. */
  OwnPlace: { slot?: OwnPlace['slot']; field?: JourneyEndField };
  MapPicker: { field: JourneyEndField };
  Results: JourneySearch;
  JourneyDetail: { journey: JourneyReference };
  /** `isFromHere` plans from the current step instead of from what blocks the journey. */
  Alternatives: { journey: Journey; isFromHere?: boolean };
  /** A link supplies only a StopReference. */
  StopBoard: { stop: Stop | StopReference };
  TripDetail: TripParams;
  VehicleMap: TripParams;
  Settings: undefined;
  Attribution: undefined;
};

type TabParams<RootName extends string> =
  NavigatorScreenParams<Record<RootName, undefined>> | undefined;

export type TabParamList = {
  PlanTab: TabParams<'Plan'>;
  DeparturesTab: TabParams<'Departures'>;
  NearbyTab: TabParams<'Nearby'>;
  SavedTab: TabParams<'Saved'>;
  DisruptionsTab: TabParams<'Disruptions'>;
};

export type ScreenProps<Name extends keyof StackParamList> =
  NativeStackScreenProps<StackParamList, Name>;
