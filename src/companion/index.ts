export { startCompanionSync } from './startCompanionSync';
export {
  handleWatchRequest,
  type WatchServices,
} from './watch/handleWatchRequest';
export {
  refreshInstalledWidgets,
  refreshWidgets,
} from './widgets/refreshWidgets';
export { SNAPSHOT_KEY } from './widgets/widgetStore';
