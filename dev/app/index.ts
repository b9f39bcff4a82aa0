import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { loadCore } from '../../mobile/core/loadCore';
import { createApp } from '../../mobile/createApp';
import { captureServices } from '../../mobile/services/captureServices';

// The API runs on the machine that served the bundle, so a phone on the same network needs no set-up.
const bundlerHost =
  Platform.OS === 'web' ? window.location.host : (Constants.expoConfig?.hostUri ?? 'localhost');
const { hostname } = new URL(`http://${bundlerHost}`);

registerRootComponent(createApp(captureServices, () => loadCore({ apiUrl: `http://${hostname}:4000` })));
