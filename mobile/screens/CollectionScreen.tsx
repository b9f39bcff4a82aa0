import { countFindsBySpecies, filterFindsBySpecies, type Find } from '@leafmark/domain/finds';
import { searchFinds } from '@leafmark/domain/search';
import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { useMemo, useRef, useState } from 'react';
import { StyleSheet, View, type FlatList } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { EmptyState } from '../components/base/EmptyState';
import { Row } from '../components/base/Row';
import { Screen } from '../components/base/Screen';
import { SearchField } from '../components/base/SearchField';
import { Text } from '../components/base/Text';
import { CollectionProgress } from '../components/collection/CollectionProgress';
import { FindList } from '../components/collection/FindList';
import { SpeciesFilter } from '../components/collection/SpeciesFilter';
import { useFindsWhileFocused } from '../hooks/useFindsWhileFocused';
import { useOpenFind } from '../hooks/useOpenFind';
import { useRefreshFinds } from '../hooks/useRefreshFinds';
import { useScreenLayout } from '../hooks/useScreenLayout';
import { useStagedMatches } from '../hooks/useStagedMatches';
import { spacing } from '../styles/tokens';

export function CollectionScreen() {
  const navigation = useNavigation();
  const { contentPadding } = useScreenLayout();
  const openFind = useOpenFind();
  const refreshProps = useRefreshFinds();
  const finds = useFindsWhileFocused();
  const speciesCount = useMemo(() => countFindsBySpecies(finds).size, [finds]);
  const [query, setQuery] = useState('');
  const [speciesId, setSpeciesId] = useState<string>();
  const matches = useMemo(
    () => searchFinds(filterFindsBySpecies(finds, speciesId), query),
    [finds, speciesId, query],
  );
  const stagedMatches = useStagedMatches(matches, query);
  const listRef = useRef<FlatList<Find>>(null);
  useScrollToTop(listRef);

  function clearSearch(): void {
    setQuery('');
    setSpeciesId(undefined);
  }

  const header = (
    <View style={styles.header}>
      <CollectionProgress speciesCount={speciesCount} findCount={finds.length} />
      {finds.length > 0 && (
        <>
          <SearchField label="Search your finds" value={query} onChangeText={setQuery} />
          <Row style={styles.filters}>
            <SpeciesFilter finds={finds} speciesId={speciesId} onChange={setSpeciesId} />
            <Text aria-live="polite" variant="caption">
              {matches === finds ? 'Swipe left to delete' : `Showing ${matches.length} of ${finds.length}`}
            </Text>
          </Row>
        </>
      )}
    </View>
  );

  const emptyState =
    finds.length === 0 ? (
      <EmptyState
        icon="leaf"
        title="No finds yet"
        message="Photograph a leaf to start your collection. It’s saved even without a signal."
        action={{
          label: 'Identify a leaf',
          icon: 'camera-outline',
          onPress: () => navigation.navigate('Tabs', { screen: 'Identify' }),
        }}
      />
    ) : (
      <EmptyState
        icon="magnify"
        title="No finds match"
        message="Try another label or species."
        action={{ label: 'Show all finds', onPress: clearSearch }}
      />
    );

  return (
    <Screen title="Collection">
      <GestureHandlerRootView>
        <FindList
          ref={listRef}
          finds={stagedMatches}
          isSwipeable
          {...refreshProps}
          onOpen={openFind}
          contentContainerStyle={contentPadding}
          ListHeaderComponent={header}
          ListEmptyComponent={emptyState}
        />
      </GestureHandlerRootView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.ms, marginBottom: spacing.ms },
  filters: { alignItems: 'center', justifyContent: 'space-between' },
});
