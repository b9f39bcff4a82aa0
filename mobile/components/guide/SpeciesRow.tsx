import { getEquivalentPart, type Species, type SpeciesPart } from '@leafmark/domain/catalogue';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { ListRow } from '../base/ListRow';
import { Row } from '../base/Row';
import { StatusChip } from '../base/StatusChip';
import { Text } from '../base/Text';
import { getOriginLabel, LEAF_TYPE_LABELS } from './labels';
import { PoisonMark } from './PoisonMark';
import { SpeciesImage } from './SpeciesImage';

interface SpeciesRowProps {
  species: Species;
  /** The broadleaf part that the picture shows. */
  part?: SpeciesPart;
  badge?: string;
  onSelect: (speciesId: string) => void;
}

export const SpeciesRow = memo(function SpeciesRow({
  species,
  part = 'leaf',
  badge,
  onSelect,
}: SpeciesRowProps) {
  return (
    <ListRow
      testID="species-row"
      title={species.commonName}
      leading={
        <SpeciesImage
          speciesId={species.id}
          part={getEquivalentPart(species, part)}
          style={styles.thumbnail}
        />
      }
      onPress={() => onSelect(species.id)}
    >
      <PoisonMark speciesId={species.id} />
      <Text variant="scientific">{species.scientificName}</Text>
      <Row style={styles.lastLine}>
        <Text variant="caption">{`${getOriginLabel(species.native)} · ${LEAF_TYPE_LABELS[species.leafType]}`}</Text>
        {badge !== undefined && <StatusChip label={badge} tone="success" />}
      </Row>
    </ListRow>
  );
});

const styles = StyleSheet.create({
  thumbnail: { width: 80, height: 80 },
  lastLine: { alignItems: 'center', justifyContent: 'space-between', rowGap: 0 },
});
