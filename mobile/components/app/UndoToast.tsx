import { UNDO_WINDOW_MS } from '@leafmark/domain/limits';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, surfaces, tones } from '../../styles/tokens';
import { Button } from '../base/Button';
import { Text } from '../base/Text';
import { CountdownRing } from './CountdownRing';

export function UndoToast({ title, onUndo }: { title: string; onUndo: () => void }) {
  return (
    <View style={styles.toast}>
      <CountdownRing durationMs={UNDO_WINDOW_MS} />
      <Text variant="label" numberOfLines={2} style={styles.title}>
        {title}
      </Text>
      <Button label="Undo" accessibilityLabel={`Undo: ${title}`} compact onPress={onUndo} />
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    ...surfaces.glassBar,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.ms,
    padding: spacing.sm,
    borderRadius: radii.control,
    borderColor: tones.success.border,
    borderTopColor: tones.success.border,
    backgroundColor: tones.success.fill,
  },
  title: { flex: 1 },
});
