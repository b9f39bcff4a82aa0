import { mixColors, parseHexColor, scaleColor, type Rgb } from '../color.ts';
import { lerp } from '../interpolation.ts';
import { addLathe, addScaled, createOutline, getDirection, GOLDEN_ANGLE_DEGREES } from '../scene/index.ts';
import { addNeedle } from './needle.ts';
import { type Specimen } from './specimen.ts';
import { addScalyBody } from './wood.ts';

const SHEATH_BASE_COLOR: Rgb = [0.46, 0.34, 0.22];
const SHEATH_TIP_COLOR: Rgb = [0.68, 0.62, 0.52];

/** Adds a pine's sheathed bundle along +y. */
export function addBundle(specimen: Specimen, lengthMm: number, immaturity: number, spreadDeg: number): void {
  const { scene, random, traits, meshDetail } = specimen;
  const { arrangement, widthMm, posture, texture } = traits.foliage;
  const needleCount = arrangement === 'fives' ? 5 : arrangement === 'threes' ? 3 : 2;
  // Five-needled pines shed all but the base of the sheath.
  const sheathMm = needleCount === 5 ? 3.5 : 3 + lengthMm * 0.075;
  addLathe(scene, {
    profile: (v) => [widthMm * (0.38 + 0.13 * needleCount) * Math.min(1, 0.5 + v * 3), v * sheathMm],
    segments: [6 * meshDetail, 5],
    material: {
      color: ({ u, v }) =>
        scaleColor(mixColors(SHEATH_BASE_COLOR, SHEATH_TIP_COLOR, v), 1 + 0.13 * Math.sin(v * 34 + u * 6)),
      contour: 0.5,
    },
  });
  const sag = posture === 'drooping' ? 0.34 : texture === 'soft' ? 0.1 : 0;
  for (let needleIndex = 0; needleIndex < needleCount; needleIndex++) {
    const offset = (2 * needleIndex) / (needleCount - 1) - 1;
    const splay = Math.tan((spreadDeg * Math.PI) / 180) * (offset + random.sampleJitter(0.2));
    scene.addGroup(
      { at: [offset * widthMm * 0.2, 0, 0], toward: [splay * 0.4, 1, random.sampleJitter(0.03)] },
      () => {
        const gravity = scene.toLocalDirection([0, -1, 0]);
        addNeedle(specimen, {
          lengthMm: lengthMm * random.sampleRange(0.96, 1.02),
          immaturity,
          sweep: splay * 0.6 + sag * gravity[0],
          bend: random.sampleRange(0, 0.06) + sag * gravity[2],
        });
      },
    );
  }
}

/** Adds the short, ringed spur of a larch or cedar along +y, with its rosette.  */
export function addRosette(specimen: Specimen, needleLengthRatio = 1): void {
  const { scene, random, traits } = specimen;
  const spurMm = random.sampleRange(3.5, 6);
  const color = mixColors(parseHexColor(traits.shoot.color), SHEATH_BASE_COLOR, 0.6);
  addScalyBody(specimen, {
    lengthMm: spurMm + 1,
    widthMm: 3.4,
    getOutlineWidth: createOutline(0.7, 0.12, 0.4),
    scalesAround: 5,
    scalesAlong: 5,
    color,
    gapColor: scaleColor(color, 0.6),
    gloss: 0.1,
    segments: [14, 14],
  });
  // Turning flat needles partly to the viewer keeps them from vanishing edge-on.
  const facing = addScaled(scene.toLocalDirection([0, 0, 1]), [0, 1, 0], 0.4);
  const needleCount = random.sampleInteger(26, 36);
  for (let needleIndex = 0; needleIndex < needleCount; needleIndex++) {
    const toward = getDirection(
      lerp(8, 78, Math.sqrt(needleIndex / needleCount)) + random.sampleJitter(6),
      needleIndex * GOLDEN_ANGLE_DEGREES,
    );
    scene.addGroup({ at: [toward[0], spurMm, toward[2]], toward, facing }, () =>
      addNeedle(specimen, {
        lengthMm: random.sampleRange(...traits.foliage.lengthMm) * needleLengthRatio,
        immaturity: 1 - needleIndex / needleCount,
        bend: random.sampleRange(0, 0.16),
        sweep: random.sampleJitter(0.07),
      }),
    );
  }
}
