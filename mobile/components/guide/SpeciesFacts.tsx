import type { Species } from '@leafmark/domain/catalogue';
import { getGuideEntry } from '@leafmark/domain/guide';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/tokens';
import { Icon } from '../base/Icon';
import { InfoSection } from '../base/InfoSection';
import { Row } from '../base/Row';
import { StatTile } from '../base/StatTile';
import { Text } from '../base/Text';
import { getOriginLabel } from './labels';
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
        <StatTile value={getOriginLabel(species.native)} label="In the UK" />
      </Row>
      <Text style={styles.description}>{entry.description}</Text>
      <InfoSection title="Through the year" icon="calendar-month-outline">
        <SeasonStrip label={isConifer ? 'Pollen' : 'Flowers'} months={entry.floweringMonths} />
        <SeasonStrip label={isConifer ? 'Ripe seed' : 'Fruit'} months={entry.fruitingMonths} />
      </InfoSection>
      <InfoSection title="Where it grows" icon="map-marker-outline">
        <Text>{entry.habitat}</Text>
        <View>
          <Text variant="label">Origin</Text>
          <Text>{entry.origin}</Text>
        </View>
      </InfoSection>
      <InfoSection title="Wildlife" icon="butterfly-outline">
        <Text>{entry.wildlife}</Text>
      </InfoSection>
    </>
  );
}

const styles = StyleSheet.create({
  fieldMark: { flexDirection: 'row', gap: spacing.sm },
  fill: { flex: 1 },
  description: { paddingHorizontal: spacing.xs },
});
