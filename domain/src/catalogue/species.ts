export const LEAF_TYPES = ['simpleBroad', 'compoundBroad', 'needle', 'scale'] as const;
export type LeafType = (typeof LEAF_TYPES)[number];

export type SpeciesPart =
  'leaf' | 'flower' | 'fruit' | 'needle' | 'cone' | 'petiole' | 'seed' | 'bark' | 'tree';

/**
 * In descending severity. `deadly` and `poisonous` make people ill as they are found. `harmful` needs a large
 * quantity or a chewed kernel, or causes only an upset stomach. `animals` affects pets or livestock.
 */
export const TOXICITY_GRADES = ['deadly', 'poisonous', 'harmful', 'animals'] as const;
export type Toxicity = (typeof TOXICITY_GRADES)[number];

export interface Species {
  id: string;
  commonName: string;
  scientificName: string;
  family: string;
  /** Decides which parts the species has. Ginkgo and tamarisk are grouped with the broadleaves. */
  group: 'broadleaf' | 'conifer';
  leafType: LeafType;
  native: boolean;
  /** Grades the guide entry's `warning`. A warning without a grade is about thorns, irritants or pips. */
  toxicity?: Toxicity;
  /** Other English names and scientific synonyms, for search. */
  alternativeNames: string[];
  eolPageId?: number;
  gbifTaxonKey?: number;
  /** UK Species Inventory taxon version key and name, which iRecord and NBN Atlas match on. */
  uksiTvk?: string;
  uksiName?: string;
  /** Count of 10 km squares in Great Britain with a record since 2000. */
  gbHectads?: number;
}

const PARTS_BY_GROUP = {
  broadleaf: ['leaf', 'tree', 'flower', 'fruit', 'petiole', 'seed', 'bark'],
  conifer: ['needle', 'tree', 'cone', 'flower', 'seed', 'bark'],
} as const;

export function getSpeciesParts(species: Species): readonly SpeciesPart[] {
  return PARTS_BY_GROUP[species.group];
}

export function getFoliagePart(species: Species): 'leaf' | 'needle' {
  return PARTS_BY_GROUP[species.group][0];
}

export function getGenus(species: Species): string {
  return species.scientificName.slice(0, species.scientificName.indexOf(' '));
}

export function isPoisonous({ toxicity }: Species): boolean {
  return toxicity === 'deadly' || toxicity === 'poisonous';
}

/** Sorts the most widely recorded species first. */
export function compareByRange(first: Species, second: Species): number {
  return (second.gbHectads ?? 0) - (first.gbHectads ?? 0);
}

const CONIFER_PARTS: Partial<Record<SpeciesPart, SpeciesPart>> = {
  leaf: 'needle',
  petiole: 'needle',
  fruit: 'cone',
};

/** Maps a broadleaf's `part` to the plate of a conifer that shows the same thing. */
export function getEquivalentPart(species: Species, part: SpeciesPart): SpeciesPart {
  return (species.group === 'conifer' && CONIFER_PARTS[part]) || part;
}

export const BROADLEAF_PARTS: readonly SpeciesPart[] = PARTS_BY_GROUP.broadleaf;
