import { evaluateKey, type KeyResponse, type QuestionId } from '@leafmark/domain/key';
import { useMemo, useState } from 'react';

export function useLeafKey() {
  const [responses, setResponses] = useState<KeyResponse[]>([]);
  const [isRefining, setIsRefining] = useState(false);
  const state = useMemo(() => evaluateKey(responses), [responses]);

  function updateResponses(nextResponses: KeyResponse[]): void {
    setResponses(nextResponses);
    setIsRefining(false);
  }

  return {
    responses,
    state,
    /** Undefined while the result is shown. */
    questionId: state.isComplete && !isRefining ? undefined : state.nextQuestionId,
    addResponse: (response: KeyResponse) => updateResponses([...responses, response]),
    removeResponse: (id: QuestionId) =>
      updateResponses(responses.filter(({ questionId }) => questionId !== id)),
    undoStep: () => updateResponses(isRefining ? responses : responses.slice(0, -1)),
    restartKey: () => updateResponses([]),
    refineResult: () => setIsRefining(true),
  };
}
