import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing, surfaces } from '../../styles/tokens';
import { Pressable, type PressableProps } from './Pressable';
import { Text } from './Text';

interface ListRowProps extends Omit<PressableProps, 'style' | 'children'> {
  title: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Lines under the title. */
  children?: ReactNode;
}

export function ListRow({ title, leading, trailing, children, ...pressableProps }: ListRowProps) {
  return (
    <Pressable
      role="button"
      {...pressableProps}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      {leading}
      <View style={styles.text}>
        <Text variant="rowTitle">{title}</Text>
        {children}
      </View>
      {trailing}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    ...surfaces.outlined,
    minHeight: sizes.input,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.ms,
    padding: spacing.sm,
    paddingRight: spacing.ms,
    borderRadius: radii.row,
  },
  pressed: { backgroundColor: colors.track },
  text: { flex: 1 },
});
