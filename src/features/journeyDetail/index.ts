export { useAlightingVibration } from './hooks/useAlightingVibration';
export { AlternativesScreen } from './screens/AlternativesScreen';
export { JourneyDetailScreen } from './screens/JourneyDetailScreen';
