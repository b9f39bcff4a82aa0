import type { Species } from '@leafmark/domain/catalogue';
import { searchSpecies, type SpeciesFilter } from '@leafmark/domain/search';
import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { useCallback, useMemo, useRef, useState } from 'react';
import { StyleSheet, View, type FlatList } from 'react-native';
import { EmptyState } from '../components/base/EmptyState';
import { Screen } from '../components/base/Screen';
import { SearchField } from '../components/base/SearchField';
import { Text } from '../components/base/Text';
import { GuideFilters } from '../components/guide/GuideFilters';
import { SpeciesList } from '../components/guide/SpeciesList';
import { LeafKeyButton } from '../components/identify/LeafKeyButton';
import { useScreenLayout } from '../hooks/useScreenLayout';
import { useStagedMatches } from '../hooks/useStagedMatches';
import { useAppSelector } from '../hooks/useStore';
import { selectFindCountsBySpecies } from '../store';
import { spacing } from '../styles/tokens';

const headerActions = <LeafKeyButton />;

export function GuideScreen() {
  const navigation = useNavigation();
  const { contentPadding } = useScreenLayout();
  const findCounts = useAppSelector(selectFindCountsBySpecies);
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<SpeciesFilter>({});
  const matches = useMemo(() => searchSpecies(query, filter), [query, filter]);
  const openSpecies = useCallback(
    (speciesId: string) => navigation.navigate('SpeciesDetail', { speciesId }),
    [navigation],
  );
  const stagedMatches = useStagedMatches(matches, matches);
  const listRef = useRef<FlatList<Species>>(null);
  useScrollToTop(listRef);

  function clearSearch(): void {
    setQuery('');
    setFilter({});
  }

  return (
    <Screen title="Guide" headerActions={headerActions}>
      <SpeciesList
        ref={listRef}
        species={stagedMatches}
        getBadge={(speciesId) => (findCounts.has(speciesId) ? 'Found' : undefined)}
        onSelect={openSpecies}
        contentContainerStyle={contentPadding}
        ListHeaderComponent={
          <View style={styles.controls}>
            <SearchField label="Search trees" value={query} onChangeText={setQuery} />
            <GuideFilters filter={filter} onChange={setFilter} />
            <Text aria-live="polite" variant="eyebrow">{`${matches.length} species`}</Text>
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            icon="magnify"
            title="No trees match"
            message="Try another name, or fewer filters."
            action={{ label: 'Show all trees', onPress: clearSearch }}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ controls: { gap: spacing.ms, marginBottom: spacing.sm } });
