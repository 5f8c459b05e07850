export { nativeSharedStore } from './nativeSharedStore';
export { nativeWatchChannel } from './nativeWatchChannel';
export { registerBackgroundTasks } from './registerBackgroundTasks';
