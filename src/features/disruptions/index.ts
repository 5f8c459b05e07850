export {
  DisruptionCallouts,
  JourneyDisruptions,
} from './components/DisruptionCallouts';
export { createDisruptionTag } from './disruptionAppearance';
export {
  useJourneyDisruptions,
  useStationDisruptions,
} from './hooks/useDisruptionMatches';
export { DisruptionsScreen } from './screens/DisruptionsScreen';
