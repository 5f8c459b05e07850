export { JourneyDetailScreen } from './screens/JourneyDetailScreen';
export { AlternativesScreen } from './screens/AlternativesScreen';
