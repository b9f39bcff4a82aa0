import {
  BROADLEAF_PARTS,
  getEquivalentPart,
  getSpecies,
  getSpeciesParts,
  isSpeciesId,
} from '@leafmark/domain/catalogue';
import { StyleSheet, View } from 'react-native';
import { BelowFold } from '../components/base/BelowFold';
import { NotFoundScreen } from '../components/base/NotFoundScreen';
import { Row } from '../components/base/Row';
import { ScrollScreen } from '../components/base/ScrollScreen';
import { Text } from '../components/base/Text';
import { SpeciesFinds } from '../components/collection/SpeciesFinds';
import { AddFindButton } from '../components/guide/AddFindButton';
import { LookAlikes } from '../components/guide/LookAlikes';
import { PlateCarousel } from '../components/guide/PlateCarousel';
import { PoisonMark } from '../components/guide/PoisonMark';
import { SpeciesFacts } from '../components/guide/SpeciesFacts';
import { SpeciesPhotos } from '../components/guide/SpeciesPhotos';
import { ChooseSpeciesButton } from '../components/identify/ChooseSpeciesButton';
import type { StackScreenProps } from '../navigation/routes';
import { spacing } from '../styles/tokens';

export function SpeciesDetailScreen({ route }: StackScreenProps<'SpeciesDetail'>) {
  const { speciesId, findId, part } = route.params;
  if (!isSpeciesId(speciesId))
    return (
      <NotFoundScreen
        title="This tree isn’t in the guide"
        message="Check the link, or search for the tree by name."
      />
    );

  const species = getSpecies(speciesId);
  const knownPart = [...BROADLEAF_PARTS, ...getSpeciesParts(species)].find((candidate) => candidate === part);
  const footer =
    findId === undefined ? (
      <AddFindButton speciesId={speciesId} />
    ) : (
      <ChooseSpeciesButton speciesId={speciesId} findId={findId} />
    );
  return (
    <ScrollScreen key={speciesId} title={species.commonName} footer={footer}>
      <View style={styles.names}>
        <Text variant="eyebrow">{species.family}</Text>
        <Row style={styles.title}>
          <Text variant="panelTitle" style={styles.name}>
            {species.commonName}
          </Text>
          <View>
            <PoisonMark speciesId={speciesId} />
          </View>
        </Row>
        <Text variant="scientific" selectable>
          {species.scientificName}
        </Text>
      </View>
      <PlateCarousel
        key={part}
        species={species}
        initialPart={getEquivalentPart(species, knownPart ?? 'leaf')}
      />
      <BelowFold>
        <SpeciesFacts species={species} />
        <LookAlikes speciesId={speciesId} findId={findId} />
        <SpeciesPhotos species={species} />
        <SpeciesFinds speciesId={speciesId} />
      </BelowFold>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  names: { paddingHorizontal: spacing.xs },
  title: { alignItems: 'center', rowGap: 0 },
  name: { flexShrink: 1 },
});
