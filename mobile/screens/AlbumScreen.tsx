import { SPECIES } from '@leafmark/domain/catalogue';
import { sortAlbum } from '@leafmark/domain/guide';
import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from '../components/base/ProgressBar';
import { Screen } from '../components/base/Screen';
import { Text } from '../components/base/Text';
import { AlbumTile } from '../components/guide/AlbumTile';
import { MonthlyTreesLink } from '../components/guide/MonthlyTreesLink';
import { getTileColumnCount, SpeciesGrid } from '../components/guide/SpeciesGrid';
import { useFoundSpeciesIds } from '../hooks/useFoundSpeciesIds';
import { useScreenLayout } from '../hooks/useScreenLayout';
import { spacing } from '../styles/tokens';

export function AlbumScreen() {
  const navigation = useNavigation();
  const { contentPadding, contentWidth } = useScreenLayout();
  const foundIds = useFoundSpeciesIds();
  const openSpecies = useCallback(
    (speciesId: string) => navigation.navigate('SpeciesDetail', { speciesId, part: 'tree' }),
    [navigation],
  );

  return (
    <Screen title="Your album">
      <SpeciesGrid
        species={sortAlbum(foundIds)}
        columnCount={getTileColumnCount(contentWidth)}
        renderSpecies={(species) => (
          <AlbumTile species={species} isFound={foundIds.has(species.id)} onSelect={openSpecies} />
        )}
        contentContainerStyle={contentPadding}
        ListHeaderComponent={
          <View style={styles.header}>
            <Text variant="subtitle">{`${foundIds.size} of ${SPECIES.length} found`}</Text>
            <ProgressBar fraction={foundIds.size / SPECIES.length} />
            <Text variant="note" color="textMuted">
              {foundIds.size === SPECIES.length
                ? 'You’ve found every tree in the guide.'
                : 'A tree gets its colour when you find it. The easiest to find come next.'}
            </Text>
            <MonthlyTreesLink />
          </View>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.sm, marginBottom: spacing.ms } });
