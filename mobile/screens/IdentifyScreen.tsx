import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { IconButton } from '../components/base/IconButton';
import { Screen } from '../components/base/Screen';
import { ScrollScreen } from '../components/base/ScrollScreen';
import { CameraAccessCard } from '../components/identify/CameraAccessCard';
import { LeafCamera } from '../components/identify/LeafCamera';
import { TreeKeyButton } from '../components/identify/TreeKeyButton';
import { showToast } from '../hooks/showToast';
import { useCapture } from '../hooks/useCapture';
import { usePermission } from '../hooks/usePermission';
import { useServices } from '../hooks/useServices';
import { sizes } from '../styles/tokens';

export function IdentifyScreen() {
  const services = useServices();
  const isFocused = useIsFocused();
  const capture = useCapture();
  const camera = usePermission(services.cameraPermission);
  const location = usePermission(services.location.permission);
  const [hasMountError, setHasMountError] = useState(false);
  const cameraState = hasMountError ? 'unavailable' : camera.state;

  async function startCamera(): Promise<void> {
    setHasMountError(false);
    if ((await camera.request()) === 'granted' && location.state === 'undetermined') await location.request();
  }

  async function enableLocation(): Promise<void> {
    if ((await location.request()) === 'granted') return;
    showToast(
      'error',
      'Location is off',
      'Allow it for Leafmark in your device’s settings, or place each pin yourself.',
    );
  }

  if (cameraState !== undefined && cameraState !== 'granted') {
    return (
      <ScrollScreen title="Leafmark" background="woodland" centered maxWidth={sizes.sheetWidth}>
        <CameraAccessCard reason={cameraState} capture={capture} onStartCamera={() => void startCamera()} />
      </ScrollScreen>
    );
  }

  const isLocationOff = location.state !== undefined && location.state !== 'granted';
  const headerActions = (
    <>
      {isLocationOff && (
        <IconButton
          icon="map-marker-off-outline"
          label="Turn on location"
          onPress={() => void enableLocation()}
        />
      )}
      <TreeKeyButton iconOnly={isLocationOff} />
    </>
  );
  return (
    <Screen title="Leafmark" background="camera" headerActions={headerActions}>
      {/* A preview left mounted behind another screen comes back black. */}
      {isFocused && cameraState === 'granted' && (
        <LeafCamera capture={capture} onMountError={() => setHasMountError(true)} />
      )}
    </Screen>
  );
}
