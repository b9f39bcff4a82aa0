import { registerRootComponent } from 'expo';
import { createApp } from './createApp';
import { createServices } from './services';
import { enableOfflineUse } from './services/enableOfflineUse';

registerRootComponent(createApp(createServices({ apiUrl: process.env.EXPO_PUBLIC_API_URL ?? '' })));
enableOfflineUse();
