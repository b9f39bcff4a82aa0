import { getAnswerLabel, NOT_APPLICABLE, QUESTIONS, type QuestionId } from '@leafmark/domain/key';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { spacing } from '../../styles/tokens';
import { Button } from '../base/Button';
import { Text } from '../base/Text';
import { AnswerGrid } from './AnswerGrid';

interface KeyQuestionProps {
  questionId: QuestionId;
  questionNumber: number;
  onAnswer: (answerId: string) => void;
}

export function KeyQuestion({ questionId, questionNumber, onAnswer }: KeyQuestionProps) {
  const { prompt, hint } = QUESTIONS[questionId];
  useAnnouncement(prompt);

  return (
    <>
      <View aria-live="polite" style={styles.heading}>
        <Text variant="eyebrow">{`Question ${questionNumber}`}</Text>
        <Text testID="key-prompt" role="heading" aria-level={2} variant="subtitle">
          {prompt}
        </Text>
        {hint !== undefined && <Text variant="caption">{hint}</Text>}
      </View>
      <AnswerGrid key={questionId} questionId={questionId} onAnswer={onAnswer} />
      {questionId !== 'kind' && (
        <Button
          label={getAnswerLabel(questionId, NOT_APPLICABLE)}
          variant="plain"
          compact
          onPress={() => onAnswer(NOT_APPLICABLE)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ heading: { gap: spacing.xs, paddingHorizontal: spacing.xs } });
