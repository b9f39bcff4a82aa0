import { formatFindDate, type Find } from '@leafmark/domain/finds';
import { findNearbyTree, getTreeId } from '@leafmark/domain/trees';
import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { showToast } from '../../hooks/showToast';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useFindsWhileFocused } from '../../hooks/useFindsWhileFocused';
import { useAppDispatch } from '../../hooks/useStore';
import { editFind, separateTree } from '../../store';
import { spacing } from '../../styles/tokens';
import { Button } from '../base/Button';
import { Notice } from '../base/Notice';
import { Row } from '../base/Row';
import { Text } from '../base/Text';
import { FindThumbnail } from '../collection/FindThumbnail';
import { getFindName } from '../find/labels';

/** Offers to make `find` a visit to a known tree of its species that stands within a few metres. */
export const NearbyTreeNotice = memo(function NearbyTreeNotice({ find }: { find: Find }) {
  const dispatch = useAppDispatch();
  const finds = useFindsWhileFocused();
  const nearbyTree = useMemo(() => findNearbyTree(find, finds), [find, finds]);
  const { runAction } = useExclusiveAction();
  if (!nearbyTree) return null;

  const { visit, distanceM } = nearbyTree;
  const place = distanceM < 1.5 ? 'at this spot' : `${Math.round(distanceM)} m from here`;
  const day = formatFindDate(visit, ' [on] D MMMM YYYY') ?? '';

  async function linkVisit(): Promise<void> {
    await dispatch(editFind(find.id, { treeId: getTreeId(visit), site: find.site ?? visit.site }));
    showToast('success', 'Added to that tree’s visits');
  }

  return (
    <Notice tone="neutral" icon="history" title="Is this the same tree?">
      <View style={styles.visit}>
        <Text
          variant="note"
          style={styles.text}
        >{`You recorded “${getFindName(visit)}” ${place}${day}.`}</Text>
        {visit.photoLocalUri !== undefined && <FindThumbnail find={visit} size={56} />}
      </View>
      <Row>
        <Button label="Same tree" compact onPress={() => runAction(linkVisit)} />
        <Button
          label="A different one"
          variant="secondary"
          compact
          onPress={() => runAction(() => dispatch(separateTree(find.id)))}
        />
      </Row>
    </Notice>
  );
});

const styles = StyleSheet.create({
  visit: { flexDirection: 'row', gap: spacing.sm },
  text: { flex: 1 },
});
