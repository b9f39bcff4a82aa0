import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/tokens';

export type ColumnIndex = 0 | 1;

/** Two equal columns, one for each species. */
export function Columns({ renderColumn }: { renderColumn: (index: ColumnIndex) => ReactNode }) {
  return (
    <View style={styles.row}>
      <View style={styles.column}>{renderColumn(0)}</View>
      <View style={styles.column}>{renderColumn(1)}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.ms },
  column: { flex: 1, gap: spacing.sm },
});
