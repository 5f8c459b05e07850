export { ActiveJourneyCard } from './components/ActiveJourneyCard';
export { CommuteCard } from './components/CommuteCard';
export {
  GuidanceCard,
  type GuidanceCardProps,
} from './components/GuidanceCard';
export { JourneyResults } from './components/JourneyResults';
export { JourneyTimes } from './components/JourneyTimes';
export { UpdateTime } from './components/UpdateTime';
export { useRemoveJourneys } from './hooks/useRemoveJourneys';
export { ResultsScreen } from './screens/ResultsScreen';
