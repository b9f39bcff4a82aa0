import { SPECIES } from '@leafmark/domain/catalogue';
import type { ArchiveRow } from './archiveReader.ts';

const OTHER_SPECIES_ID = '_other-species';

/** "genus-epithet", without authors, lower ranks or the hybrid sign; undefined for a genus or a cross. */
function parseBinomial(name = ''): string | undefined {
  const [, genus, epithet, rest = ''] =
    /^(\p{L}+)\s+(?:×\s*|x\s+)?(?!spp\b)([a-zë-]{3,})(?=\s|$)(.*)/u.exec(name) ?? [];
  return genus && !/×|\sx\s/.test(rest) ? `${genus.toLowerCase()}-${epithet}` : undefined;
}

const IDS_BY_TAXON_KEY = new Map(SPECIES.map(({ id, gbifTaxonKey }) => [gbifTaxonKey, id]));
const IDS_BY_BINOMIAL = new Map([
  ...SPECIES.map(({ id, uksiName }) => [parseBinomial(uksiName), id] as const),
  ...SPECIES.map(({ id, scientificName }) => [parseBinomial(scientificName), id] as const),
]);

export interface SpeciesLabel {
  speciesId: string;
  /** Equals `speciesId` for a species in the catalogue. */
  taxon: string;
}

/** Undefined for a record that is not a plant named to species. */
export function getSpeciesLabel(occurrence: ArchiveRow): SpeciesLabel | undefined {
  const binomial = parseBinomial(occurrence.scientificName);
  if (!binomial) return undefined;
  const speciesId =
    IDS_BY_BINOMIAL.get(binomial) ??
    IDS_BY_TAXON_KEY.get(Number(occurrence.taxonKey)) ??
    IDS_BY_TAXON_KEY.get(Number(occurrence.speciesKey));
  if (speciesId) return { speciesId, taxon: speciesId };
  return occurrence.kingdom === 'Plantae' ? { speciesId: OTHER_SPECIES_ID, taxon: binomial } : undefined;
}
