import { parseHexColor } from '../color.ts';
import { clamp } from '../interpolation.ts';
import { createAxis } from './branching.ts';
import { addCone } from './cone.ts';
import type { ConeTraits } from './coneBody.ts';
import { addShoot } from './shoot.ts';
import type { Specimen } from './specimen.ts';
import { addBudScales, addStem } from './wood.ts';

/** Shields and berries thicken and close only after pollination. */
function getYoungConeForm({ form, scaleCount }: ConeTraits): ConeTraits['form'] {
  if (form === 'spiny' || form === 'aril') return form;
  return scaleCount <= 10 ? 'valvate' : 'imbricate';
}

/** Adds the seed cone as it looks at pollination, on a short stalk. */
export function addYoungCone(specimen: Specimen): void {
  const { scene, traits } = specimen;
  const { youngCone, foliage, shoot } = traits;
  // At pollination the bracts of firs, larches and Douglas fir are longer than their scales.
  const hasBracts =
    foliage.attachment === 'sucker' ||
    traits.cone.bract !== undefined ||
    (foliage.attachment === 'spur' && foliage.deciduous);
  const isTrident = traits.cone.bract?.form === 'threePronged';
  const cone: ConeTraits = {
    ...traits.cone,
    form: getYoungConeForm(traits.cone),
    shape: youngCone.lengthMm > 2 * youngCone.widthMm ? 'fusiform' : 'ovoid',
    widthMm: youngCone.widthMm,
    scaleCount: traits.cone.form === 'spiny' ? 220 : clamp(traits.cone.scaleCount, 6, 110),
    scaleMargin: 'rounded',
    umbo: undefined,
    bract: hasBracts
      ? {
          form: isTrident ? 'threePronged' : 'straight',
          lengthMm: youngCone.widthMm * (isTrident ? 1 : 0.42),
          color: youngCone.color,
        }
      : undefined,
    curved: false,
    disintegrates: false,
  };
  const stalkMm = Math.max(youngCone.widthMm * 0.7, foliage.form === 'scale' ? 4 : 2);
  const stalk = createAxis([0, -stalkMm, 0], [0, 1, 0], stalkMm * 1.1, [0, 0, 0]);
  if (foliage.form === 'scale' || foliage.posture === 'cords' || foliage.form === 'triangular') {
    addShoot(specimen, stalk);
  } else {
    addStem(specimen, { ...stalk, diameterMm: Math.min(shoot.diameterMm * 1.2, youngCone.widthMm * 0.4) });
    scene.addGroup({ at: [0, -youngCone.widthMm * 0.4, 0] }, () =>
      addBudScales(specimen, youngCone.widthMm * 0.62),
    );
  }
  scene.addGroup({ rotate: [12, 0, 0], roll: 25 }, () =>
    addCone(specimen, {
      ...youngCone,
      cone,
      color: parseHexColor(youngCone.color),
      openness: cone.form === 'aril' ? 0 : cone.form === 'valvate' ? 1.6 : 0.35,
    }),
  );
}
