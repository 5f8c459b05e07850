export { PlanScreen } from './screens/PlanScreen';
export { LocationSearchScreen } from './screens/LocationSearchScreen';
