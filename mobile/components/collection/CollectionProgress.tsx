import { SPECIES } from '@leafmark/domain/catalogue';
import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../hooks/useStore';
import { selectUnreadableFindCount } from '../../store';
import { radii, spacing, surfaces } from '../../styles/tokens';
import { BackupReminder } from '../backup/BackupReminder';
import { Notice } from '../base/Notice';
import { ProgressBar } from '../base/ProgressBar';
import { Row } from '../base/Row';
import { Text } from '../base/Text';
import { formatFindCount } from '../find/labels';

export function CollectionProgress({ speciesCount, findCount }: { speciesCount: number; findCount: number }) {
  const unreadableCount = useAppSelector(selectUnreadableFindCount);
  return (
    <>
      <View accessible style={styles.card}>
        <Row style={styles.totals}>
          <Text variant="subtitle">{`${speciesCount} of ${SPECIES.length} species`}</Text>
          <Text variant="label" color="textMuted">
            {formatFindCount(findCount)}
          </Text>
        </Row>
        <ProgressBar fraction={speciesCount / SPECIES.length} />
      </View>
      {unreadableCount > 0 && (
        <Notice
          tone="warning"
          title={`${formatFindCount(unreadableCount)} couldn’t be read`}
          message="Nothing has been deleted, and your other finds are fine. If you have a backup, restore it in Settings."
        />
      )}
      <BackupReminder />
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    ...surfaces.tinted,
    gap: spacing.sm,
    padding: spacing.md,
    paddingTop: spacing.ms,
    borderRadius: radii.card,
  },
  totals: { alignItems: 'baseline', justifyContent: 'space-between' },
});
