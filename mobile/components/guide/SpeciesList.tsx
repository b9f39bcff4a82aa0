import type { Species } from '@leafmark/domain/catalogue';
import type { Ref } from 'react';
import { FlatList, StyleSheet, View, type FlatListProps } from 'react-native';
import { spacing } from '../../styles/tokens';
import { SpeciesRow } from './SpeciesRow';

interface SpeciesListProps extends Pick<
  FlatListProps<Species>,
  'ListHeaderComponent' | 'ListEmptyComponent' | 'contentContainerStyle'
> {
  species: readonly Species[];
  getBadge?: (speciesId: string) => string | undefined;
  /** Must be stable, or every row renders again. */
  onSelect: (speciesId: string) => void;
  ref?: Ref<FlatList<Species>>;
}

const RowGap = () => <View style={styles.gap} />;

export function SpeciesList({ species, getBadge, onSelect, ...listProps }: SpeciesListProps) {
  return (
    <FlatList
      {...listProps}
      data={species}
      renderItem={({ item }) => <SpeciesRow species={item} badge={getBadge?.(item.id)} onSelect={onSelect} />}
      ItemSeparatorComponent={RowGap}
      initialNumToRender={6}
      maxToRenderPerBatch={4}
      windowSize={3}
      keyboardShouldPersistTaps="handled"
    />
  );
}

const styles = StyleSheet.create({ gap: { height: spacing.sm } });
