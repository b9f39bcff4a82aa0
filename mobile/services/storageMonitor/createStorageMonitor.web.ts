import { isStoragePersistent, requestPersistentStorage } from '../browserPersistence';
import { createObservable } from '../createObservable';
import type { EvictionRisk, StorageMonitor } from './types';

interface InstallPromptEvent extends Event {
  prompt(): Promise<unknown>;
}

function getSafariInstallMethod(): EvictionRisk['installMethod'] {
  // Only WebKit has `standalone`, which is true in an installed app.
  if (!('standalone' in navigator) || navigator.standalone) return undefined;
  return navigator.maxTouchPoints > 0 ? 'homeScreen' : 'dock';
}

/** Call it at start-up: the browser fires `beforeinstallprompt` soon after the page loads. */
export function createStorageMonitor(): StorageMonitor {
  const risk = createObservable<EvictionRisk | undefined>(undefined);
  let installPrompt: InstallPromptEvent | undefined;
  let isInstalled = matchMedia('(display-mode: standalone)').matches;

  async function refreshRisk(): Promise<void> {
    // Browsers grant an installed app's request without a dialog.
    const isPersistent = await (isInstalled ? requestPersistentStorage() : isStoragePersistent());
    const installMethod = installPrompt ? 'prompt' : getSafariInstallMethod();
    risk.setValue(isPersistent ? undefined : { installMethod });
  }

  addEventListener('beforeinstallprompt', (event) => {
    // Suppresses the browser's own banner, which would cover the tabs on a first visit.
    event.preventDefault();
    installPrompt = event as InstallPromptEvent;
    void refreshRisk();
  });
  addEventListener('appinstalled', () => {
    isInstalled = true;
    installPrompt = undefined;
    void refreshRisk();
  });

  return {
    getEvictionRisk: risk.getValue,
    refreshRisk,
    subscribe: risk.subscribe,
    async promptInstallation() {
      // An event can prompt only once.
      const event = installPrompt;
      installPrompt = undefined;
      await Promise.all([event?.prompt(), refreshRisk()]);
    },
  };
}
