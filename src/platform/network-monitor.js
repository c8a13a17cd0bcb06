import NetInfo from '@react-native-community/netinfo';
import { createStore } from 'zustand/vanilla';

export function createNetworkMonitor() {
  // The reachability test would ping a third party.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const store = createStore(() => true);
  NetInfo.addEventListener(({ isConnected }) =>
    store.setState(isConnected !== false),
  );
  return { isOnline: store.getState, subscribe: store.subscribe };
}
