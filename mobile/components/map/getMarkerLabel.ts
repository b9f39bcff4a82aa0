import type { Find } from '@leafmark/domain/finds';
import { getFindTitle } from '../find/labels';

/** `find` is undefined for a cluster. */
export function getMarkerLabel(find: Find | undefined, findCount = 1): string {
  if (!find) return `Group of ${findCount} finds`;
  return `Pin: ${[getFindTitle(find), find.label].filter(Boolean).join(', ')}`;
}
