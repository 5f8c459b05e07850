// Import this before the module under test, which looks the modules up on load.
import { NativeModules } from 'react-native';

export const sharedStoreModule = {
  readItem: jest.fn(),
  writeItem: jest.fn(),
  reloadWidgets: jest.fn(),
};

export const taskRunnerModule = { startTask: jest.fn() };

export const wearChannelModule = { sendState: jest.fn(), sendReply: jest.fn() };

export const watchConnectivityModule = {
  updateApplicationContext: jest.fn(),
  replyToMessageWithId: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};

export const watchSessionModule = {
  beginBackgroundWork: jest.fn(),
  endBackgroundWork: jest.fn(),
  activateSession: jest.fn(),
};

NativeModules.NativeWatchSession = watchSessionModule;
NativeModules.NativeSharedStore = sharedStoreModule;
NativeModules.NativeTaskRunner = taskRunnerModule;
NativeModules.NativeWearChannel = wearChannelModule;
NativeModules.WatchConnectivity = watchConnectivityModule;
