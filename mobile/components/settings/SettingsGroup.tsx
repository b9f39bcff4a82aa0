import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/tokens';
import { Text } from '../base/Text';

interface SettingsGroupProps {
  title: string;
  footnote?: string;
  children: ReactNode;
}

export function SettingsGroup({ title, footnote, children }: SettingsGroupProps) {
  return (
    <View style={styles.group}>
      <Text role="heading" aria-level={2} variant="eyebrow" style={styles.inset}>
        {title}
      </Text>
      {children}
      {footnote !== undefined && (
        <Text variant="caption" style={styles.inset}>
          {footnote}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm, marginTop: spacing.sm },
  inset: { paddingHorizontal: spacing.xs },
});
