import type { SpeciesPart } from '@leafmark/domain/catalogue';
import { indexFeatureBatch } from '@leafmark/domain/search';
import type { ComponentProps } from 'react';
import { useBackgroundBatches } from '../../hooks/useBackgroundBatches';
import { SpeciesGrid } from './SpeciesGrid';
import { SpeciesRow } from './SpeciesRow';
import { PlateTile } from './SpeciesTile';

interface SpeciesListProps extends Omit<ComponentProps<typeof SpeciesGrid>, 'renderSpecies' | 'columnCount'> {
  /** More than one shows picture tiles instead of rows. */
  columnCount?: number;
  /** The broadleaf part that the pictures show. */
  part?: SpeciesPart;
  getBadge?: (speciesId: string) => string | undefined;
  /** Must be stable, or every row renders again. */
  onSelect: (speciesId: string) => void;
}

/** The results of a species search. */
export function SpeciesList({ columnCount = 1, part, getBadge, onSelect, ...gridProps }: SpeciesListProps) {
  useBackgroundBatches(indexFeatureBatch);
  const Item = columnCount === 1 ? SpeciesRow : PlateTile;
  return (
    <SpeciesGrid
      {...gridProps}
      columnCount={columnCount}
      renderSpecies={(species) => (
        <Item species={species} part={part} badge={getBadge?.(species.id)} onSelect={onSelect} />
      )}
    />
  );
}
