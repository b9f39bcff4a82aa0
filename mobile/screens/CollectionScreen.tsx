import { countFindsBySpecies, type Find } from '@leafmark/domain/finds';
import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { useCallback, useMemo, useRef, useState } from 'react';
import { StyleSheet, View, type FlatList } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Button } from '../components/base/Button';
import { EmptyState } from '../components/base/EmptyState';
import { FilterChip } from '../components/base/FilterChip';
import { IconButton } from '../components/base/IconButton';
import { Row } from '../components/base/Row';
import { Screen } from '../components/base/Screen';
import { SearchField } from '../components/base/SearchField';
import { Text } from '../components/base/Text';
import { CollectionProgress } from '../components/collection/CollectionProgress';
import { ExportSheet } from '../components/collection/ExportSheet';
import { FilterSheet } from '../components/collection/FilterSheet';
import { FindList } from '../components/collection/FindList';
import { SelectionActions } from '../components/collection/SelectionActions';
import { SpeciesFilter } from '../components/collection/SpeciesFilter';
import { useCollectionView } from '../hooks/useCollectionView';
import { useFindsWhileFocused } from '../hooks/useFindsWhileFocused';
import { useOpenFind } from '../hooks/useOpenFind';
import { useRefreshFinds } from '../hooks/useRefreshFinds';
import { useScreenLayout } from '../hooks/useScreenLayout';
import { useSelection } from '../hooks/useSelection';
import { useStagedMatches } from '../hooks/useStagedMatches';
import { sizes, spacing } from '../styles/tokens';

export function CollectionScreen() {
  const navigation = useNavigation();
  const { contentPadding } = useScreenLayout();
  const openFind = useOpenFind();
  const refreshProps = useRefreshFinds();
  const finds = useFindsWhileFocused();
  const speciesCount = useMemo(() => countFindsBySpecies(finds).size, [finds]);
  const listRef = useRef<FlatList<Find>>(null);
  useScrollToTop(listRef);
  const { query, setQuery, filter, setFilter, order, setOrder, matches } = useCollectionView(
    useCallback(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), []),
  );
  const stagedMatches = useStagedMatches(matches, query);
  const { selectedIds, setSelectedIds, toggleItem, endSelection } = useSelection();
  // An action never reaches a Find that the search or filter hides.
  const selectedFinds = selectedIds && matches.filter(({ id }) => selectedIds.has(id));
  const isAllSelected = matches.length > 0 && selectedFinds?.length === matches.length;
  const [selectionBarHeight, setSelectionBarHeight] = useState(0);
  const [openSheet, setOpenSheet] = useState<'filter' | 'export'>();
  const closeSheet = () => setOpenSheet(undefined);
  const choiceCount = [filter.site !== undefined, filter.status, filter.dayRange, order !== 'newest'].filter(
    Boolean,
  ).length;

  function clearSearch(): void {
    setQuery('');
    setFilter({});
  }

  const hint = selectedIds ? 'Tap finds to select them' : 'Swipe left to delete';
  const selectButton = (finds.length > 0 || selectedIds) && (
    <Button
      label={selectedIds ? 'Cancel' : 'Select'}
      variant="plain"
      compact
      onPress={() => setSelectedIds(selectedIds ? undefined : new Set())}
    />
  );

  const header = (
    <View style={styles.header}>
      <CollectionProgress speciesCount={speciesCount} findCount={finds.length} />
      {finds.length > 0 && (
        <>
          <View style={styles.searchRow}>
            <View style={styles.search}>
              <SearchField label="Search your finds" value={query} onChangeText={setQuery} />
            </View>
            <IconButton
              icon="tray-arrow-down"
              label="Export finds"
              disabled={matches.length === 0}
              onPress={() => setOpenSheet('export')}
              style={styles.exportButton}
            />
          </View>
          <Row>
            <SpeciesFilter
              finds={finds}
              speciesId={filter.speciesId}
              onChange={(speciesId) => setFilter({ ...filter, speciesId })}
            />
            <FilterChip
              role="button"
              icon="tune-variant"
              label={choiceCount > 0 ? `Sort and filter · ${choiceCount}` : 'Sort and filter'}
              selected={choiceCount > 0}
              onPress={() => setOpenSheet('filter')}
            />
          </Row>
          <Text aria-live="polite" variant="caption">
            {matches.length < finds.length ? `Showing ${matches.length} of ${finds.length}` : hint}
          </Text>
        </>
      )}
    </View>
  );

  const emptyState =
    finds.length === 0 ? (
      <EmptyState
        icon="leaf"
        title="No finds yet"
        message="Photograph a leaf, flower or fruit to start your collection. It’s saved even without a signal."
        action={{
          label: 'Identify a tree',
          icon: 'camera-outline',
          onPress: () => navigation.navigate('Tabs', { screen: 'Identify' }),
        }}
      />
    ) : (
      <EmptyState
        icon="magnify"
        title="No finds match"
        message="Try other words, or fewer filters."
        action={{ label: 'Show all finds', onPress: clearSearch }}
      />
    );

  return (
    <Screen title="Collection" headerActions={selectButton}>
      <GestureHandlerRootView>
        <FindList
          ref={listRef}
          finds={stagedMatches}
          isSwipeable
          {...refreshProps}
          selectedIds={selectedIds}
          onOpen={selectedIds ? toggleItem : openFind}
          contentContainerStyle={[
            contentPadding,
            selectedIds && { paddingBottom: contentPadding.paddingBottom + selectionBarHeight },
          ]}
          ListHeaderComponent={header}
          ListEmptyComponent={emptyState}
        />
      </GestureHandlerRootView>
      {selectedFinds && (
        <SelectionActions
          finds={selectedFinds}
          isAllSelected={isAllSelected}
          onToggleAll={() => setSelectedIds(new Set(isAllSelected ? [] : matches.map(({ id }) => id)))}
          onLayout={({ nativeEvent }) => setSelectionBarHeight(nativeEvent.layout.height)}
          onFinish={endSelection}
        />
      )}
      {openSheet === 'export' && (
        <ExportSheet finds={selectedFinds?.length ? selectedFinds : matches} onClose={closeSheet} />
      )}
      {openSheet === 'filter' && (
        <FilterSheet
          finds={finds}
          matchCount={matches.length}
          filter={filter}
          order={order}
          onFilterChange={setFilter}
          onOrderChange={setOrder}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.ms, marginBottom: spacing.ms },
  searchRow: { flexDirection: 'row', gap: spacing.sm },
  search: { flex: 1 },
  exportButton: { width: sizes.input, height: sizes.input },
});
