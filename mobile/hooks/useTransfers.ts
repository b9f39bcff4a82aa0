import { useState } from 'react';
import { describeError, restoreBackup, selectFinds, type RestoreSummary } from '../store';
import { exportBackup, exportFinds } from '../store/transfer/exportFinds';
import { showToast } from './showToast';
import { useExclusiveAction } from './useExclusiveAction';
import { useAppDispatch, useAppSelector } from './useStore';

export type TransferKind = 'backup' | 'restore' | 'csv' | 'geojson';

function describeRestore({ addedCount, updatedCount, unchangedCount }: RestoreSummary): string {
  const phrases = Object.entries({ added: addedCount, updated: updatedCount, 'already here': unchangedCount })
    .filter(([, count]) => count > 0)
    .map(([outcome, count]) => `${count} ${outcome}`);
  return phrases.length > 0 ? `Finds: ${phrases.join(', ')}.` : 'It had no finds in it.';
}

/** Runs one export or restore at a time. Outcomes are toasts, which still show if the user has left the screen. */
export function useTransfers() {
  const dispatch = useAppDispatch();
  const hasFinds = useAppSelector((state) => selectFinds(state).length > 0);
  const { runAction, isRunning } = useExclusiveAction();
  const [activeKind, setActiveKind] = useState<TransferKind>();
  const [percent, setPercent] = useState<number>();
  const reportProgress = (fraction: number) => setPercent(Math.floor(fraction * 100));

  async function restoreAndReport(): Promise<void> {
    try {
      const summary = await dispatch(restoreBackup(reportProgress));
      if (summary) showToast('success', 'Backup restored', describeRestore(summary));
    } catch (error) {
      showToast('error', 'That wasn’t restored', describeError(error));
    }
  }

  async function runTransfer(kind: TransferKind): Promise<void> {
    setActiveKind(kind);
    setPercent(undefined);
    if (kind === 'restore') await restoreAndReport();
    else if (kind === 'backup') await dispatch(exportBackup(reportProgress));
    else if (hasFinds) await dispatch(exportFinds(kind));
    else showToast('error', 'Nothing to export yet', 'Identify a leaf to start your collection.');
  }

  return {
    transfer: isRunning ? { kind: activeKind, percent } : undefined,
    startTransfer: (kind: TransferKind) => runAction(() => runTransfer(kind)),
  };
}
