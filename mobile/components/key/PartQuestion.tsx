import { KEY_PART_LABELS, KEY_PARTS, type KeyPart } from '@leafmark/domain/key';
import { AnswerGrid } from './AnswerGrid';
import { drawPartDiagram } from './diagrams/drawDiagram';
import { KeyPrompt } from './KeyPrompt';

interface PartQuestionProps {
  chosenParts: readonly KeyPart[];
  hasPhotoScores: boolean;
  onChoose: (part: KeyPart) => void;
}

export function PartQuestion({ chosenParts, hasPhotoScores, onChoose }: PartQuestionProps) {
  return (
    <>
      {chosenParts.length === 0 ? (
        <KeyPrompt
          eyebrow={hasPhotoScores ? 'Starting from your photo’s matches' : 'Start here'}
          prompt="What have you got?"
          hint="Choose what you can see best. You can add other parts of the same tree afterwards."
        />
      ) : (
        <KeyPrompt
          eyebrow="The same tree"
          prompt="What else have you got?"
          hint="Your answers so far still count. Look on the ground too, for fallen leaves and fruit."
        />
      )}
      <AnswerGrid
        answers={KEY_PARTS.filter((part) => !chosenParts.includes(part)).map((part) => [
          part,
          KEY_PART_LABELS[part],
        ])}
        drawAnswer={drawPartDiagram}
        onAnswer={onChoose}
      />
    </>
  );
}
