import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { mapColors, spacing } from '../../styles/tokens';
import { Button } from '../base/Button';
import { Text } from '../base/Text';

interface MapFrameProps {
  /** Shown instead of `children`. */
  errorText?: string;
  onRetry?: () => void;
  children: ReactNode;
}

export function MapFrame({ errorText, onRetry, children }: MapFrameProps) {
  if (errorText === undefined) return <View style={styles.frame}>{children}</View>;
  return (
    <View style={[styles.frame, styles.error]}>
      <Text variant="label">{errorText}</Text>
      {onRetry && <Button label="Try again" compact onPress={onRetry} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', inset: 0, backgroundColor: mapColors.sea },
  error: { alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
});
