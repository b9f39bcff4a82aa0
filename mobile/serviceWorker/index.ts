import { clientsClaim } from 'workbox-core';
import {
  cleanupOutdatedCaches,
  createHandlerBoundToURL,
  precacheAndRoute,
  type PrecacheEntry,
} from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';
import type { ModelFiles } from '../workers/recognizer/modelFiles';
import { registerEncyclopediaRoutes } from './encyclopedia';
import { registerModelCache } from './model';
import { isSmallPlate, registerPlateCaches } from './plates';

/** Defined by tools/web/buildWebApp.ts. */
declare const BUILD_MANIFEST: PrecacheEntry[];
declare const MODEL_FILES: ModelFiles;

const API_PATH = /^\/(auth|finds|health|identify|me|research|tiles)([/?]|$)/i;
const FILE_PATH = /^[^?]*\.\w+(\?|$)/;

// Precaching is serial and all-or-nothing, so it holds only the shell and the plates and the model follow.
precacheAndRoute(BUILD_MANIFEST.filter(({ url }) => !isSmallPlate(url)));
cleanupOutdatedCaches();
registerRoute(
  new NavigationRoute(createHandlerBoundToURL('/index.html'), { denylist: [API_PATH, FILE_PATH] }),
);
registerPlateCaches(BUILD_MANIFEST.map(({ url }) => url).filter(isSmallPlate));
registerModelCache(Object.values(MODEL_FILES));
registerEncyclopediaRoutes();

// There is no skipWaiting(): an update activates once every tab has closed, so an open tab keeps its chunks.
clientsClaim();
