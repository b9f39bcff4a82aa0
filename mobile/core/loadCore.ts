import type { Core } from './createCore';

/** Rejects if the download fails, which can happen only on web. */
export async function loadCore(options: { apiUrl: string }): Promise<Core> {
  const { createCore, createServices } = await import('./index');
  return createCore(createServices(options));
}
