import { StyleSheet, View } from 'react-native';
import { radii, spacing, surfaces } from '../../styles/tokens';
import { Text } from './Text';

export function StatTile({ value, label }: { value: string; label: string }) {
  return (
    <View accessible style={styles.tile}>
      <Text variant="subtitle" color="primary" centered>
        {value}
      </Text>
      <Text variant="caption" centered>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    ...surfaces.outlined,
    flexGrow: 1,
    justifyContent: 'center',
    padding: spacing.sm,
    borderRadius: radii.button,
  },
});
