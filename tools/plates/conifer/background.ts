import type { ConiferTraits } from '@leafmark/domain/traits';
import type { Specimen } from './specimen.ts';

/** Flattens the foliage in depth, as on a pressed specimen, so that it stays behind the cones. */
export function addBackgroundFoliage({ scene, traits }: Specimen, buildFigure: () => void): void {
  scene.addGroup({ scale: [1, 1, traits.foliage.posture === 'flatSprays' ? 1 : 0.45] }, buildFigure);
}

/** Keeps to the short end of the length range, so that the needles do not dwarf the cones. */
export function shortenFoliage(foliage: ConiferTraits['foliage']): ConiferTraits['foliage'] {
  const [minMm, maxMm] = foliage.lengthMm;
  return { ...foliage, lengthMm: [minMm, Math.min(maxMm, minMm + (foliage.mixedLengths ? 12 : 5))] };
}
