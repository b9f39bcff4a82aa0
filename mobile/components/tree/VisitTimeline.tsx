import { formatFindDate, type Find } from '@leafmark/domain/finds';
import { formatGirth, getChoiceLabel } from '@leafmark/domain/trees';
import { FlatList, StyleSheet } from 'react-native';
import { useOpenFind } from '../../hooks/useOpenFind';
import { colors, radii, spacing, surfaces } from '../../styles/tokens';
import { Pressable } from '../base/Pressable';
import { Text } from '../base/Text';
import { FindThumbnail } from '../collection/FindThumbnail';
import { UNKNOWN_DATE_LABEL } from '../find/labels';

const THUMBNAIL_SIZE = 104;

function VisitCard({ visit, isCurrent }: { visit: Find; isCurrent: boolean }) {
  const openFind = useOpenFind();
  const details = [
    visit.girthCm && formatGirth(visit.girthCm),
    getChoiceLabel(visit, 'stage'),
    getChoiceLabel(visit, 'condition'),
  ].filter(Boolean);
  return (
    <Pressable
      testID="visit"
      role="button"
      disabled={isCurrent}
      onPress={() => openFind(visit)}
      style={({ pressed }) => [styles.card, isCurrent && styles.current, pressed && styles.pressed]}
    >
      <FindThumbnail find={visit} size={THUMBNAIL_SIZE} />
      <Text variant="label" style={[styles.text, styles.day]}>
        {formatFindDate(visit, 'D MMM YYYY') ?? UNKNOWN_DATE_LABEL}
      </Text>
      <Text variant="caption" style={styles.text}>
        {(isCurrent ? ['This visit', ...details] : details).join('\n')}
      </Text>
    </Pressable>
  );
}

export function VisitTimeline({ visits, currentId }: { visits: readonly Find[]; currentId: string }) {
  return (
    <FlatList
      horizontal
      data={visits}
      renderItem={({ item }) => <VisitCard visit={item} isCurrent={item.id === currentId} />}
      initialNumToRender={6}
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  card: {
    ...surfaces.outlined,
    flexGrow: 1,
    padding: spacing.xs,
    borderRadius: radii.control,
    borderWidth: 2,
  },
  current: { borderColor: colors.primary },
  pressed: { backgroundColor: colors.track },
  text: { paddingHorizontal: spacing.xs },
  day: { marginTop: spacing.xs },
});
