import type { TreeDetails } from '../observation/index.ts';

export type ChoiceField = 'condition' | 'stage' | 'origin' | 'certainty';

/** The words on screen and in the CSV. */
export const CHOICE_LABELS: { [Field in ChoiceField]: Record<NonNullable<TreeDetails[Field]>, string> } = {
  condition: { healthy: 'Healthy', declining: 'Declining', dead: 'Dead' },
  stage: {
    bud: 'In bud',
    leaf: 'In leaf',
    flower: 'In flower',
    fruit: 'In fruit',
    autumnColor: 'Autumn colour',
    bare: 'Bare',
  },
  origin: { planted: 'Planted', wild: 'Wild' },
  certainty: { certain: 'Certain', likely: 'Likely', uncertain: 'Uncertain' },
};

export function getChoiceLabel(details: TreeDetails, field: ChoiceField): string | undefined {
  const labels: Record<string, string> = CHOICE_LABELS[field];
  return details[field] && labels[details[field]];
}
