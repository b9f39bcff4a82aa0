import { describeAnswer, type KeyResponse, type QuestionId } from '@leafmark/domain/key';
import { FilterChip } from '../base/FilterChip';
import { InfoSection } from '../base/InfoSection';
import { Row } from '../base/Row';
import { Text } from '../base/Text';

interface AnswerHistoryProps {
  responses: readonly KeyResponse[];
  onRemove: (questionId: QuestionId) => void;
}

export function AnswerHistory({ responses, onRemove }: AnswerHistoryProps) {
  return (
    <InfoSection title="Your answers" icon="format-list-checks">
      <Row>
        {responses.map(({ questionId, answerId }) => (
          <FilterChip
            key={questionId}
            role="button"
            icon="close"
            label={describeAnswer(questionId, answerId)}
            selected={false}
            onPress={() => onRemove(questionId)}
          />
        ))}
      </Row>
      <Text variant="caption">Tap an answer to take it back.</Text>
    </InfoSection>
  );
}
