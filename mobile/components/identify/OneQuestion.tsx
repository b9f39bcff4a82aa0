import { describeAnswer, QUESTIONS, type KeyResponse } from '@leafmark/domain/key';
import { useState } from 'react';
import { Button } from '../base/Button';
import { Sheet } from '../base/Sheet';
import { KeyQuestion } from '../key/KeyQuestion';
import { SettingsRow } from '../settings/SettingsRow';

interface OneQuestionProps extends Pick<KeyResponse, 'questionId' | 'answerId'> {
  /** Receives `undefined` for "Not sure". */
  onRespond: (response: KeyResponse | undefined) => void;
}

/** A row that opens one of the key's questions, with its diagrams. */
export function OneQuestion({ questionId, answerId, onRespond }: OneQuestionProps) {
  const [isOpen, setIsOpen] = useState(false);

  function submitAnswer(nextAnswerId?: string): void {
    onRespond(nextAnswerId === undefined ? undefined : { questionId, answerId: nextAnswerId });
    setIsOpen(false);
  }

  return (
    <>
      <SettingsRow
        icon={answerId === undefined ? 'help-circle-outline' : 'check-circle-outline'}
        title={answerId === undefined ? 'Answer one question' : 'Change your answer'}
        description={
          answerId === undefined ? QUESTIONS[questionId].prompt : describeAnswer(questionId, answerId)
        }
        trailingIcon="chevron-right"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title="One question" onClose={() => setIsOpen(false)}>
          <KeyQuestion questionId={questionId} eyebrow="Look at your tree" onAnswer={submitAnswer} />
          <Button label="Not sure" variant="secondary" compact onPress={submitAnswer} />
        </Sheet>
      )}
    </>
  );
}
