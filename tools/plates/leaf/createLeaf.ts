import type { Specimen } from './blade.ts';
import { createCompoundLeaf } from './compoundLeaf.ts';
import { createSimpleLeaf, type LeafModel } from './leafModel.ts';
import { createScaleShoot } from './scaleShoot.ts';

export function createLeaf(specimen: Specimen, hasPetiole = true): LeafModel {
  const { leaflets, outline } = specimen.traits;
  if (outline === 'scale') return createScaleShoot(specimen);
  return leaflets
    ? createCompoundLeaf(specimen, leaflets, hasPetiole)
    : createSimpleLeaf(specimen, hasPetiole);
}
