export { SavedScreen } from './screens/SavedScreen';
export { useSaveJourney } from './hooks/useSaveJourney';
