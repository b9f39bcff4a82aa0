import { mixColors, scaleColor, type Rgb } from '../color.ts';
import { lerp, smoothstep } from '../interpolation.ts';
import type { Random } from '../random.ts';
import { add } from '../scene/vector.ts';
import type { TreeAppearance } from './appearance.ts';
import { getTreeSize } from './crown.ts';
import type { TreeModel } from './growTree.ts';
import type { LightField } from './lightField.ts';
import type { Stroke } from './strokes.ts';

/** Twigs seen against the sky are darker and greyer than in the hand. */
const BACKLIT_COLOR: Rgb = [0.22, 0.16, 0.15];

export function createWoodStrokes(
  { form, nodes }: TreeModel,
  { trunkColor, limbColor, twigColor, splitColor }: TreeAppearance,
  getLight: LightField,
  random: Random,
): Stroke[] {
  const sizeM = getTreeSize(form);
  const backlitTwigColor = mixColors(twigColor, BACKLIT_COLOR, 0.36);
  const strokes: Stroke[] = [];
  for (const { parent, position, radiusM } of nodes) {
    if (!parent) continue;
    const maturity = smoothstep(0.0005, 0.0032, radiusM / sizeM);
    const barkColor = mixColors(
      trunkColor,
      limbColor,
      smoothstep(0.2, 1, position[1] / (form.heightM * form.trunk.branchesFrom)),
    );
    strokes.push({
      kind: 'wood',
      start: parent.position,
      end: position,
      startRadiusM: Math.min(parent.radiusM, radiusM * 1.25),
      endRadiusM: radiusM,
      color: scaleColor(
        mixColors(backlitTwigColor, barkColor, maturity),
        lerp(0.6, 1.15, getLight(position)),
      ),
      opacity: 1,
    });
    if (splitColor && maturity === 1 && random.next() < 0.45) {
      const x = random.sampleJitter(radiusM * 0.5);
      strokes.push({
        kind: 'leaf',
        start: add(position, [x - radiusM * 0.5, 0, radiusM * 2]),
        end: add(position, [x + radiusM * 0.5, 0, radiusM * 2]),
        startRadiusM: radiusM * random.sampleRange(0.1, 0.5),
        endRadiusM: radiusM * 0.15,
        color: splitColor,
        opacity: 0.85,
      });
    }
  }
  return strokes;
}
