import { IconButton } from '../components/base/IconButton';
import { CaptureView } from '../components/identify/CaptureView';
import { PART_LABELS } from '../components/identify/partLabels';
import { TreeKeyButton } from '../components/identify/TreeKeyButton';
import { showToast } from '../hooks/showToast';
import { useCapture } from '../hooks/useCapture';
import { usePermission } from '../hooks/usePermission';
import { useCaptureServices } from '../hooks/useServices';

export function IdentifyScreen() {
  const controls = useCapture();
  const location = usePermission(useCaptureServices().location.permission);

  async function enableLocation(): Promise<void> {
    if ((await location.request()) === 'granted') return;
    showToast(
      'error',
      'Location is off',
      'Allow it for Leafmark in your device’s settings, or place each pin yourself.',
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
    <CaptureView
      title="Leafmark"
      frameHint={PART_LABELS.leaf.frameHint}
      controls={controls}
      headerActions={headerActions}
      onCameraGranted={() => {
        if (location.state === 'undetermined') void location.request();
      }}
    />
  );
}
