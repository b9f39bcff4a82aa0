import type { TreeForm } from '@leafmark/domain/traits/habit';
import { mixColors, parseHexColor, scaleColor, type Rgb } from '../color.ts';
import { clamp, lerp, smoothstep } from '../interpolation.ts';
import type { Random } from '../random.ts';
import { add, addScaled, dot, lerpVectors, normalize, subtract, type Vec3 } from '../scene/vector.ts';
import type { TreeAppearance } from './appearance.ts';
import { getTreeSize } from './crown.ts';
import type { TreeModel } from './growTree.ts';
import { createLightField, type LightField } from './lightField.ts';
import { sampleDirection, UP } from './skeleton.ts';
import type { Stroke } from './strokes.ts';

const SUN_DIRECTION = normalize([-0.55, 0.75, 0.38]);
const SHADOW_TINT: Rgb = [0.05, 0.11, 0.12];
const SUN_TINT: Rgb = [0.98, 0.95, 0.62];
/** A crown at a distance is duller and more olive than a leaf in the hand. */
const HAZE_TINT: Rgb = [0.4, 0.38, 0.2];

interface LeafPlacement {
  center: Vec3;
  axis: Vec3;
  /** Outward from the leaf's foliage mass. */
  normal: Vec3;
}

function sampleLeaf({ form, leafSites }: TreeModel, lengthM: number, random: Random): LeafPlacement {
  const { node, massCenter } = random.pickItem(leafSites);
  const { posture } = form.foliage;
  const offset = sampleDirection(random);
  if (posture === 'rosette') {
    const axis = normalize(addScaled(offset, UP, 0.35));
    return { center: addScaled(node.position, axis, lengthM / 2), axis, normal: axis };
  }
  const anchor = lerpVectors(node.parent!.position, node.position, random.next());
  const center = addScaled(
    anchor,
    offset,
    lengthM * random.next() ** 0.6 * (posture === 'aligned' ? 0.55 : posture === 'level' ? 0.8 : 1.9),
  );
  const normal = normalize(subtract(center, massCenter));
  const axis: Vec3 =
    posture === 'aligned'
      ? addScaled(node.direction, offset, 0.6)
      : posture === 'level'
        ? [Math.sign(center[0]), offset[1] * 0.55 - 0.15, 0]
        : [offset[2] + normal[0] * 0.6, offset[0] - 0.35, 0];
  return { center, axis: normalize(axis), normal };
}

/** Maps `light` in [0, 1] to a cool shadow, the local color at 0.5, and a warm highlight. */
function shadeLeaf(color: Rgb, light: number): Rgb {
  return light < 0.5
    ? mixColors(mixColors(scaleColor(color, 0.38), SHADOW_TINT, 0.4), color, light * 2)
    : mixColors(color, mixColors(scaleColor(color, 1.22), SUN_TINT, 0.34), light * 2 - 1);
}

function createLeafStroke(
  { center, axis }: LeafPlacement,
  lengthM: number,
  widthM: number,
  color: Rgb,
): Stroke {
  return {
    kind: 'leaf',
    start: addScaled(center, axis, -lengthM / 2),
    end: addScaled(center, axis, lengthM / 2),
    startRadiusM: widthM / 2,
    endRadiusM: widthM / 2,
    color,
    opacity: 0.94,
  };
}

/** Lengths are multiples of 1% of the tree's size. */
const DISPLAY_SHAPES: Record<
  NonNullable<TreeForm['display']>['shape'],
  { axis: Vec3; length: number; width: number }
> = {
  round: { axis: [1, 0, 0], length: 1, width: 0.95 },
  flat: { axis: [1, 0, 0], length: 2.3, width: 1.25 },
  erect: { axis: UP, length: 2.3, width: 1.05 },
  pendent: { axis: [0, -1, 0], length: 3, width: 0.8 },
};

function createDisplayStrokes(
  tree: TreeModel,
  crownAreaM2: number,
  getLight: LightField,
  random: Random,
): Stroke[] {
  const { display } = tree.form;
  if (!display) return [];
  const unitM = getTreeSize(tree.form) / 100;
  const { axis, length, width } = DISPLAY_SHAPES[display.shape];
  const color = parseHexColor(display.color);
  const count = (5 * display.cover * crownAreaM2) / (length * width * unitM ** 2);
  return Array.from({ length: count }, () => {
    const { center: anchor, normal } = sampleLeaf(tree, unitM, random);
    // The offset towards the viewer brings the organ out from among the leaves of its own twig.
    const center = addScaled(
      addScaled(anchor, add(normal, [0, 0, 1.5]), unitM * 1.5),
      axis,
      (length * unitM) / 3,
    );
    const sizeM = unitM * random.sampleRange(0.7, 1.2);
    const shaded = mixColors(
      SHADOW_TINT,
      color,
      clamp(0.62 + 0.62 * getLight(center) + random.sampleJitter(0.07)),
    );
    return createLeafStroke({ center, axis, normal }, length * sizeM, width * sizeM, shaded);
  });
}

/** Returns the lit leaves, flowers and fruit of `tree`, and the light that passes through them. */
export function createFoliage(
  tree: TreeModel,
  appearance: TreeAppearance,
  random: Random,
): { strokes: Stroke[]; getLight: LightField } {
  const { heightM, spreadM, crown, foliage } = tree.form;
  const isRosette = foliage.posture === 'rosette';
  const lengthM = isRosette ? (foliage.massWidth * spreadM) / 2 : appearance.leafLengthM;
  const widthM = isRosette ? lengthM * (appearance.hasCompoundLeaves ? 0.17 : 0.05) : appearance.leafWidthM;
  const leafAreaM2 = 0.7 * lengthM * widthM;
  const crownAreaM2 = spreadM * heightM * (1 - crown.startsAt) * Math.min(0.78, crown.apexExponent * 0.5);
  const leafCount = (lerp(0.9, 3.6, foliage.density) * crownAreaM2) / leafAreaM2;
  const leaves = Array.from({ length: leafCount }, () => sampleLeaf(tree, lengthM, random));
  const getLight = createLightField(
    leaves.map(({ center }) => center),
    leafAreaM2 * 1.7,
    getTreeSize(tree.form) / 72,
  );
  const strokes = leaves.map((leaf) => {
    const [x, , z] = leaf.center;
    const diffuse = 0.5 + 0.5 * dot(leaf.normal, SUN_DIRECTION) - (0.45 * x) / spreadM;
    const light = clamp(
      getLight(leaf.center) ** 0.8 * (0.42 + 0.78 * diffuse) + 0.04 + random.sampleJitter(0.1),
    );
    const color = mixColors(appearance.leafColor, appearance.undersideColor, 0.1 + 0.4 * random.next() ** 3);
    // Larger strokes behind the center stand for the leaves that make a dense crown opaque.
    const backdrop = z < 0 && !isRosette ? foliage.density ** 2 * smoothstep(0.4, 0.1, light) : 0;
    const factor = random.sampleRange(0.7, 1.3) * (1 + 1.3 * backdrop);
    return createLeafStroke(
      leaf,
      lengthM * factor,
      widthM * factor,
      shadeLeaf(mixColors(color, HAZE_TINT, 0.16), light),
    );
  });
  return { strokes: strokes.concat(createDisplayStrokes(tree, crownAreaM2, getLight, random)), getLight };
}
