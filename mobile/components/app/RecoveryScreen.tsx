import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, sizes, spacing } from '../../styles/tokens';
import { EmptyState } from '../base/EmptyState';

interface RecoveryScreenProps {
  title: string;
  message: string;
  onRetry: () => void;
}

/** Renders without the navigator, which may be what failed. */
export function RecoveryScreen({ title, message, onRetry }: RecoveryScreenProps) {
  return (
    <ScrollView role="main" contentContainerStyle={styles.screen}>
      <View style={styles.column}>
        <EmptyState
          icon="refresh"
          title={title}
          message={message}
          action={{ label: 'Try again', onPress: onRetry }}
        />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  screen: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.md,
    backgroundColor: colors.background,
  },
  column: { width: '100%', maxWidth: sizes.sheetWidth },
});
