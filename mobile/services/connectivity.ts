import NetInfo from '@react-native-community/netinfo';
import { onForeground } from './foreground';
import type { Connectivity } from './storeServices';

export function createConnectivity(): Connectivity {
  // The default probe polls a Google host. Our own requests show whether the server is reachable.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  // iOS reports no network change that happens while the app is in the background.
  onForeground(() => void NetInfo.refresh());
  let isOnline = true;

  return {
    isOnline: () => isOnline,
    onChange: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => {
        isOnline = isConnected !== false;
        listener(isOnline);
      }),
    onForeground,
  };
}
