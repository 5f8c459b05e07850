export { ResultsScreen } from './screens/ResultsScreen';
