/** A phone build already contains its code and plates. */
export function enableOfflineUse(): void {}
