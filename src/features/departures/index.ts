export {
  DepartureSummaryRows,
  DepartureSummarySkeleton,
} from './components/DepartureSummaryRows';
export { NoFavouritesCard } from './components/NoFavouritesCard';
export { useDepartureSummary } from './hooks/useDepartureSummary';
export { useStopList } from './hooks/useStopList';
export { DeparturesScreen } from './screens/DeparturesScreen';
export { StopBoardScreen } from './screens/StopBoardScreen';
