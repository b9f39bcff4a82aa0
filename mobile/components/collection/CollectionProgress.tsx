import { SPECIES } from '@leafmark/domain/catalogue';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../hooks/useStore';
import { selectUnreadableFindCount } from '../../store';
import { radii, spacing, surfaces } from '../../styles/tokens';
import { BackupReminder } from '../backup/BackupReminder';
import { Icon } from '../base/Icon';
import { Notice } from '../base/Notice';
import { ProgressBar } from '../base/ProgressBar';
import { Row } from '../base/Row';
import { SpringPressable } from '../base/SpringPressable';
import { Text } from '../base/Text';
import { formatFindCount } from '../find/labels';

export function CollectionProgress({ speciesCount, findCount }: { speciesCount: number; findCount: number }) {
  const navigation = useNavigation();
  const unreadableCount = useAppSelector(selectUnreadableFindCount);
  return (
    <>
      <SpringPressable onPress={() => navigation.navigate('Album')} style={styles.card}>
        <Row style={styles.totals}>
          <Text variant="subtitle">{`${speciesCount} of ${SPECIES.length} species`}</Text>
          <Text variant="label" color="textMuted">
            {formatFindCount(findCount)}
          </Text>
        </Row>
        <View style={styles.link}>
          <View style={styles.bar}>
            <ProgressBar fraction={speciesCount / SPECIES.length} />
          </View>
          <Text variant="chip" color="primaryDark">
            Your album
          </Text>
          <Icon name="chevron-right" size={16} />
        </View>
      </SpringPressable>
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
    gap: spacing.xs,
    padding: spacing.md,
    paddingVertical: spacing.ms,
    borderRadius: radii.card,
  },
  link: { flexDirection: 'row', alignItems: 'center' },
  bar: { flex: 1, marginRight: spacing.ms },
  totals: { alignItems: 'baseline', justifyContent: 'space-between' },
});
