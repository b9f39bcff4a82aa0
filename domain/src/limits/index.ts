export const MAX_LABEL_LENGTH = 60;
export const MAX_NOTES_LENGTH = 500;
/** Applies to a site, a recorder and a tree outside the guide. */
export const MAX_NAME_LENGTH = 100;

export const MAX_GIRTH_CM = 2000;
export const MAX_HEIGHT_M = 120;

export const MAX_PHOTO_EDGE_PX = 1024;
export const MAX_PHOTO_BYTES = 400 * 1024;

/** How long a deletion can be undone. */
export const UNDO_WINDOW_MS = 5000;

/** Text limits count code points, as PostgreSQL's `char_length` does, not UTF-16 units. */
export function countCodePoints(text: string): number {
  return Array.from(text).length;
}
