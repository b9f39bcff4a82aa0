import { getSpecies } from '@leafmark/domain/catalogue';
import type { Pair, PartComparison } from '@leafmark/domain/compare';
import { getGuideEntry } from '@leafmark/domain/guide';
import { formatCount } from '@leafmark/domain/text';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, surfaces } from '../../styles/tokens';
import { ImageViewer } from '../base/ImageViewer';
import { Row } from '../base/Row';
import { SpringPressable } from '../base/SpringPressable';
import { StatusChip } from '../base/StatusChip';
import { Text } from '../base/Text';
import { PART_LABELS } from '../guide/labels';
import { PlateCaption } from '../guide/PlateCaption';
import { getPlateSource, SpeciesImage } from '../guide/SpeciesImage';
import { Columns, type ColumnIndex } from './Columns';
import { DifferenceTable } from './DifferenceTable';

interface PartSectionProps {
  speciesIds: Pair<string>;
  comparison: PartComparison;
}

export function PartSection({ speciesIds, comparison: { parts, differences } }: PartSectionProps) {
  const [zoomedIndex, setZoomedIndex] = useState<ColumnIndex>();
  const describePlate = (index: ColumnIndex) =>
    `${getSpecies(speciesIds[index]).commonName} ${PART_LABELS[parts[index]].toLowerCase()}`;

  return (
    <View style={styles.section}>
      <Row style={styles.heading}>
        <Text role="heading" aria-level={2} variant="rowTitle">
          {parts[0] === parts[1] ? PART_LABELS[parts[0]] : `${PART_LABELS[parts[0]]} and ${parts[1]}`}
        </Text>
        {differences.length > 0 && (
          <StatusChip tone="warning" label={formatCount(differences.length, 'difference')} />
        )}
      </Row>
      <Columns
        renderColumn={(index) => (
          <SpringPressable
            key={speciesIds[index]}
            aria-label={`${describePlate(index)}, open full screen`}
            onPress={() => setZoomedIndex(index)}
          >
            <SpeciesImage
              speciesId={speciesIds[index]}
              part={parts[index]}
              size="full"
              style={styles.plate}
            />
          </SpringPressable>
        )}
      />
      {differences.length > 0 && <DifferenceTable speciesIds={speciesIds} differences={differences} />}
      <Columns
        renderColumn={(index) => (
          <Text variant="caption">{getGuideEntry(speciesIds[index]).partNotes[parts[index]]}</Text>
        )}
      />
      {zoomedIndex !== undefined && (
        <ImageViewer
          source={getPlateSource(speciesIds[zoomedIndex], parts[zoomedIndex], 'full')}
          title={describePlate(zoomedIndex)}
          onClose={() => setZoomedIndex(undefined)}
        >
          <PlateCaption speciesId={speciesIds[zoomedIndex]} part={parts[zoomedIndex]} />
        </ImageViewer>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { ...surfaces.outlined, gap: spacing.sm, padding: spacing.ms, borderRadius: radii.card },
  heading: { alignItems: 'center', justifyContent: 'space-between' },
  plate: { width: '100%', aspectRatio: 1 },
});
