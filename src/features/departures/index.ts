export { DirectionRowSkeleton } from './components/DirectionRow';
export { DirectionRows } from './components/DirectionRows';
export { NoFavouritesCard } from './components/NoFavouritesCard';
export { StopSummary } from './components/StopSummary';
export { useDirectionSummary } from './hooks/useDirectionSummary';
export { DeparturesScreen } from './screens/DeparturesScreen';
export { StopBoardScreen } from './screens/StopBoardScreen';
