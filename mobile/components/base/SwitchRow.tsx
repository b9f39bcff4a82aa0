import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../styles/tokens';
import { Pressable } from './Pressable';
import { Text } from './Text';

interface SwitchRowProps {
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, which makes it one large touch target and one screen reader stop. */
export function SwitchRow({ label, description, value, onChange }: SwitchRowProps) {
  return (
    <Pressable
      role="switch"
      aria-label={label}
      accessibilityHint={description}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <View style={styles.text}>
        <Text variant="bodyStrong">{label}</Text>
        {description !== undefined && <Text variant="caption">{description}</Text>}
      </View>
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={styles.thumb} />
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  pressed: { opacity: 0.7 },
  text: { flex: 1 },
  track: { width: 52, padding: 3, borderRadius: radii.pill, backgroundColor: colors.switchOff },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: { width: 26, height: 26, borderRadius: radii.pill, backgroundColor: colors.surface },
});
