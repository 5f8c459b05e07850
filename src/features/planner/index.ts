export { PlanTimeSheet } from './components/PlanTimeSheet';
export { TravelOptionsSheet } from './components/TravelOptionsSheet';
export { formatPlanTime } from './formatPlanTime';
export { useAddRecentPlan } from './hooks/useAddRecentPlan';
export { usePlanShortcut } from './hooks/usePlanShortcut';
export { useStreetModes } from './hooks/useStreetModes';
export { LocationSearchScreen } from './screens/LocationSearchScreen';
export { PlanScreen } from './screens/PlanScreen';
