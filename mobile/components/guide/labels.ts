import type { LeafType, SpeciesPart } from '@leafmark/domain/catalogue';

export const PART_LABELS: Record<SpeciesPart, string> = {
  leaf: 'Leaf',
  flower: 'Flower',
  fruit: 'Fruit',
  needle: 'Needle',
  cone: 'Cone',
  petiole: 'Petiole',
  seed: 'Seed',
  bark: 'Bark',
};

export const LEAF_TYPE_LABELS: Record<LeafType, string> = {
  simpleBroad: 'Simple leaf',
  compoundBroad: 'Compound leaf',
  needle: 'Needle',
  scale: 'Scale',
};

export function getOriginLabel(native: boolean): string {
  return native ? 'Native' : 'Introduced';
}
