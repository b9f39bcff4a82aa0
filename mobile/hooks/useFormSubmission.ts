import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { describeError } from '../store';
import { useExclusiveAction } from './useExclusiveAction';

/** Runs one submission at a time and keeps its failure as a message to show beside the field. */
export function useFormSubmission() {
  const [error, setError] = useState<string>();
  const { runAction, isRunning } = useExclusiveAction((cause) => {
    setError(describeError(cause));
    AccessibilityInfo.announceForAccessibility(describeError(cause));
  });
  const clearError = () => setError(undefined);

  function submitForm(action: () => Promise<unknown>): void {
    clearError();
    runAction(action);
  }

  return { submitForm, isSubmitting: isRunning, error, clearError };
}
