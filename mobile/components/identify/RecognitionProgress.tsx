import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { showSaveError } from '../../hooks/showToast';
import { useAppDispatch } from '../../hooks/useStore';
import { retryRecognition } from '../../store';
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
    message: 'There’s no connection here. Leafmark will identify this leaf when you’re back online.',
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

interface RecognitionProgressProps {
  findId: string;
  status: 'recognizing' | keyof typeof NOTICES;
}

export function RecognitionProgress({ findId, status }: RecognitionProgressProps) {
  const dispatch = useAppDispatch();

  if (status === 'recognizing') {
    return (
      <View aria-live="polite" style={styles.progress}>
        <ActivityIndicator aria-hidden size="large" color={colors.primary} />
        <Text variant="rowTitle">Looking at your leaf…</Text>
      </View>
    );
  }
  return (
    <Notice tone="warning" {...NOTICES[status]}>
      <Row>
        <Button
          label="Retry"
          icon="refresh"
          compact
          onPress={() => void dispatch(retryRecognition(findId)).catch(showSaveError)}
        />
        <UseTreeKeyButton findId={findId} />
      </Row>
    </Notice>
  );
}

const styles = StyleSheet.create({
  progress: { alignItems: 'center', gap: spacing.md, padding: spacing.xl },
});
