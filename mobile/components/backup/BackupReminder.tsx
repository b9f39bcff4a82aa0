import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { showSaveError } from '../../hooks/showToast';
import { useEvictionRisk } from '../../hooks/useEvictionRisk';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { dismissBackupReminder, selectIsBackupDue } from '../../store';
import { radii, spacing, tones } from '../../styles/tokens';
import { Button } from '../base/Button';
import { IconButton } from '../base/IconButton';
import { Text } from '../base/Text';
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
        <View aria-live="polite" style={styles.reminder}>
          <Text variant="caption" color="text" style={styles.text}>
            This browser may clear your finds
          </Text>
          <Button
            label="Keep them safe"
            variant="plain"
            compact
            onPress={() => setIsSheetOpen(true)}
            style={styles.action}
          />
          <IconButton
            icon="close"
            label="Not now"
            variant="plain"
            onPress={() => void dispatch(dismissBackupReminder()).catch(showSaveError)}
          />
        </View>
      )}
      {isSheetOpen && isFocused && <StorageProtectionSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  reminder: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: tones.neutral.border,
    backgroundColor: tones.neutral.fill,
  },
  text: { flex: 1, paddingVertical: spacing.sm, paddingLeft: spacing.ms },
  action: { maxWidth: '50%', paddingRight: 0 },
});
