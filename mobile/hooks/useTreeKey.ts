import {
  evaluateKey,
  getAnswers,
  type KeyPart,
  type KeyResponse,
  type QuestionId,
} from '@leafmark/domain/key';
import type { Candidate } from '@leafmark/domain/recognition';
import { useMemo, useState } from 'react';

/** The choice of a part, or the response to a question. */
type KeyStep = KeyPart | KeyResponse;

export function useTreeKey(photoCandidates: readonly Candidate[] = [], initialResponse?: KeyResponse) {
  // Scores that arrive later must not change the question under the user's finger.
  const [candidates] = useState(photoCandidates);
  const [steps, setSteps] = useState<KeyStep[]>(initialResponse ? [initialResponse] : []);
  /** The user's request for another question or another part. */
  const [request, setRequest] = useState<'question' | 'part'>();
  const { parts, responses, state } = useMemo(() => {
    const input = {
      parts: steps.filter((step) => typeof step === 'string'),
      responses: steps.filter((step) => typeof step !== 'string'),
    };
    return { ...input, state: evaluateKey({ ...input, candidates }) };
  }, [steps, candidates]);
  const isChoosingPart = parts.length === 0 || request === 'part';
  const isAsking = !isChoosingPart && (!state.isComplete || request === 'question');

  function updateSteps(nextSteps: KeyStep[]): void {
    setSteps(nextSteps);
    setRequest(undefined);
  }

  return {
    parts,
    responses,
    state,
    isChoosingPart,
    /** Undefined while the parts or the result are shown. */
    questionId: isAsking ? state.nextQuestionId : undefined,
    hasPhotoScores: candidates.length > 0,
    hasStarted: steps.length > 0,
    hasNewAnswers: getAnswers(responses).some(({ questionId }) => questionId !== initialResponse?.questionId),
    addStep: (step: KeyStep) => updateSteps([...steps, step]),
    removeResponse: (id: QuestionId) =>
      updateSteps(steps.filter((step) => typeof step === 'string' || step.questionId !== id)),
    undoStep: () => updateSteps(request ? steps : steps.slice(0, -1)),
    restartKey: () => updateSteps([]),
    requestQuestion: () => setRequest('question'),
    requestPart: () => setRequest('part'),
  };
}
