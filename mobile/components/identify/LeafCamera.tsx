import type { Size } from '@leafmark/domain/photo';
import { CameraView } from 'expo-camera';
import { useEffect, useRef, useState } from 'react';
import { ActivityIndicator, Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import type { CaptureControls } from '../../hooks/captureControls';
import { hideSuccessToast } from '../../hooks/showToast';
import { useScreenLayout } from '../../hooks/useScreenLayout';
import { captureCameraImage } from '../../services/photos/captureCameraImage';
import { colors, radii, spacing } from '../../styles/tokens';
import { Icon } from '../base/Icon';
import { IconButton } from '../base/IconButton';
import { SpringPressable } from '../base/SpringPressable';
import { PlacementFrame } from './PlacementFrame';

const SHUTTER_SIZE = 76;
/** Two lines of the hint, and the gap below it. */
const HINT_HEIGHT = 72;
const MIN_FRAME_EDGE = 120;
const MAX_FRAME_ASPECT = 4 / 3;
/** While another app holds the camera, Android reports neither readiness nor an error. */
const START_TIMEOUT_MS = 15_000;
const IS_WEB = Platform.OS === 'web';

/** The largest centred frame that leaves `margin` free above and below it. */
function getFrameSize(preview: Size, margin: number): Size {
  const availableHeight = Math.max(MIN_FRAME_EDGE, preview.height - 2 * margin);
  const width = Math.min(preview.width - 2 * spacing.lg, availableHeight);
  return { width, height: Math.min(availableHeight, Math.round(width * MAX_FRAME_ASPECT)) };
}

interface LeafCameraProps {
  controls: CaptureControls;
  frameHint: string;
  onMountError: () => void;
}

export function LeafCamera({ controls, frameHint, onMountError }: LeafCameraProps) {
  const cameraRef = useRef<CameraView>(null);
  const containerRef = useRef<View>(null);
  const windowSize = useWindowDimensions();
  const [preview, setPreview] = useState<Size>(windowSize);
  const [isReady, setIsReady] = useState(false);
  const [isFlashOn, setIsFlashOn] = useState(false);
  const { paddingTop, paddingBottom } = useScreenLayout().contentPadding;
  const hintHeight = paddingTop - spacing.sm + HINT_HEIGHT;
  const controlsHeight = paddingBottom + SHUTTER_SIZE + spacing.md;
  const frame = getFrameSize(preview, Math.max(hintHeight, controlsHeight));

  // The previous screen's toast would cover the shutter.
  useEffect(() => hideSuccessToast(), []);

  useEffect(() => {
    if (isReady) return undefined;
    const timer = setTimeout(onMountError, START_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isReady, onMountError]);

  function handleShutter(): void {
    const viewfinder = { preview, frame, rotatesWithDevice: !IS_WEB };
    controls.captureFromCamera(() => captureCameraImage(cameraRef.current, containerRef.current), viewfinder);
  }

  return (
    <View ref={containerRef} style={styles.fill} onLayout={(event) => setPreview(event.nativeEvent.layout)}>
      <CameraView
        ref={cameraRef}
        testID="camera-preview"
        facing="back"
        flash={isFlashOn ? 'on' : 'off'}
        // A browser captures a video frame and cannot fire a flash, so it lights the torch.
        enableTorch={IS_WEB && isFlashOn}
        onCameraReady={() => setIsReady(true)}
        onMountError={onMountError}
        style={StyleSheet.absoluteFill}
      />
      <PlacementFrame size={frame} hint={controls.progressLabel ?? frameHint} />
      <View style={[styles.controls, { bottom: paddingBottom }]}>
        <IconButton
          icon="image-multiple-outline"
          label="Choose a photo"
          variant="dark"
          disabled={controls.isBusy}
          onPress={controls.importFromGallery}
        />
        <SpringPressable
          aria-label="Take photo"
          disabled={!isReady || controls.isBusy}
          onPress={handleShutter}
          style={styles.shutter}
        >
          <View style={styles.shutterFace}>
            {isReady && !controls.isBusy ? (
              <Icon name="leaf" size={30} />
            ) : (
              <ActivityIndicator aria-hidden color={colors.primary} />
            )}
          </View>
        </SpringPressable>
        <IconButton
          icon={isFlashOn ? 'flash' : 'flash-off'}
          label={isFlashOn ? 'Turn flash off' : 'Turn flash on'}
          variant="dark"
          onPress={() => setIsFlashOn(!isFlashOn)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  controls: {
    position: 'absolute',
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xl + spacing.sm,
  },
  shutter: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.onDark,
    backgroundColor: colors.glassDark,
  },
  shutterFace: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
});
