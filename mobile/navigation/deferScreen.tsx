import { createElement, useEffect, useState, type ComponentType } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { RecoveryScreen } from '../components/app/RecoveryScreen';
import { colors } from '../styles/tokens';
import type { SCREEN_LOADERS } from './deferredScreens';

type ScreenLoaders = typeof SCREEN_LOADERS;

/** Leaves time between modules for frames and taps. */
const PRELOAD_INTERVAL_MS = 50;

let downloadedLoaders: ScreenLoaders | undefined;

/** Resolves to undefined if the download fails. */
async function downloadScreens(): Promise<ScreenLoaders | undefined> {
  downloadedLoaders ??= (await import('./deferredScreens').catch(console.error))?.SCREEN_LOADERS;
  return downloadedLoaders;
}

/** Evaluates the deferred screens one at a time, so that opening one later only has to render it. */
export function useScreenPreload(): void {
  useEffect(() => {
    let isMounted = true;
    void downloadScreens().then(async (loaders) => {
      for (const loadScreen of Object.values<() => unknown>(loaders ?? {})) {
        await new Promise<void>((resolve) => setTimeout(resolve, PRELOAD_INTERVAL_MS));
        if (!isMounted) return;
        loadScreen();
      }
    });
    return () => {
      isMounted = false;
    };
  }, []);
}

/** Unlike `React.lazy`, renders a downloaded screen at once: Suspense holds its fallback for 300 ms. */
export function deferScreen(name: keyof ScreenLoaders): ComponentType {
  return function DeferredScreen(props) {
    const [loaders, setLoaders] = useState<ScreenLoaders | 'loading' | 'failed'>(
      downloadedLoaders ?? 'loading',
    );

    useEffect(() => {
      if (loaders === 'loading') void downloadScreens().then((result) => setLoaders(result ?? 'failed'));
    }, [loaders]);

    if (loaders === 'loading')
      return (
        <ActivityIndicator
          aria-label="Loading"
          size="large"
          color={colors.primary}
          style={StyleSheet.absoluteFill}
        />
      );
    if (loaders === 'failed') {
      return (
        <RecoveryScreen
          title="This screen hasn’t downloaded yet"
          message="Check your connection, then try again."
          onRetry={() => setLoaders('loading')}
        />
      );
    }
    return createElement(loaders[name]() as ComponentType, props);
  };
}
