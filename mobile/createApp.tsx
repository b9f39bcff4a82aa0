import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ComponentType } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { ErrorBoundary } from './components/app/ErrorBoundary';
import { RecognizerHost } from './components/app/RecognizerHost';
import { StartupGate } from './components/app/StartupGate';
import { ToastHost } from './components/app/ToastHost';
import { SecondTapBlocker } from './components/base/SecondTapBlocker';
import { ServicesContext } from './hooks/useServices';
import { RootNavigator } from './navigation/RootNavigator';
import type { Services } from './services';
import { createStore, startApp } from './store';

export function createApp(services: Services): ComponentType {
  void preventAutoHideAsync();
  const store = createStore(services.store);
  void store.dispatch(startApp());

  return function App() {
    return (
      <ServicesContext value={services}>
        <Provider store={store}>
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
        </Provider>
      </ServicesContext>
    );
  };
}
