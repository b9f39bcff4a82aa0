import { useNavigation } from '@react-navigation/native';
import { Platform } from 'react-native';
import type { CaptureControls } from '../../hooks/captureControls';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { useCaptureServices } from '../../hooks/useServices';
import { Button } from '../base/Button';
import { GlassCard } from '../base/GlassCard';
import { IconBadge } from '../base/IconBadge';
import { Text } from '../base/Text';
import { PlateFan } from './PlateFan';

const EXPLANATIONS = {
  identify: {
    undetermined: {
      title: 'Name a tree from a photo',
      message:
        'A leaf, flower, fruit, twig or bark will do. Leafmark asks for the camera, then for your location to pin finds on your map.',
    },
    denied: {
      title: 'Camera access is off',
      message:
        'Leafmark needs the camera to photograph a tree. You can still identify a photo that you already have.',
    },
    unavailable: {
      title: 'The camera didn’t start',
      message: 'Another app may be using it. You can still identify a photo that you already have.',
    },
  },
  addToFind: {
    undetermined: {
      title: 'Photograph this tree',
      message: 'Leafmark asks for the camera first. Or add a photo that you already have.',
    },
    denied: {
      title: 'Camera access is off',
      message: 'You can still add a photo of this tree that you already have.',
    },
    unavailable: {
      title: 'The camera didn’t start',
      message: 'Another app may be using it. You can still add a photo that you already have.',
    },
  },
};

export type CapturePurpose = keyof typeof EXPLANATIONS;

interface CameraAccessCardProps {
  purpose: CapturePurpose;
  reason: keyof (typeof EXPLANATIONS)[CapturePurpose];
  controls: CaptureControls;
  onStartCamera: () => void;
}

export function CameraAccessCard({ purpose, reason, controls, onStartCamera }: CameraAccessCardProps) {
  const { openSystemSettings } = useCaptureServices();
  const navigation = useNavigation();
  const { title, message } = EXPLANATIONS[purpose][reason];
  const isShort = useIsShortWindow();
  const isFirstUse = reason === 'undetermined';

  return (
    <GlassCard>
      {isFirstUse && purpose === 'identify' ? (
        <PlateFan />
      ) : (
        <IconBadge name={isFirstUse ? 'camera-outline' : 'camera-off-outline'} />
      )}
      <Text role="heading" aria-level={2} variant={isShort ? 'subtitle' : 'panelTitle'} centered>
        {title}
      </Text>
      <Text variant={isShort ? 'note' : 'body'} centered>
        {message}
      </Text>
      {reason === 'denied' && !openSystemSettings && (
        <Text variant="caption" centered>
          To turn it on, allow the camera in your browser’s settings for this site.
        </Text>
      )}
      {reason === 'denied' && openSystemSettings && (
        <Button
          label="Open settings"
          icon="cog-outline"
          compact={isShort}
          onPress={() => void openSystemSettings()}
        />
      )}
      {/* Android reports an expired "Only this time" grant as denied, and can prompt again. */}
      {(reason !== 'denied' || Platform.OS !== 'ios') && (
        <Button
          label={isFirstUse ? 'Continue' : 'Try the camera again'}
          icon={isFirstUse ? undefined : 'camera-outline'}
          compact={isShort}
          onPress={onStartCamera}
        />
      )}
      <Button
        label={controls.progressLabel ?? 'Choose a photo'}
        icon="image-multiple-outline"
        variant="secondary"
        compact={isShort}
        loading={controls.isBusy}
        onPress={controls.importFromGallery}
      />
      {purpose === 'identify' && (
        <Button
          label="No photo? Use the tree key"
          variant="plain"
          compact
          onPress={() => navigation.navigate('TreeKey')}
        />
      )}
    </GlassCard>
  );
}
