export { TripDetailScreen } from './screens/TripDetailScreen';
export { VehicleMapScreen } from './screens/VehicleMapScreen';
