import { useEffect } from 'react';
import { useServices } from '../../hooks/useServices';
import { RuntimeView } from '../../services/recognizer/runtime';

/** Mounted with the first screen, so that the model loads after it. */
export function RecognizerHost() {
  const { startLoading } = useServices().store.recognizer;
  useEffect(startLoading, [startLoading]);
  return <RuntimeView />;
}
