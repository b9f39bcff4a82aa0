import { useNavigation } from '@react-navigation/native';
import { Platform } from 'react-native';
import type { CaptureControls } from '../../hooks/captureControls';
import { useServices } from '../../hooks/useServices';
import { Button } from '../base/Button';
import { GlassCard } from '../base/GlassCard';
import { IconBadge } from '../base/IconBadge';
import { Text } from '../base/Text';

const EXPLANATIONS = {
  undetermined: {
    title: 'Name a tree from a photo',
    message:
      'Photograph a leaf, flower, fruit, twig or bark, and Leafmark suggests which tree it is. It asks for the camera, then for your location to pin each find on your own map.',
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
};

interface CameraAccessCardProps {
  reason: keyof typeof EXPLANATIONS;
  controls: CaptureControls;
  findId: string | undefined;
  onStartCamera: () => void;
}

export function CameraAccessCard({ reason, controls, findId, onStartCamera }: CameraAccessCardProps) {
  const { openSystemSettings } = useServices();
  const navigation = useNavigation();
  const { title, message } = EXPLANATIONS[reason];
  const isFirstUse = reason === 'undetermined';

  return (
    <GlassCard>
      <IconBadge name={isFirstUse ? 'camera-outline' : 'camera-off-outline'} />
      <Text role="heading" aria-level={2} variant="panelTitle" centered>
        {title}
      </Text>
      <Text centered>{message}</Text>
      {reason === 'denied' && !openSystemSettings && (
        <Text variant="caption" centered>
          To turn it on, allow the camera in your browser’s settings for this site.
        </Text>
      )}
      {reason === 'denied' && openSystemSettings && (
        <Button label="Open settings" icon="cog-outline" onPress={() => void openSystemSettings()} />
      )}
      {/* Android reports an expired "Only this time" grant as denied, and can prompt again. */}
      {(reason !== 'denied' || Platform.OS !== 'ios') && (
        <Button
          label={isFirstUse ? 'Continue' : 'Try the camera again'}
          icon={isFirstUse ? undefined : 'camera-outline'}
          onPress={onStartCamera}
        />
      )}
      <Button
        label={controls.progressLabel ?? 'Choose a photo'}
        icon="image-multiple-outline"
        variant="secondary"
        loading={controls.isBusy}
        onPress={controls.importFromGallery}
      />
      <Button
        label="No photo? Use the tree key"
        variant="plain"
        compact
        onPress={() => navigation.navigate('TreeKey', findId === undefined ? undefined : { findId })}
      />
    </GlassCard>
  );
}
