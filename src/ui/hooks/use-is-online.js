import { useSyncExternalStore } from 'react';
import { useServices } from '../services-context.js';

export function useIsOnline() {
  const { networkMonitor } = useServices();
  return useSyncExternalStore(
    networkMonitor.subscribe,
    networkMonitor.isOnline,
  );
}
