import { createElement, useDeferredValue, type FunctionComponent } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { ErrorBoundary } from '../components/app/ErrorBoundary';
import type { Core } from '../core/createCore';
import { useCore } from '../hooks/useCore';
import { colors } from '../styles/tokens';

interface ScreenProps {
  navigation: { isFocused: () => boolean };
}

/** Unlike `React.lazy`, renders a loaded screen at once: Suspense holds its fallback for 300 ms. */
export function deferScreen(name: keyof Core['screens']): FunctionComponent<ScreenProps> {
  return function DeferredScreen(props) {
    const core = useCore();
    // A preloaded tab mounts in a background render, which yields to taps.
    const isMounted = useDeferredValue(true, props.navigation.isFocused());
    if (!core)
      return (
        <ActivityIndicator
          aria-label="Loading"
          size="large"
          color={colors.primary}
          style={StyleSheet.absoluteFill}
        />
      );
    const screen = core.screens[name] as FunctionComponent<ScreenProps>;
    // A fault in a preloaded tab must not take down the screen on display.
    return (
      isMounted && (
        <ErrorBoundary>
          <core.Provider>{createElement(screen, props)}</core.Provider>
        </ErrorBoundary>
      )
    );
  };
}
