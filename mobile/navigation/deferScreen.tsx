import { useEffect, useState, type ComponentType } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { RecoveryScreen } from '../components/app/RecoveryScreen';
import { colors } from '../styles/tokens';
import type * as deferredScreens from './deferredScreens';

type DeferredScreens = typeof deferredScreens;

let loadedScreens: DeferredScreens | undefined;

/** Resolves to undefined if the download fails. */
export async function loadDeferredScreens(): Promise<DeferredScreens | undefined> {
  loadedScreens ??= await import('./deferredScreens').catch((error: unknown) => {
    console.error(error);
    return undefined;
  });
  return loadedScreens;
}

/** Unlike `React.lazy`, renders a loaded screen at once: Suspense holds its fallback for 300 ms. */
export function deferScreen(name: keyof DeferredScreens): ComponentType {
  return function DeferredScreen(props) {
    const [screens, setScreens] = useState<DeferredScreens | 'loading' | 'failed'>(
      loadedScreens ?? 'loading',
    );

    useEffect(() => {
      if (screens === 'loading') void loadDeferredScreens().then((loaded) => setScreens(loaded ?? 'failed'));
    }, [screens]);

    if (screens === 'loading')
      return (
        <ActivityIndicator
          aria-label="Loading"
          size="large"
          color={colors.primary}
          style={StyleSheet.absoluteFill}
        />
      );
    if (screens === 'failed') {
      return (
        <RecoveryScreen
          title="This screen hasn’t downloaded yet"
          message="Check your connection, then try again."
          onRetry={() => setScreens('loading')}
        />
      );
    }
    const LoadedScreen = screens[name] as ComponentType;
    return <LoadedScreen {...props} />;
  };
}
