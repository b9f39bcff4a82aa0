import { StyleSheet, View, type ViewProps } from 'react-native';
import { spacing } from '../../styles/tokens';

/** Lays chips, tiles or buttons side by side, and wraps when the text is large or the screen narrow. */
export function Row({ style, ...viewProps }: ViewProps) {
  return <View {...viewProps} style={[styles.row, style]} />;
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm } });
