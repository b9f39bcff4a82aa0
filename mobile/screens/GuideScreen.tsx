import { BROADLEAF_PARTS, type Species, type SpeciesPart } from '@leafmark/domain/catalogue';
import { findQueryPart, searchSpecies, type SpeciesFilter } from '@leafmark/domain/search';
import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { useCallback, useMemo, useRef, useState } from 'react';
import { StyleSheet, View, type FlatList } from 'react-native';
import { EmptyState } from '../components/base/EmptyState';
import { FilterChip } from '../components/base/FilterChip';
import { Row } from '../components/base/Row';
import { Screen } from '../components/base/Screen';
import { SearchField } from '../components/base/SearchField';
import { SegmentedTabs } from '../components/base/SegmentedTabs';
import { Text } from '../components/base/Text';
import { AlphabetButton } from '../components/guide/AlphabetButton';
import { GuideFilters } from '../components/guide/GuideFilters';
import { PART_LABELS } from '../components/guide/labels';
import { MonthlyTreesLink } from '../components/guide/MonthlyTreesLink';
import { getTileColumnCount } from '../components/guide/SpeciesGrid';
import { SpeciesList } from '../components/guide/SpeciesList';
import { TreeKeyButton } from '../components/identify/TreeKeyButton';
import { useFoundSpeciesIds } from '../hooks/useFoundSpeciesIds';
import { useScreenLayout } from '../hooks/useScreenLayout';
import { useStagedMatches } from '../hooks/useStagedMatches';
import { sizes, spacing } from '../styles/tokens';

const headerActions = <TreeKeyButton />;
const PART_OPTIONS = BROADLEAF_PARTS.map((value) => ({ value, label: PART_LABELS[value] }));

export function GuideScreen() {
  const navigation = useNavigation();
  const { contentPadding, contentWidth } = useScreenLayout(sizes.galleryWidth);
  const foundIds = useFoundSpeciesIds();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<SpeciesFilter>({});
  const [isGrid, setIsGrid] = useState(false);
  const [part, setPart] = useState<SpeciesPart>('leaf');
  const matches = useMemo(() => searchSpecies(query, filter), [query, filter]);
  const columnCount = isGrid ? getTileColumnCount(contentWidth) : 1;
  const stagedMatches = useStagedMatches(matches, matches, columnCount);
  const shownPart = isGrid ? part : findQueryPart(query);
  const openSpecies = useCallback(
    (speciesId: string) =>
      navigation.navigate('SpeciesDetail', { speciesId, ...(shownPart && { part: shownPart }) }),
    [navigation, shownPart],
  );
  const listRef = useRef<FlatList<Species[]>>(null);
  useScrollToTop(listRef);

  // A query and a letter are two ways to reach a name, so each replaces the other.
  function changeQuery(nextQuery: string): void {
    setQuery(nextQuery);
    setPart(findQueryPart(nextQuery) ?? part);
    if (filter.initial !== undefined) setFilter({ ...filter, initial: undefined });
  }

  function changeInitial(initial: string | undefined): void {
    setQuery('');
    setFilter({ ...filter, initial });
  }

  function clearSearch(): void {
    setQuery('');
    setFilter({});
  }

  return (
    <Screen title="Guide" headerActions={headerActions}>
      <SpeciesList
        ref={listRef}
        species={stagedMatches}
        columnCount={columnCount}
        part={shownPart}
        getBadge={(speciesId) => (foundIds.has(speciesId) ? 'Found' : undefined)}
        onSelect={openSpecies}
        contentContainerStyle={contentPadding}
        ListHeaderComponent={
          <View style={styles.controls}>
            <SearchField
              label="Search trees"
              placeholder="A name, or “red berries”"
              value={query}
              onChangeText={changeQuery}
            />
            <GuideFilters filter={filter} onChange={setFilter} />
            {query === '' && <MonthlyTreesLink />}
            <Row style={styles.toolbar}>
              <Text
                aria-live="polite"
                variant="eyebrow"
                style={styles.count}
              >{`${matches.length} species`}</Text>
              <AlphabetButton initial={filter.initial} onChange={changeInitial} />
              <FilterChip
                label="Pictures"
                icon="view-grid-outline"
                selected={isGrid}
                onPress={() => setIsGrid(!isGrid)}
              />
            </Row>
            {isGrid && (
              <SegmentedTabs label="Part to show" options={PART_OPTIONS} value={part} onChange={setPart} />
            )}
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            icon="magnify"
            title="No trees match"
            message="Try a name, something you can see, such as “black buds” or “catkins”, or fewer filters."
            action={{ label: 'Show all trees', onPress: clearSearch }}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.sm, marginBottom: spacing.sm },
  toolbar: { alignItems: 'center' },
  count: { flexGrow: 1 },
});
