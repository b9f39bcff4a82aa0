import { isStoragePersistent, requestPersistentStorage } from '../browserPersistence';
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
  const listeners = new Set<() => void>();
  let installPrompt: InstallPromptEvent | undefined;
  let isInstalled = matchMedia('(display-mode: standalone)').matches;
  let risk: EvictionRisk | undefined;

  async function refreshRisk(): Promise<void> {
    // Browsers grant an installed app's request without a dialog.
    const isPersistent = await (isInstalled ? requestPersistentStorage() : isStoragePersistent());
    risk = isPersistent ? undefined : { installMethod: installPrompt ? 'prompt' : getSafariInstallMethod() };
    listeners.forEach((listener) => listener());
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
    getEvictionRisk: () => risk,
    refreshRisk,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async promptInstallation() {
      // An event can prompt only once.
      const event = installPrompt;
      installPrompt = undefined;
      await Promise.all([event?.prompt(), refreshRisk()]);
    },
  };
}
