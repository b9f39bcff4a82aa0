import { getSpecies } from '@leafmark/domain/catalogue';
import type { Pair } from '@leafmark/domain/compare';
import { findDifference, getGuideEntry } from '@leafmark/domain/guide';
import { InfoSection } from '../base/InfoSection';
import { StatTile } from '../base/StatTile';
import { Text } from '../base/Text';
import { getOriginLabel } from '../guide/labels';
import { Columns } from './Columns';

export function ComparisonSummary({ speciesIds }: { speciesIds: Pair<string> }) {
  const difference = findDifference(...speciesIds);
  return (
    <InfoSection title="How to tell them apart" icon="eye-check-outline">
      {difference === undefined ? (
        <Columns
          renderColumn={(index) => (
            <Text variant="note">{getGuideEntry(speciesIds[index]).fieldMarks[0]}</Text>
          )}
        />
      ) : (
        <Text variant="note">{difference}</Text>
      )}
    </InfoSection>
  );
}

export function HabitatComparison({ speciesIds }: { speciesIds: Pair<string> }) {
  return (
    <InfoSection title="Where they grow" icon="map-marker-outline">
      <Columns
        renderColumn={(index) => (
          <StatTile value={`${getGuideEntry(speciesIds[index]).maxHeightM} m`} label="Full height" />
        )}
      />
      <Columns
        renderColumn={(index) => (
          <Text variant="caption">
            {`${getOriginLabel(getSpecies(speciesIds[index]).native)}. ${getGuideEntry(speciesIds[index]).habitat}`}
          </Text>
        )}
      />
    </InfoSection>
  );
}
