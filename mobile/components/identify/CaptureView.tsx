import { useIsFocused } from '@react-navigation/native';
import { useCallback, useState, type ReactNode } from 'react';
import type { CaptureControls } from '../../hooks/captureControls';
import { useCoreFailure } from '../../hooks/useCore';
import { usePermission } from '../../hooks/usePermission';
import { useCaptureServices } from '../../hooks/useServices';
import { sizes } from '../../styles/tokens';
import { Screen } from '../base/Screen';
import { ScrollScreen } from '../base/ScrollScreen';
import { CameraAccessCard, type CapturePurpose } from './CameraAccessCard';
import { LeafCamera } from './LeafCamera';

interface CaptureViewProps {
  title: string;
  frameHint: string;
  controls: CaptureControls;
  purpose?: CapturePurpose;
  headerActions?: ReactNode;
  onCameraGranted?: () => void;
}

/** The camera, or an explanation and the gallery while that is not available. */
export function CaptureView({
  title,
  frameHint,
  controls,
  purpose = 'identify',
  headerActions,
  onCameraGranted,
}: CaptureViewProps) {
  const isFocused = useIsFocused();
  const coreFailure = useCoreFailure();
  const camera = usePermission(useCaptureServices().cameraPermission);
  const [hasMountError, setHasMountError] = useState(false);
  const handleMountError = useCallback(() => setHasMountError(true), []);
  const cameraState = hasMountError ? 'unavailable' : camera.state;

  async function startCamera(): Promise<void> {
    setHasMountError(false);
    if ((await camera.request()) === 'granted') onCameraGranted?.();
  }

  if (cameraState !== undefined && cameraState !== 'granted') {
    return (
      <ScrollScreen title={title} background="woodland" centered maxWidth={sizes.sheetWidth}>
        <CameraAccessCard
          reason={cameraState}
          controls={controls}
          purpose={purpose}
          onStartCamera={() => void startCamera()}
        />
      </ScrollScreen>
    );
  }
  return (
    <Screen title={title} background="camera" headerActions={headerActions}>
      {/* A preview left mounted behind another screen comes back black. */}
      {isFocused && !coreFailure && cameraState === 'granted' && (
        <LeafCamera controls={controls} frameHint={frameHint} onMountError={handleMountError} />
      )}
    </Screen>
  );
}
