import { useState } from 'react';
import { View } from 'react-native';
import { useEvictionRisk } from '../../hooks/useEvictionRisk';
import { useRestoreBackup } from '../../hooks/useRestoreBackup';
import { useAppSelector } from '../../hooks/useStore';
import { selectFinds, selectTransfer, selectUnreadableFindCount } from '../../store';
import { Notice } from '../base/Notice';
import { formatFindCount } from '../find/labels';
import { SettingsGroup } from '../settings/SettingsGroup';
import { SettingsRow } from '../settings/SettingsRow';
import { SaveBackupRow } from './SaveBackupRow';
import { StorageProtectionSheet } from './StorageProtectionSheet';

export function BackupSettings() {
  const unreadableCount = useAppSelector(selectUnreadableFindCount);
  const hasFinds = useAppSelector((state) => selectFinds(state).length > 0);
  const isTransferring = useAppSelector((state) => selectTransfer(state) !== null);
  const isEvictable = useEvictionRisk() !== undefined;
  const { startRestore, isRestoring, lossMessage } = useRestoreBackup();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <SettingsGroup
      title="Backup"
      footnote="Finds you haven’t shared are only on this device. Keep a backup somewhere else."
    >
      {unreadableCount > 0 && (
        <Notice
          tone="warning"
          title={`${formatFindCount(unreadableCount)} couldn’t be read`}
          message="Nothing has been deleted, but new backups and exports leave out what can’t be read. If you have an earlier backup, restore it."
        />
      )}
      <SaveBackupRow />
      {!isTransferring && (
        <SettingsRow
          icon="backup-restore"
          title="Restore a backup"
          description="Adds to your finds, without duplicates"
          loading={isRestoring}
          onPress={startRestore}
        />
      )}
      {lossMessage !== undefined && !isTransferring && (
        <View testID="restore-losses">
          <Notice
            tone="warning"
            title="Part of that backup couldn’t be read"
            message={`${lossMessage} If you have another backup, restore it too to fill the gaps.`}
          />
        </View>
      )}
      {isEvictable && hasFinds && (
        <SettingsRow
          icon="shield-check-outline"
          title="Keep your finds safe"
          description="This browser may clear them"
          trailingIcon="chevron-right"
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {isSheetOpen && <StorageProtectionSheet onClose={() => setIsSheetOpen(false)} />}
    </SettingsGroup>
  );
}
