import { CACHE_PLATES_MESSAGE } from '../serviceWorker/protocol';

/** Lets the first screen and the core use the network first. */
const REGISTRATION_DELAY_MS = 1500;

/** Both steps are idempotent, so a repeated call resumes an interrupted install. */
async function installServiceWorker(): Promise<void> {
  await navigator.serviceWorker.register('/service-worker.js');
  (await navigator.serviceWorker.ready).active?.postMessage(CACHE_PLATES_MESSAGE);
}

export function enableOfflineUse(): void {
  // Browsers offer service workers only on HTTPS and localhost.
  if (!('serviceWorker' in navigator)) return;
  for (const eventType of ['load', 'online']) {
    window.addEventListener(eventType, () => {
      setTimeout(() => void installServiceWorker().catch(console.error), REGISTRATION_DELAY_MS);
    });
  }
}
