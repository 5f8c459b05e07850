export { ActiveJourneyCard } from './components/ActiveJourneyCard';
export { CardRow } from './components/CardRow';
export {
  GuidanceCard,
  type GuidanceCardProps,
} from './components/GuidanceCard';
export { JourneyCard, JourneyCardSkeleton } from './components/JourneyCard';
export { JourneyOutline } from './components/JourneyOutline';
export { JourneyTimes } from './components/JourneyTimes';
export { UpdateTime } from './components/UpdateTime';
export { useRemoveJourneys } from './hooks/useRemoveJourneys';
export { listJourneyTags } from './journeyTags';
