import { useEffect } from 'react';
import { useCore } from '../../hooks/useCore';
import { RuntimeView } from '../../services/recognizer/runtime';

export function RecognizerHost() {
  const recognizer = useCore()?.recognizer;
  useEffect(() => recognizer?.startLoading(), [recognizer]);
  return <RuntimeView />;
}
