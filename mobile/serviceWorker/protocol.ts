/** The worker's file, at the root of the web build so that its scope is the whole origin. */
export const SERVICE_WORKER_FILE_NAME = 'service-worker.js';

/** A page posts this to start or resume the download of the small plates. */
export const CACHE_PLATES_MESSAGE = 'cachePlates';
