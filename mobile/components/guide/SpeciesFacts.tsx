import type { Species } from '@leafmark/domain/catalogue';
import { getGuideEntry, getLeafRetention, splitParagraphs } from '@leafmark/domain/guide';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/tokens';
import { Icon } from '../base/Icon';
import { InfoSection } from '../base/InfoSection';
import { Row } from '../base/Row';
import { StatTile } from '../base/StatTile';
import { Text } from '../base/Text';
import { DiseaseSection } from './DiseaseSection';
import { ABUNDANCE_LABELS, getOriginLabel, WINTER_LABELS } from './labels';
import { SeasonStrip } from './SeasonStrip';
import { SpeciesWarning } from './SpeciesWarning';

export function SpeciesFacts({ species }: { species: Species }) {
  const entry = getGuideEntry(species.id);
  const isConifer = species.group === 'conifer';
  return (
    <>
      <SpeciesWarning species={species} />
      <InfoSection title="How to be sure" icon="eye-check-outline">
        {entry.fieldMarks.map((fieldMark) => (
          <View key={fieldMark} style={styles.fieldMark}>
            <Icon name="check" />
            <Text style={styles.fill}>{fieldMark}</Text>
          </View>
        ))}
      </InfoSection>
      <Row>
        <StatTile value={`${entry.maxHeightM} m`} label="Full height" />
        <StatTile value={WINTER_LABELS[getLeafRetention(species.id)]} label="In winter" />
        <StatTile
          value={ABUNDANCE_LABELS[entry.abundance]}
          label={`${getOriginLabel(species.native)} to the UK`}
        />
      </Row>
      {splitParagraphs(entry.description).map((paragraph) => (
        <Text key={paragraph} style={styles.description}>
          {paragraph}
        </Text>
      ))}
      <InfoSection title="Through the year" icon="calendar-month-outline">
        <SeasonStrip label={isConifer ? 'Pollen' : 'Flowers'} months={entry.floweringMonths} />
        <SeasonStrip
          label={isConifer ? 'Ripe seed' : 'Fruit'}
          months={entry.fruitingMonths}
          secondary={
            entry.persistentFruitMonths && {
              label: isConifer ? 'Cones still on the tree' : 'Still on the tree',
              months: entry.persistentFruitMonths,
            }
          }
        />
      </InfoSection>
      <InfoSection title="Where it grows" icon="map-marker-outline">
        <Text>{entry.habitat}</Text>
        {species.gbHectads !== undefined && (
          <View>
            <Text variant="label">How widespread</Text>
            <Text>{`Recorded in ${species.gbHectads.toLocaleString('en-GB')} of Great Britain’s roughly 2,800 ten-kilometre squares since 2000.`}</Text>
          </View>
        )}
        <View>
          <Text variant="label">Origin</Text>
          <Text>{entry.origin}</Text>
        </View>
      </InfoSection>
      <InfoSection title="Wildlife" icon="butterfly-outline">
        <Text>{entry.wildlife}</Text>
      </InfoSection>
      <DiseaseSection species={species} />
    </>
  );
}

const styles = StyleSheet.create({
  fieldMark: { flexDirection: 'row', gap: spacing.sm },
  fill: { flex: 1 },
  description: { paddingHorizontal: spacing.xs },
});
