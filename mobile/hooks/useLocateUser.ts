import type { Position } from '@leafmark/domain/location';
import { useRef, useState } from 'react';
import { useServices } from './useServices';

const DENIED_MESSAGE =
  'Leafmark isn’t allowed to use your location. You can allow it in your device’s settings.';
const NO_FIX_MESSAGE = 'Check that location is turned on, then try again with a clear view of the sky.';

/** Gets the current position on request, and asks for permission if needed. `onError` receives user-facing text. */
export function useLocateUser(onPosition: (position: Position) => void, onError: (message: string) => void) {
  const { location } = useServices();
  const [isLocating, setIsLocating] = useState(false);
  const latestRequestId = useRef(0);

  async function locateUser(): Promise<void> {
    const requestId = ++latestRequestId.current;
    setIsLocating(true);
    const isGranted = (await location.permission.request()) === 'granted';
    const position = isGranted ? await location.getCurrentPosition() : undefined;
    if (requestId !== latestRequestId.current) return;
    setIsLocating(false);
    if (position) onPosition(position);
    else onError(isGranted ? NO_FIX_MESSAGE : DENIED_MESSAGE);
  }

  function cancelLocating(): void {
    latestRequestId.current += 1;
    setIsLocating(false);
  }

  return { isLocating, locateUser: () => void locateUser(), cancelLocating };
}
