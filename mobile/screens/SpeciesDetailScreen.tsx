import { getSpecies, isSpeciesId } from '@leafmark/domain/catalogue';
import { StyleSheet, View } from 'react-native';
import { BelowFold } from '../components/base/BelowFold';
import { NotFoundScreen } from '../components/base/NotFoundScreen';
import { ScrollScreen } from '../components/base/ScrollScreen';
import { Text } from '../components/base/Text';
import { SpeciesFinds } from '../components/collection/SpeciesFinds';
import { AddFindButton } from '../components/guide/AddFindButton';
import { LookAlikes } from '../components/guide/LookAlikes';
import { PlateCarousel } from '../components/guide/PlateCarousel';
import { SpeciesFacts } from '../components/guide/SpeciesFacts';
import { SpeciesPhotos } from '../components/guide/SpeciesPhotos';
import { ChooseSpeciesButton } from '../components/identify/ChooseSpeciesButton';
import type { StackScreenProps } from '../navigation/routes';
import { spacing } from '../styles/tokens';

export function SpeciesDetailScreen({ route }: StackScreenProps<'SpeciesDetail'>) {
  const { speciesId, findId } = route.params;
  if (!isSpeciesId(speciesId))
    return (
      <NotFoundScreen
        title="This tree isn’t in the guide"
        message="Check the link, or search for the tree by name."
      />
    );

  const species = getSpecies(speciesId);
  const footer =
    findId === undefined ? (
      <AddFindButton speciesId={speciesId} />
    ) : (
      <ChooseSpeciesButton speciesId={speciesId} findId={findId} />
    );
  return (
    <ScrollScreen key={speciesId} title="Field guide" footer={footer}>
      <View style={styles.names}>
        <Text variant="eyebrow">{species.family}</Text>
        <Text variant="panelTitle">{species.commonName}</Text>
        <Text variant="scientific" selectable>
          {species.scientificName}
        </Text>
      </View>
      <PlateCarousel species={species} />
      <BelowFold>
        <SpeciesFacts species={species} />
        <LookAlikes speciesId={speciesId} findId={findId} />
        <SpeciesPhotos species={species} />
        <SpeciesFinds speciesId={speciesId} />
      </BelowFold>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ names: { paddingHorizontal: spacing.xs } });
