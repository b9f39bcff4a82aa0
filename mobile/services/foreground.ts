import { AppState } from 'react-native';

/** Returns a function that unsubscribes `listener`. */
export function onForeground(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') listener();
  });
  return () => subscription.remove();
}
