export { SettingsScreen } from './screens/SettingsScreen';
export { AttributionScreen } from './screens/AttributionScreen';
