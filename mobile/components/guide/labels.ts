import type { LeafType, SpeciesPart } from '@leafmark/domain/catalogue';
import type { GuideEntry, LeafRetention } from '@leafmark/domain/guide';

export const PART_LABELS: Record<SpeciesPart, string> = {
  leaf: 'Leaf',
  flower: 'Flower',
  fruit: 'Fruit',
  needle: 'Needle',
  cone: 'Cone',
  petiole: 'Twig',
  seed: 'Seed',
  bark: 'Bark',
  tree: 'Tree',
};

export const LEAF_TYPE_LABELS: Record<LeafType, string> = {
  simpleBroad: 'Simple leaf',
  compoundBroad: 'Compound leaf',
  needle: 'Needle',
  scale: 'Scale',
};

export const ABUNDANCE_LABELS: Record<GuideEntry['abundance'], string> = {
  common: 'Common',
  frequent: 'Fairly common',
  occasional: 'Uncommon',
  rare: 'Rare',
};

export const WINTER_LABELS: Record<LeafRetention, string> = {
  evergreen: 'Evergreen',
  semiEvergreen: 'Partly green',
  deciduous: 'Bare',
};

export function getOriginLabel(native: boolean): string {
  return native ? 'Native' : 'Introduced';
}
