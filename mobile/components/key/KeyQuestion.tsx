import {
  getAnswerLabel,
  isUniversalQuestion,
  NOT_APPLICABLE,
  QUESTIONS,
  type QuestionId,
} from '@leafmark/domain/key';
import { Button } from '../base/Button';
import { AnswerGrid } from './AnswerGrid';
import { drawDiagram } from './diagrams/drawDiagram';
import { KeyPrompt } from './KeyPrompt';

interface KeyQuestionProps {
  questionId: QuestionId;
  eyebrow: string;
  onAnswer: (answerId: string) => void;
}

/** One question with its diagrams. The caller offers "Not sure". */
export function KeyQuestion({ questionId, eyebrow, onAnswer }: KeyQuestionProps) {
  const { prompt, hint, answers } = QUESTIONS[questionId];
  return (
    <>
      <KeyPrompt eyebrow={eyebrow} prompt={prompt} hint={hint} />
      <AnswerGrid
        key={questionId}
        answers={Object.entries(answers)}
        drawAnswer={(answerId) => drawDiagram(questionId, answerId)}
        onAnswer={onAnswer}
      />
      {!isUniversalQuestion(questionId) && (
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
