export { PlacesScreen } from './screens/PlacesScreen';
