import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';
import { useServices } from './useServices';

const NO_MONITOR = { subscribe: () => () => {}, getEvictionRisk: () => undefined };

/** Gives `undefined` unless the browser may clear the app's storage. */
export function useEvictionRisk() {
  const { storageMonitor } = useServices();
  const { subscribe, getEvictionRisk } = storageMonitor ?? NO_MONITOR;
  useFocusEffect(useCallback(() => void storageMonitor?.refreshRisk(), [storageMonitor]));
  return useSyncExternalStore(subscribe, getEvictionRisk);
}
