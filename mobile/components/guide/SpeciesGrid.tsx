import type { Species } from '@leafmark/domain/catalogue';
import type { ReactNode, Ref } from 'react';
import { FlatList, StyleSheet, View, type FlatListProps } from 'react-native';
import { spacing } from '../../styles/tokens';

const MIN_TILE_WIDTH = 108;

export function getTileColumnCount(contentWidth: number): number {
  return Math.max(2, Math.floor((contentWidth + spacing.sm) / (MIN_TILE_WIDTH + spacing.sm)));
}

interface SpeciesGridProps extends Pick<
  FlatListProps<Species[]>,
  'ListHeaderComponent' | 'ListEmptyComponent' | 'contentContainerStyle'
> {
  species: readonly Species[];
  columnCount: number;
  renderSpecies: (species: Species) => ReactNode;
  ref?: Ref<FlatList<Species[]>>;
}

const RowGap = () => <View style={styles.gap} />;

/** Builds its own rows, because changing `numColumns` remounts a FlatList and the controls in its header. */
export function SpeciesGrid({ species, columnCount, renderSpecies, ...listProps }: SpeciesGridProps) {
  const rows = Array.from({ length: Math.ceil(species.length / columnCount) }, (_, rowIndex) =>
    species.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  );
  return (
    <FlatList
      {...listProps}
      data={rows}
      keyExtractor={(row) => row[0]!.id}
      renderItem={({ item: row }) => (
        <View style={styles.row}>
          {Array.from({ length: columnCount }, (_, index) => (
            <View key={row[index]?.id ?? index} style={styles.cell}>
              {row[index] && renderSpecies(row[index])}
            </View>
          ))}
        </View>
      )}
      ItemSeparatorComponent={RowGap}
      initialNumToRender={columnCount === 1 ? 6 : 4}
      maxToRenderPerBatch={columnCount === 1 ? 4 : 2}
      windowSize={3}
      keyboardShouldPersistTaps="handled"
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  cell: { flex: 1 },
  gap: { height: spacing.sm },
});
