import type { MapPin } from './types';

/** `pin` is undefined for a cluster. */
export function getMarkerLabel(pin: MapPin | undefined, pinCount = 1): string {
  if (!pin) return `Group of ${pinCount} finds`;
  return `Pin: ${[pin.title, pin.label].filter(Boolean).join(', ')}`;
}
