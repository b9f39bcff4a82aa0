import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { retryRecognition, selectDeviceRecognizerStatus, selectServerRecognitionStatus } from '../../store';
import { colors, spacing } from '../../styles/tokens';
import { Button } from '../base/Button';
import { Notice } from '../base/Notice';
import { Row } from '../base/Row';
import { Text } from '../base/Text';
import { UseTreeKeyButton } from './UseTreeKeyButton';

const NOTICES = {
  offline: {
    icon: 'cloud-off-outline',
    title: 'Saved as pending',
    message: 'There’s no connection here. Leafmark will identify this photo when you’re back online.',
  },
  retrying: {
    icon: 'clock-outline',
    title: 'Saved as pending',
    message: 'Leafmark couldn’t get an answer just now, and will try again shortly.',
  },
  failed: {
    icon: 'alert-outline',
    title: 'Couldn’t identify this yet',
    message: 'Your photo is safe in your collection. Retry when you have a better signal.',
  },
} as const;

const DEVICE_ONLY_NOTICE = {
  icon: 'cellphone-lock',
  title: 'Saved as pending',
  message:
    'This device couldn’t identify the photo, and it wasn’t sent anywhere. To let Leafmark’s server try, turn off “Identify on this device only” in Settings.',
} as const;

interface RecognitionProgressProps {
  findId: string;
  status: 'recognizing' | keyof typeof NOTICES;
}

export function RecognitionProgress({ findId, status }: RecognitionProgressProps) {
  const dispatch = useAppDispatch();
  const serverStatus = useAppSelector((state) => selectServerRecognitionStatus(state, findId));
  const isModelLoading = useAppSelector(selectDeviceRecognizerStatus) === 'loading';

  if (status === 'recognizing') {
    return (
      <View aria-live="polite" style={styles.progress}>
        <ActivityIndicator aria-hidden size="large" color={colors.primary} />
        <Text variant="rowTitle">Looking at your photo…</Text>
        {isModelLoading && serverStatus !== 'recognizing' && (
          <Text variant="caption" centered>
            The first photo takes a little longer. It’s saved, so you needn’t wait.
          </Text>
        )}
      </View>
    );
  }
  return (
    <Notice tone="warning" {...(serverStatus === 'disabled' ? DEVICE_ONLY_NOTICE : NOTICES[status])}>
      <Row style={styles.actions}>
        <Button label="Retry" compact onPress={() => void dispatch(retryRecognition(findId))} />
        <UseTreeKeyButton findId={findId} />
      </Row>
    </Notice>
  );
}

const styles = StyleSheet.create({
  actions: { marginTop: spacing.xs },
  progress: { alignItems: 'center', gap: spacing.md, padding: spacing.xl },
});
