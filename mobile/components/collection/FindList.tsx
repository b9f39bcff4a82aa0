import type { Find } from '@leafmark/domain/finds';
import { useCallback, type Ref } from 'react';
import { FlatList, StyleSheet, View, type FlatListProps } from 'react-native';
import { spacing } from '../../styles/tokens';
import { FindRow } from './FindRow';
import { SwipeableFindRow } from './SwipeableFindRow';

interface FindListProps extends Pick<
  FlatListProps<Find>,
  'ListHeaderComponent' | 'ListEmptyComponent' | 'contentContainerStyle' | 'refreshing' | 'onRefresh'
> {
  finds: readonly Find[];
  /** Needs a GestureHandlerRootView above the list. */
  isSwipeable?: boolean;
  /** Makes the rows checkboxes. */
  selectedIds?: ReadonlySet<string>;
  /** Must be stable, or every row renders again. */
  onOpen: (find: Find) => void;
  ref?: Ref<FlatList<Find>>;
}

const RowGap = () => <View style={styles.gap} />;

export function FindList({ finds, isSwipeable, selectedIds, onOpen, ...listProps }: FindListProps) {
  const RowComponent = isSwipeable ? SwipeableFindRow : FindRow;
  const renderRow = useCallback(
    ({ item }: { item: Find }) => (
      <RowComponent find={item} isSelected={selectedIds?.has(item.id)} onOpen={onOpen} />
    ),
    [RowComponent, selectedIds, onOpen],
  );
  return (
    <FlatList
      {...listProps}
      data={finds}
      renderItem={renderRow}
      ItemSeparatorComponent={RowGap}
      initialNumToRender={5}
      maxToRenderPerBatch={4}
      windowSize={3}
      keyboardShouldPersistTaps="handled"
    />
  );
}

const styles = StyleSheet.create({ gap: { height: spacing.sm } });
