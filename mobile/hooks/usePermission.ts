import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';
import type { Permission, PermissionState } from '../services/permission';

/** Tracks a permission, which the user can also change in the system settings. `state` starts undefined. */
export function usePermission(permission: Permission) {
  const [state, setState] = useState<PermissionState>();

  useFocusEffect(
    useCallback(() => {
      const refreshState = () => void permission.getState().then(setState);
      refreshState();
      const subscription = AppState.addEventListener('change', (appState) => {
        if (appState === 'active') refreshState();
      });
      return () => subscription.remove();
    }, [permission]),
  );

  async function request(): Promise<PermissionState> {
    const nextState = await permission.request();
    setState(nextState);
    return nextState;
  }

  return { state, request };
}
