import { useNavigation } from '@react-navigation/native';
import { Platform } from 'react-native';
import type { Capture } from '../../hooks/useCapture';
import { useServices } from '../../hooks/useServices';
import { Button } from '../base/Button';
import { GlassCard } from '../base/GlassCard';
import { IconBadge } from '../base/IconBadge';
import { Text } from '../base/Text';

const EXPLANATIONS = {
  undetermined: {
    title: 'Name a tree from its leaf',
    message:
      'Photograph one leaf and Leafmark suggests which tree it came from. Allow location too, and each find is pinned on your own map.',
  },
  denied: {
    title: 'Camera access is off',
    message:
      'Leafmark needs the camera to photograph a leaf. You can still identify a photo that you already have.',
  },
  unavailable: {
    title: 'The camera didn’t start',
    message: 'Another app may be using it. You can still identify a photo that you already have.',
  },
};

interface CameraAccessCardProps {
  reason: keyof typeof EXPLANATIONS;
  capture: Capture;
  onStartCamera: () => void;
}

export function CameraAccessCard({ reason, capture, onStartCamera }: CameraAccessCardProps) {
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
          label={isFirstUse ? 'Use the camera' : 'Try the camera again'}
          icon="camera-outline"
          onPress={onStartCamera}
        />
      )}
      <Button
        label="Choose a photo"
        icon="image-multiple-outline"
        variant="secondary"
        loading={capture.isBusy}
        onPress={capture.importFromGallery}
      />
      <Button
        label="No photo? Use the tree key"
        variant="plain"
        compact
        onPress={() => navigation.navigate('TreeKey')}
      />
    </GlassCard>
  );
}
