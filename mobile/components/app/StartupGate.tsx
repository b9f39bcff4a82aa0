import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectHydrationStatus, startApp } from '../../store';
import { FONT_ASSETS } from '../../styles/fontAssets';
import { RecoveryScreen } from './RecoveryScreen';

/** Holds the splash screen until the fonts and the stored Finds have loaded. */
export function StartupGate({ children }: { children: ReactNode }) {
  const dispatch = useAppDispatch();
  const hydrationStatus = useAppSelector(selectHydrationStatus);
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  // A browser redraws text when its font arrives; a native view does not.
  const canDrawText = areFontsLoaded || fontError !== null || Platform.OS === 'web';
  const isReady = canDrawText && hydrationStatus !== 'loading';

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  if (hydrationStatus === 'ready') return children;
  return (
    <RecoveryScreen
      title="Couldn’t open your collection"
      message="Nothing has been changed or deleted. Check that this device has free space, then try again."
      onRetry={() => void dispatch(startApp())}
    />
  );
}
