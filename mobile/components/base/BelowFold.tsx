import { useDeferredValue, type ReactNode } from 'react';

/** Mounts `children` in a background render, so that the top of a screen appears sooner. */
export function BelowFold({ children }: { children: ReactNode }) {
  return useDeferredValue(true, false) ? children : null;
}
