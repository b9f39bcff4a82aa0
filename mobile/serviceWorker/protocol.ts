/** A page posts this to start or resume the download of the small plates. */
export const CACHE_PLATES_MESSAGE = 'cachePlates';
