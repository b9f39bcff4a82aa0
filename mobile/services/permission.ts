import { PermissionStatus, type PermissionResponse } from 'expo';

export type PermissionState = 'granted' | 'denied' | 'undetermined';

export interface Permission {
  getState(): Promise<PermissionState>;
  /** Prompts the user if the system still allows it. */
  request(): Promise<PermissionState>;
}

const STATES: Record<PermissionStatus, PermissionState> = {
  [PermissionStatus.GRANTED]: 'granted',
  [PermissionStatus.DENIED]: 'denied',
  [PermissionStatus.UNDETERMINED]: 'undetermined',
};

type PermissionCall = () => Promise<PermissionResponse>;

export function createPermission(
  getPermission: PermissionCall,
  requestPermission: PermissionCall,
): Permission {
  const readState = ({ status }: PermissionResponse) => STATES[status];
  // Both calls reject in a browser that lacks the Permissions API.
  return {
    getState: () => getPermission().then(readState, () => 'undetermined'),
    request: () => requestPermission().then(readState, () => 'denied'),
  };
}
