export interface EvictionRisk {
  /**
   * `prompt`: the browser's own dialog. `homeScreen` and `dock`: Safari's menus, whose installed app does not
   * share the browser's storage. Absent if the app is installed or cannot be.
   */
  installMethod?: 'prompt' | 'homeScreen' | 'dock';
}

export interface StorageMonitor {
  /** Gives `undefined` unless storage is known not to be persistent. The value is stable between notifications. */
  getEvictionRisk: () => EvictionRisk | undefined;
  /** No event reports that saving a photo has made storage persistent. */
  refreshRisk: () => Promise<void>;
  subscribe: (listener: () => void) => () => void;
  promptInstallation: () => Promise<void>;
}
