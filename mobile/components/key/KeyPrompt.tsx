import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { spacing } from '../../styles/tokens';
import { Text } from '../base/Text';

interface KeyPromptProps {
  eyebrow: string;
  prompt: string;
  hint?: string;
}

export function KeyPrompt({ eyebrow, prompt, hint }: KeyPromptProps) {
  useAnnouncement(prompt);
  return (
    <View aria-live="polite" style={styles.heading}>
      <Text variant="eyebrow">{eyebrow}</Text>
      <Text testID="key-prompt" role="heading" aria-level={2} variant="subtitle">
        {prompt}
      </Text>
      {hint !== undefined && <Text variant="caption">{hint}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({ heading: { gap: spacing.xs, paddingHorizontal: spacing.xs } });
