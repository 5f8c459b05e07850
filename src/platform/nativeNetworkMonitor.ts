import NetInfo from '@react-native-community/netinfo';
import type { NetworkMonitor } from '../services';

// By default NetInfo polls a Google host. Without that probe isInternetReachable
// is always false on iOS, so only isConnected is meaningful.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const nativeNetworkMonitor: NetworkMonitor = {
  // isConnected is null while the state is unknown, and a request may succeed.
  addListener: listener =>
    NetInfo.addEventListener(state => listener(state.isConnected ?? true)),
};
