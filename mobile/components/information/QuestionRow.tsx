import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing, surfaces } from '../../styles/tokens';
import { Icon } from '../base/Icon';
import { Pressable } from '../base/Pressable';
import { Text } from '../base/Text';

export function QuestionRow({ question, answer }: { question: string; answer: string }) {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View style={styles.row}>
      <Pressable
        role="button"
        isRepeatable
        aria-label={question}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={({ pressed }) => [styles.header, pressed && styles.pressed]}
      >
        <Text variant="label" style={styles.question}>
          {question}
        </Text>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />
      </Pressable>
      {isExpanded && (
        <Text variant="note" style={styles.answer}>
          {answer}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { ...surfaces.outlined, borderRadius: radii.row },
  header: {
    minHeight: sizes.input,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.row,
  },
  pressed: { backgroundColor: colors.track },
  question: { flex: 1 },
  answer: { padding: spacing.md, paddingTop: 0 },
});
