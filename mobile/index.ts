import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { loadCore } from './core/loadCore';
import { createApp } from './createApp';
import { captureServices } from './services/captureServices';
import { enableOfflineUse } from './services/enableOfflineUse';

const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
// Otherwise the build would start, and report every request as a lost connection.
if (apiUrl === '' && Platform.OS !== 'web')
  throw new Error('EXPO_PUBLIC_API_URL must be set when a phone build is bundled');

registerRootComponent(createApp(captureServices, () => loadCore({ apiUrl })));
enableOfflineUse();
