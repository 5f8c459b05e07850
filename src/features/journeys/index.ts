export { ActiveJourneyCard } from './components/ActiveJourneyCard';
export { CardRow } from './components/CardRow';
export { ChipBar } from './components/ChipBar';
export {
  GuidanceCard,
  type GuidanceCardProps,
} from './components/GuidanceCard';
export { Instruction } from './components/Instruction';
export { JourneyCard, JourneyCardSkeleton } from './components/JourneyCard';
export {
  JourneyListHeading,
  type JourneyListHeadingProps,
} from './components/JourneyListHeading';
export { JourneyOutline } from './components/JourneyOutline';
export { JourneyTimes } from './components/JourneyTimes';
export { LegBar } from './components/LegBar';
export { UpdateTime } from './components/UpdateTime';
export { useRemoveJourneys } from './hooks/useRemoveJourneys';
export {
  listDelayTags,
  listJourneyTags,
  listLaterDelayTags,
} from './journeyTags';
