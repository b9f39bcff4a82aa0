import { formatCount } from '@leafmark/domain/text';
import { useState } from 'react';
import { showSaveError } from '../../hooks/showToast';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { exportBackup, selectTransfer } from '../../store';
import { Notice } from '../base/Notice';
import { SettingsRow } from '../settings/SettingsRow';
import { TransferProgress } from './TransferProgress';

interface SaveBackupRowProps {
  onSaved?: () => void;
  onError?: (error: unknown) => void;
}

/** Shows the progress of any running backup or restore instead. */
export function SaveBackupRow({ onSaved, onError = showSaveError }: SaveBackupRowProps) {
  const dispatch = useAppDispatch();
  const transfer = useAppSelector(selectTransfer);
  const [missingPhotoCount, setMissingPhotoCount] = useState(0);

  async function saveBackup(): Promise<void> {
    const summary = await dispatch(exportBackup());
    setMissingPhotoCount(summary?.missingPhotoCount ?? 0);
    if (summary) onSaved?.();
  }

  if (transfer) return <TransferProgress {...transfer} />;
  return (
    <>
      <SettingsRow
        icon="archive-arrow-down-outline"
        title="Save a backup"
        description="Finds, photos and best scores in one file"
        onPress={() => void saveBackup().catch(onError)}
      />
      {missingPhotoCount > 0 && (
        <Notice
          tone="warning"
          title={`${formatCount(missingPhotoCount, 'photo')} couldn’t be read`}
          message="The backup has everything else. Keep any earlier backup too."
        />
      )}
    </>
  );
}
