import { StyleSheet, View } from 'react-native';
import { useAppDispatch } from '../../hooks/useStore';
import { cancelTransfer, type Transfer } from '../../store';
import { radii, spacing, surfaces } from '../../styles/tokens';
import { Button } from '../base/Button';
import { ProgressBar } from '../base/ProgressBar';
import { Text } from '../base/Text';

const TITLES = { backup: 'Saving a backup', restore: 'Restoring your backup' };

export function TransferProgress({ kind, percent, isCancelled }: Transfer) {
  const dispatch = useAppDispatch();
  return (
    <View style={styles.card}>
      <View>
        <Text aria-live="polite" variant="rowTitle">
          {TITLES[kind]}
        </Text>
        <Text variant="caption">{`${percent}% done. Keep Leafmark open.`}</Text>
      </View>
      <ProgressBar fraction={percent / 100} />
      {/* Below the row that this card replaces, so that a double tap cannot reach it. */}
      <Button
        compact
        variant="secondary"
        label={isCancelled ? 'Stopping' : 'Cancel'}
        loading={isCancelled}
        onPress={() => dispatch(cancelTransfer())}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { ...surfaces.tinted, gap: spacing.ms, padding: spacing.md, borderRadius: radii.card },
});
