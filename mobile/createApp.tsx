import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ComponentType } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from './components/app/ErrorBoundary';
import { RecognizerHost } from './components/app/RecognizerHost';
import { StartupGate } from './components/app/StartupGate';
import { ToastHost } from './components/app/ToastHost';
import { SecondTapBlocker } from './components/base/SecondTapBlocker';
import type { Core } from './core/createCore';
import { createCoreLoader } from './core/createCoreLoader';
import { CoreLoaderContext } from './hooks/useCore';
import { CaptureServicesContext } from './hooks/useServices';
import { RootNavigator } from './navigation/RootNavigator';
import type { CaptureServices } from './services/captureServices';

/** The camera starts with `captureServices` alone. `loadCore` is called once it is on display. */
export function createApp(captureServices: CaptureServices, loadCore: () => Promise<Core>): ComponentType {
  void preventAutoHideAsync();
  const coreLoader = createCoreLoader(loadCore);

  return function App() {
    return (
      <CaptureServicesContext value={captureServices}>
        <CoreLoaderContext value={coreLoader}>
          <SafeAreaProvider>
            <StartupGate>
              <ErrorBoundary>
                <RootNavigator />
                <ToastHost />
              </ErrorBoundary>
              <RecognizerHost />
            </StartupGate>
            <SecondTapBlocker />
          </SafeAreaProvider>
        </CoreLoaderContext>
      </CaptureServicesContext>
    );
  };
}
