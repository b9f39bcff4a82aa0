import { StyleSheet, View, type ViewProps } from 'react-native';
import { radii, spacing, surfaces } from '../../styles/tokens';

export function GlassCard({ style, ...viewProps }: ViewProps) {
  return <View {...viewProps} style={[styles.card, style]} />;
}

const styles = StyleSheet.create({
  card: { ...surfaces.glassCard, gap: spacing.ms, padding: spacing.md, borderRadius: radii.card },
});
