export { JourneyDisruptions } from './components/JourneyDisruptions';
export { useJourneyDisruptions } from './hooks/useJourneyDisruptions';
export { DisruptionsScreen } from './screens/DisruptionsScreen';
