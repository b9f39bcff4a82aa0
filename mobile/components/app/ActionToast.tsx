import { StyleSheet, View } from 'react-native';
import type { ActionToastContent } from '../../hooks/showToast';
import { radii, spacing, surfaces } from '../../styles/tokens';
import { Button } from '../base/Button';
import { Text } from '../base/Text';

export function ActionToast({ title, message, actionLabel, onAction }: ActionToastContent) {
  return (
    <View style={styles.toast}>
      <View style={styles.text}>
        <Text variant="label">{title}</Text>
        <Text variant="caption">{message}</Text>
      </View>
      <Button label={actionLabel} variant="secondary" compact onPress={onAction} />
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    ...surfaces.glassBar,
    ...surfaces.outlined,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.ms,
    padding: spacing.ms,
    borderRadius: radii.control,
  },
  text: { flex: 1 },
});
