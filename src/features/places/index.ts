export { LocationErrorSheet } from './components/LocationErrorSheet';
export { AddPlaceRow, PlaceRow } from './components/PlaceRow';
export { useEditPlace } from './hooks/useEditPlace';
export {
  applyPlaceAddress,
  applyPlaceName,
  createPlaceEnd,
  isPlaceEnd,
} from './placeEnds';
export { OwnPlaceScreen } from './screens/OwnPlaceScreen';
export { PlacesScreen } from './screens/PlacesScreen';
