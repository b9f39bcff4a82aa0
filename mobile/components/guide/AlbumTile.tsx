import type { Species } from '@leafmark/domain/catalogue';
import { Image } from 'expo-image';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { TREE_CUTOUTS } from '../../assets/species/cutouts';
import { colors } from '../../styles/tokens';
import { SpeciesTile } from './SpeciesTile';

interface AlbumTileProps {
  species: Species;
  isFound: boolean;
  onSelect: (speciesId: string) => void;
}

export const AlbumTile = memo(function AlbumTile({ species, isFound, onSelect }: AlbumTileProps) {
  return (
    <SpeciesTile species={species} onSelect={onSelect}>
      <Image
        source={TREE_CUTOUTS[species.id]}
        accessible
        accessibilityLabel={isFound ? 'Found:' : 'Not found yet:'}
        tintColor={isFound ? undefined : colors.borderStrong}
        contentFit="contain"
        draggable={false}
        style={StyleSheet.absoluteFill}
      />
    </SpeciesTile>
  );
});
