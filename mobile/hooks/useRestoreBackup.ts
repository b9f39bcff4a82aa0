import { formatCount } from '@leafmark/domain/text';
import { useState } from 'react';
import { describeError, restoreBackup, type RestoreSummary } from '../store';
import { showToast } from './showToast';
import { useExclusiveAction } from './useExclusiveAction';
import { useAppDispatch } from './useStore';

function describeRestored({ addedCount, updatedCount, unchangedCount }: RestoreSummary): string {
  const phrases = Object.entries({ added: addedCount, updated: updatedCount, 'already here': unchangedCount })
    .filter(([, count]) => count > 0)
    .map(([outcome, count]) => `${count} ${outcome}`);
  return `Finds: ${phrases.join(', ') || 'none added'}.`;
}

function describeLosses({ unreadableCount, missingPhotoCount }: RestoreSummary): string | undefined {
  const phrases = Object.entries({ find: unreadableCount, photo: missingPhotoCount })
    .filter(([, count]) => count > 0)
    .map(([noun, count]) => formatCount(count, noun));
  if (phrases.length === 0) return undefined;
  return `${phrases.join(' and ')} ${unreadableCount + missingPhotoCount === 1 ? 'was' : 'were'} missing or damaged.`;
}

function showRestoreError(error: unknown): void {
  showToast('error', 'That wasn’t restored', describeError(error));
}

/** Outcomes are toasts, which still show if the user has left the screen. `lossMessage` outlasts its toast. */
export function useRestoreBackup() {
  const dispatch = useAppDispatch();
  const { runAction, isRunning } = useExclusiveAction(showRestoreError);
  const [lossMessage, setLossMessage] = useState<string>();

  async function restoreAndReport(): Promise<void> {
    const summary = await dispatch(restoreBackup());
    if (!summary) return;
    const restored = describeRestored(summary);
    const losses = describeLosses(summary);
    setLossMessage(losses);
    if (summary.isStopped) showToast('error', 'Restore stopped', `${restored} Restore again to finish.`);
    else if (losses) showToast('error', 'Backup partly restored', `${restored} ${losses}`);
    else showToast('success', 'Backup restored', restored);
  }

  return { startRestore: () => runAction(restoreAndReport), isRestoring: isRunning, lossMessage };
}
