import { getSpecies, SPECIES } from '@leafmark/domain/catalogue';
import { countFindsBySpecies, type Find } from '@leafmark/domain/finds';
import { useState } from 'react';
import { FilterChip } from '../base/FilterChip';
import { formatFindCount } from '../find/labels';
import { SpeciesPickerSheet } from '../find/SpeciesPickerSheet';

function getCountBadges(finds: readonly Find[]): Map<string, string> {
  const counts = countFindsBySpecies(finds);
  return new Map(
    SPECIES.filter(({ id }) => counts.has(id)).map(({ id }) => [id, formatFindCount(counts.get(id) ?? 0)]),
  );
}

interface SpeciesFilterProps {
  /** Only the species of these Finds are offered. */
  finds: readonly Find[];
  speciesId: string | undefined;
  onChange: (speciesId: string | undefined) => void;
}

export function SpeciesFilter({ finds, speciesId, onChange }: SpeciesFilterProps) {
  const [isOpen, setIsOpen] = useState(false);
  const isFiltered = speciesId !== undefined;
  return (
    <>
      <FilterChip
        role="button"
        icon="filter-variant"
        label={isFiltered ? getSpecies(speciesId).commonName : 'All species'}
        selected={isFiltered}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <SpeciesPickerSheet
          title="Filter by species"
          badges={getCountBadges(finds)}
          isLimitedToBadges
          clearLabel={isFiltered ? 'Show all species' : undefined}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
