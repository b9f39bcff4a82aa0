import type { LeafTraits } from '@leafmark/domain/traits';
import type { Specimen } from './blade.ts';
import type { LeafFace } from './bladeRaster.ts';
import { createLeaf } from './createLeaf.ts';
import { getSilhouette, type LeafModel } from './leafModel.ts';
import { getBounds, ORIGIN, type Placement } from './polyline.ts';

export interface PlateFigure extends Placement {
  model: LeafModel;
  face: LeafFace;
}

function hasDiagnosticUnderside(traits: LeafTraits): boolean {
  return traits.underside !== 'green' || traits.rustyHair;
}

/** The figures of a plate in millimetres, back to front. */
export function arrangeFigures(specimen: Specimen): PlateFigure[] {
  const { traits } = specimen;
  const model = createLeaf(specimen);
  const bounds = getBounds(getSilhouette(model));
  const aspect = bounds.width / bounds.height;
  if (traits.leaflets || traits.outline === 'scale' || !(hasDiagnosticUnderside(traits) || aspect < 0.42)) {
    return [{ model, face: 'upper', origin: ORIGIN, heading: 0.5, scale: 1 }];
  }
  return [
    {
      model: createLeaf(specimen),
      face: 'underside',
      origin: { x: bounds.width * 0.42 + bounds.height * 0.08, y: -bounds.height * 0.04 },
      heading: 0.5,
      scale: 0.78,
    },
    { model, face: 'upper', origin: ORIGIN, heading: -0.12, scale: 1 },
  ];
}
