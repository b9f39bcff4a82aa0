import { LEAF_TYPES } from '@leafmark/domain/catalogue';
import type { SpeciesFilter } from '@leafmark/domain/search';
import { memo } from 'react';
import { FilterChip } from '../base/FilterChip';
import { Row } from '../base/Row';
import { getOriginLabel, LEAF_TYPE_LABELS } from './labels';

interface GuideFiltersProps {
  filter: SpeciesFilter;
  onChange: (filter: SpeciesFilter) => void;
}

export const GuideFilters = memo(function GuideFilters({ filter, onChange }: GuideFiltersProps) {
  function renderChip<Key extends keyof SpeciesFilter>(key: Key, value: SpeciesFilter[Key], label: string) {
    const isSelected = filter[key] === value;
    return (
      <FilterChip
        key={label}
        label={label}
        selected={isSelected}
        onPress={() => onChange({ ...filter, [key]: isSelected ? undefined : value })}
      />
    );
  }

  return (
    <Row role="group" aria-label="Filters">
      {LEAF_TYPES.map((leafType) => renderChip('leafType', leafType, LEAF_TYPE_LABELS[leafType]))}
      {[true, false].map((native) => renderChip('native', native, getOriginLabel(native)))}
    </Row>
  );
});
