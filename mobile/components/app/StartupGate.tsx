import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCoreFailure, useCoreLoader } from '../../hooks/useCore';
import { useAreFontsReady } from '../../styles/useAreFontsReady';
import { RecoveryScreen } from './RecoveryScreen';

const FAILURE_TEXTS = {
  downloadFailed: {
    title: 'Leafmark hasn’t finished downloading',
    message:
      'Check your connection, then try again. If you’ve just taken a photo, keep Leafmark open to save it.',
  },
  hydrationFailed: {
    title: 'Couldn’t open your collection',
    message: 'Nothing has been changed or deleted. Check that this device has free space, then try again.',
  },
};

/** Holds the splash screen until text can be drawn, then loads the core behind the first screen. */
export function StartupGate({ children }: { children: ReactNode }) {
  const { startLoading } = useCoreLoader();
  const failure = useCoreFailure();
  const areFontsReady = useAreFontsReady();

  useEffect(() => {
    if (!areFontsReady) return;
    hideSplashScreen();
    void startLoading();
  }, [areFontsReady, startLoading]);

  if (!areFontsReady) return null;
  return (
    <>
      {/* Stays mounted, so that a photo taken before the failure opens its Results after a retry. */}
      <View style={failure ? styles.hidden : styles.fill}>{children}</View>
      {failure && <RecoveryScreen {...FAILURE_TEXTS[failure]} onRetry={() => void startLoading()} />}
    </>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, hidden: { display: 'none' } });
