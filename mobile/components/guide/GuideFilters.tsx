import { LEAF_TYPES } from '@leafmark/domain/catalogue';
import type { SpeciesFilter } from '@leafmark/domain/search';
import { memo } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useScreenLayout } from '../../hooks/useScreenLayout';
import { breakpoints } from '../../styles/tokens';
import { FilterChip } from '../base/FilterChip';
import { Row } from '../base/Row';
import { getOriginLabel, LEAF_TYPE_LABELS } from './labels';

interface GuideFiltersProps {
  filter: SpeciesFilter;
  onChange: (filter: SpeciesFilter) => void;
}

/** On a phone the chips scroll sideways, since three rows of them would push the trees off the screen. */
export const GuideFilters = memo(function GuideFilters({ filter, onChange }: GuideFiltersProps) {
  const { gutter } = useScreenLayout();
  const isScrollable = useWindowDimensions().width < breakpoints.medium;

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

  const chips = (
    <Row role="group" aria-label="Filters" style={isScrollable && styles.singleLine}>
      {renderChip('common', true, 'Common')}
      {renderChip('evergreen', true, 'Evergreen')}
      {LEAF_TYPES.map((leafType) => renderChip('leafType', leafType, LEAF_TYPE_LABELS[leafType]))}
      {[true, false].map((native) => renderChip('native', native, getOriginLabel(native)))}
    </Row>
  );
  if (!isScrollable) return chips;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={{ marginHorizontal: -gutter }}
      contentContainerStyle={{ paddingHorizontal: gutter }}
    >
      {chips}
    </ScrollView>
  );
});

const styles = StyleSheet.create({ singleLine: { flexWrap: 'nowrap' } });
