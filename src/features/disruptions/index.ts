export {
  DisruptionCards,
  JourneyDisruptions,
} from './components/DisruptionCards';
export { createDisruptionTag } from './disruptionAppearance';
export {
  useJourneyDisruptions,
  useStationDisruptions,
} from './hooks/useDisruptionMatches';
export { DisruptionsScreen } from './screens/DisruptionsScreen';
