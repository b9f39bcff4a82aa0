import { getSpecies } from '@leafmark/domain/catalogue';
import type { Find } from '@leafmark/domain/finds';
import { getTreeId, listVisits } from '@leafmark/domain/trees';
import { StyleSheet, View } from 'react-native';
import { useOpenFind } from '../../hooks/useOpenFind';
import { useAppSelector } from '../../hooks/useStore';
import { selectFinds, selectIsReadyToReview } from '../../store';
import { spacing } from '../../styles/tokens';
import { Button } from '../base/Button';
import { Sheet } from '../base/Sheet';
import { Text } from '../base/Text';
import { FindListSheet } from '../collection/FindListSheet';
import { FindThumbnail } from '../collection/FindThumbnail';
import { FindFacts } from '../find/FindFacts';
import { formatFindCount, getFindTitle } from '../find/labels';
import { ShareChip } from '../find/ShareChip';

/** Summarizes the Find under a pin, or lists them if there are several. */
export function PinSheet({ finds, onClose }: { finds: readonly Find[]; onClose: () => void }) {
  const openFind = useOpenFind();
  const [find] = finds;
  const isReadyToReview = useAppSelector((state) => find && selectIsReadyToReview(state, find.id));
  const visitCount = useAppSelector((state) =>
    find ? listVisits(selectFinds(state), getTreeId(find)).length : 0,
  );
  if (!find) return null;
  if (finds.length > 1)
    return <FindListSheet title={`${formatFindCount(finds.length)} here`} finds={finds} onClose={onClose} />;

  return (
    <Sheet title={getFindTitle(find)} onClose={onClose}>
      <View style={styles.summary}>
        <FindThumbnail find={find} size={96} />
        <View style={styles.text}>
          {find.label !== undefined && <Text variant="bodyStrong">{find.label}</Text>}
          {find.speciesId !== undefined && (
            <Text variant="scientific">{getSpecies(find.speciesId).scientificName}</Text>
          )}
          {visitCount > 1 && <Text variant="label">{visitCount} visits</Text>}
          <View style={styles.summary}>
            <ShareChip find={find} />
          </View>
        </View>
      </View>
      <FindFacts find={find} />
      <Button
        label={isReadyToReview ? 'Review matches' : 'Open find'}
        compact
        onPress={() => {
          onClose();
          openFind(find);
        }}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.ms },
  text: { flex: 1, gap: spacing.xs },
});
