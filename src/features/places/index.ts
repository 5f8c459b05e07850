export { LocationErrorSheet } from './components/LocationErrorSheet';
export { useDeviceLocator } from './hooks/useDeviceLocator';
export {
  applyPlaceAddress,
  applyPlaceName,
  createPlaceEnd,
  isPlaceEnd,
} from './placeEnds';
export { PlacesScreen } from './screens/PlacesScreen';
