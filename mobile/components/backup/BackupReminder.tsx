import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { showSaveError } from '../../hooks/showToast';
import { useEvictionRisk } from '../../hooks/useEvictionRisk';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { dismissBackupReminder, selectIsBackupDue } from '../../store';
import { Button } from '../base/Button';
import { Notice } from '../base/Notice';
import { Row } from '../base/Row';
import { StorageProtectionSheet } from './StorageProtectionSheet';

/** Shown only in a browser that may evict the only copy of some Finds. */
export function BackupReminder() {
  const dispatch = useAppDispatch();
  const isEvictable = useEvictionRisk() !== undefined;
  const isDue = useAppSelector((state) => isEvictable && selectIsBackupDue(state));
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isFocused = useIsFocused();

  return (
    <>
      {isDue && (
        <Notice tone="neutral" icon="shield-check-outline" title="This browser may clear your finds">
          <Row>
            <Button compact variant="secondary" label="Keep them safe" onPress={() => setIsSheetOpen(true)} />
            <Button
              compact
              variant="plain"
              label="Not now"
              onPress={() => void dispatch(dismissBackupReminder()).catch(showSaveError)}
            />
          </Row>
        </Notice>
      )}
      {isSheetOpen && isFocused && <StorageProtectionSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
