export { DirectionRowSkeleton } from './components/DirectionRow';
export { NoFavouritesCard } from './components/NoFavouritesCard';
export { DirectionRows, StopSummary } from './components/StopSummary';
export { useDirectionSummary } from './hooks/useDirectionSummary';
export { DeparturesScreen } from './screens/DeparturesScreen';
export { StopBoardScreen } from './screens/StopBoardScreen';
