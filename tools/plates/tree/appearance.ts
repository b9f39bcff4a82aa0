import { getSpeciesTraits } from '@leafmark/domain/traits';
import type { TreeForm } from '@leafmark/domain/traits/habit';
import { mixColors, parseHexColor, type Rgb } from '../color.ts';
import { clamp, getMidpoint } from '../interpolation.ts';
import { getTreeSize } from './crown.ts';

/** What a tree's picture takes from the records of its leaves, twigs and bark. */
export interface TreeAppearance {
  isDeciduous: boolean;
  hasCompoundLeaves: boolean;
  leafColor: Rgb;
  undersideColor: Rgb;
  /** One leaf stroke stands for a bunch of leaves wherever a single leaf would be too small to see. */
  leafLengthM: number;
  leafWidthM: number;
  trunkColor: Rgb;
  limbColor: Rgb;
  twigColor: Rgb;
  /** Of the dark marks on pale bark. */
  splitColor?: Rgb;
}

export function getTreeAppearance(speciesId: string, form: TreeForm): TreeAppearance {
  const { leaf, twig, conifer, bark } = getSpeciesTraits(speciesId);
  const sizeM = getTreeSize(form);
  const leafColor = parseHexColor(form.foliage.color ?? leaf?.colors.upper ?? conifer!.foliage.color);
  const widthRatio = !leaf ? 0.26 : leaf.leaflets ? 0.36 : clamp(leaf.widthRatio * 0.8, 0.24, 0.66);
  const bladeSizeM = leaf ? (getMidpoint(leaf.lengthMm) / 1000) * Math.sqrt(widthRatio) : 0;
  const strokeSizeM = Math.min(sizeM * 0.0048 + bladeSizeM * 0.45, sizeM * 0.02);
  const barkColor = mixColors(parseHexColor(bark.color), parseHexColor(bark.mottleColor), 0.35);
  return {
    isDeciduous: leaf ? !leaf.evergreen : conifer!.foliage.deciduous,
    hasCompoundLeaves: leaf?.leaflets !== undefined,
    leafColor,
    undersideColor: leaf && !form.foliage.color ? parseHexColor(leaf.colors.underside) : leafColor,
    leafLengthM: strokeSizeM / Math.sqrt(widthRatio),
    leafWidthM: strokeSizeM * Math.sqrt(widthRatio),
    trunkColor: form.trunk.color ? parseHexColor(form.trunk.color) : barkColor,
    limbColor: form.trunk.upperColor ? parseHexColor(form.trunk.upperColor) : barkColor,
    twigColor: parseHexColor(form.twigs.color ?? (twig ?? conifer!).shoot.color),
    splitColor: bark.splits && form.trunk.upperColor ? parseHexColor(bark.splits.color) : undefined,
  };
}
