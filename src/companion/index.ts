export * from './contract';
export { startCompanionSync } from './startCompanionSync';
export { updateCompanions } from './updateCompanions';
export { handleWatchRequest } from './watch/handleWatchRequest';
