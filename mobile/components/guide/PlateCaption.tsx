import type { SpeciesPart } from '@leafmark/domain/catalogue';
import captions from '../../assets/species/captions.json';
import { Text } from '../base/Text';

const CAPTIONS: Record<string, Partial<Record<SpeciesPart, string>>> = captions;

/** Says what each figure and inset on a plate shows. */
export function PlateCaption({ speciesId, part }: { speciesId: string; part: SpeciesPart }) {
  return <Text variant="caption">{CAPTIONS[speciesId]?.[part]}</Text>;
}
