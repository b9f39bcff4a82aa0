import type { Specimen } from './blade.ts';
import { createBipinnateLeaf, createCompoundLeaf } from './compoundLeaf.ts';
import { createSimpleLeaf, type LeafModel } from './leafModel.ts';
import { createScaleShoot } from './scaleShoot.ts';

export function createLeaf(specimen: Specimen, hasPetiole = true): LeafModel {
  const { division, leaflets, outline } = specimen.traits;
  if (outline === 'scale') return createScaleShoot(specimen);
  if (leaflets && division === 'bipinnate') return createBipinnateLeaf(specimen, leaflets);
  return leaflets
    ? createCompoundLeaf(specimen, leaflets, hasPetiole)
    : createSimpleLeaf(specimen, hasPetiole);
}
