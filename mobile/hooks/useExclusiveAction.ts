import { useCallback, useRef, useState } from 'react';
import { showSaveError } from './showToast';

/** Runs one action at a time, so that a double tap acts once, and reports a failure to the user. */
export function useExclusiveAction(onError: (error: unknown) => void = showSaveError) {
  // The second tap can arrive before a state update has rendered.
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  const runAction = useCallback(
    (action: () => Promise<unknown>) => {
      if (isRunningRef.current) return;
      isRunningRef.current = true;
      setIsRunning(true);
      void action()
        .catch(onError)
        .finally(() => {
          isRunningRef.current = false;
          setIsRunning(false);
        });
    },
    [onError],
  );

  return { runAction, isRunning };
}
