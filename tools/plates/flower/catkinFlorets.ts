import type { CatkinTraits } from '@leafmark/domain/traits';
import { parseHexColor, scaleColor } from '../color.ts';
import {
  addEllipsoid,
  addLathe,
  addScaled,
  getDirection,
  normalize,
  scale,
  type Vec3,
} from '../scene/index.ts';
import type { TwigContext } from '../twig/context.ts';
import { addPetal, type DetailLevel, type PetalTraits } from './petal.ts';
import { getCapDirection } from './phyllotaxis.ts';
import { addPistil, OVARY_HEX } from './pistil.ts';
import { addAnther, addStamen, addStamens } from './stamens.ts';
import { createTissueMaterial } from './tissue.ts';

const FILAMENT_HEX = '#f3eba6';

/** Builds one floret with +y pointing out of the catkin and +z toward its base. */
type FloretBuilder = (context: TwigContext, catkin: CatkinTraits, detail: DetailLevel) => void;

/** Sizes are in catkin radii. */
interface BractShape extends Pick<PetalTraits, 'shape' | 'angleDeg' | 'curveDeg'> {
  length: number;
  width: number;
  height: number;
}

function addBract(context: TwigContext, catkin: CatkinTraits, detail: DetailLevel, bract: BractShape): void {
  const radiusMm = catkin.widthMm / 2;
  addPetal(context, {
    ...bract,
    lengthMm: radiusMm * bract.length,
    widthMm: radiusMm * bract.width,
    heightMm: radiusMm * bract.height,
    radiusMm: radiusMm * 0.05,
    azimuthDeg: 0,
    detail,
    material: createTissueMaterial(
      context,
      catkin.color,
      catkin.bractTipColor,
      catkin.structure === 'scaly' ? 0.5 : 0.35,
    ),
  });
}

function addSilk(
  { scene, random }: TwigContext,
  catkin: CatkinTraits,
  detail: DetailLevel,
  height: number,
  length: number,
): void {
  if (!catkin.hairColor) return;
  const radiusMm = catkin.widthMm / 2;
  const color = parseHexColor(catkin.hairColor);
  for (let index = 0; index < (detail === 2 ? 60 : 18); index++) {
    const root = scale(
      [random.sampleJitter(0.09), height * random.sampleRange(0.6, 1), 0.2 - height * 0.22],
      radiusMm,
    );
    const direction = normalize([random.sampleJitter(1.1), 1, random.sampleRange(-1.3, 0.5)]);
    const middle = addScaled(root, direction, (radiusMm * length) / 2);
    const tip = addScaled(
      middle,
      addScaled(direction, [0, 0, -1], 0.4),
      radiusMm * length * random.sampleRange(0.2, 0.6),
    );
    scene.addHair({
      points: [root, middle, tip],
      widthMm: detail === 2 ? 0.035 : 0.075,
      color: scaleColor(color, random.sampleRange(0.74, 1.06)),
      opacity: 0.7,
    });
  }
}

function addAntherCluster(
  context: TwigContext,
  catkin: CatkinTraits,
  detail: DetailLevel,
  center: Vec3,
  radiusMm: number,
): void {
  const count = catkin.stamensPerFloret ?? 6;
  const lengthMm = (radiusMm * 3.3) / Math.sqrt(count + 2);
  for (let index = 0; index < count; index++) {
    const direction = getCapDirection(index, count, 125);
    addAnther(context, {
      center: addScaled(center, direction, radiusMm * 0.7),
      direction,
      lengthMm,
      color: parseHexColor(catkin.organColor),
      detail,
    });
  }
}

function addStigmas(
  context: TwigContext,
  catkin: CatkinTraits,
  detail: DetailLevel,
  height: number,
  length: number,
): void {
  const radiusMm = catkin.widthMm / 2;
  const stigma = catkin.structure === 'pistillate' ? 'feathery' : 'thread';
  // Built large and scaled down, since addPistil's least thickness suits larger florets.
  const lengthMm = 2.5;
  context.scene.addGroup({ at: [0, radiusMm * height, 0], scale: (radiusMm * length) / lengthMm }, () =>
    addPistil(context, { styleCount: 2, lengthMm, color: catkin.organColor, stigma }, detail),
  );
}

const addScalyFloret: FloretBuilder = (context, catkin, detail) => {
  if (catkin.sex === 'female') {
    addBract(context, catkin, detail, {
      shape: 'elliptic',
      length: 1.2,
      width: 1.1,
      height: 0.36,
      angleDeg: -32,
      curveDeg: 62,
    });
    context.scene.addGroup({ rotate: [-28, 0, 0] }, () => addStigmas(context, catkin, detail, 0.72, 0.85));
    return;
  }
  addBract(context, catkin, detail, {
    shape: 'elliptic',
    length: 1.02,
    width: 0.98,
    height: 0.32,
    angleDeg: -16,
    curveDeg: 100,
  });
  addAntherCluster(context, catkin, detail, scale([0, 0.27, -0.27], catkin.widthMm), catkin.widthMm * 0.17);
};

/** The rounded ovary and lobed stigmas of a poplar. */
function addGloboseOvary(context: TwigContext, catkin: CatkinTraits, detail: DetailLevel): void {
  addEllipsoid(context.scene, {
    center: [0, catkin.widthMm * 0.24, 0],
    radius: scale([0.16, 0.2, 0.16], catkin.widthMm),
    segments: detail === 2 ? [24, 18] : [8, 6],
    material: createTissueMaterial(context, OVARY_HEX),
  });
  for (const roll of [0, 80])
    context.scene.addGroup({ roll }, () => addStigmas(context, catkin, detail, 0.84, 0.42));
}

const addBeadedFloret: FloretBuilder = (context, catkin, detail) => {
  const { widthMm, stamensPerFloret: count = 6 } = catkin;
  for (const roll of [0, 72, 144, 216, 288]) {
    context.scene.addGroup({ roll }, () =>
      addBract(context, catkin, detail === 2 ? 2 : 0, {
        shape: 'pointed',
        length: 0.5,
        width: 0.26,
        height: 0.05,
        angleDeg: 55,
        curveDeg: 30,
      }),
    );
  }
  addSilk(context, catkin, detail, 0.2, 0.3);
  if (catkin.sex === 'female') return addGloboseOvary(context, catkin, detail);
  const stamens = {
    count,
    lengthMm: widthMm * 0.5,
    spreadDeg: 30,
    filamentColor: FILAMENT_HEX,
    antherColor: catkin.organColor,
    antherMm: (widthMm * 0.62) / Math.sqrt(count),
  };
  addStamens(context, stamens, { radiusMm: 0.1, heightMm: 0.2, isDeclinate: false, detail });
};

const addBrushFloret: FloretBuilder = (context, catkin, detail) => {
  const { random } = context;
  const count = catkin.stamensPerFloret ?? 2;
  addBract(context, catkin, detail === 2 ? 2 : 0, {
    shape: 'elliptic',
    length: 0.36,
    width: 0.2,
    height: 0.14,
    angleDeg: 22,
    curveDeg: 25,
  });
  addSilk(context, catkin, detail, 0.45, 0.3);
  const stamen = {
    lengthMm: catkin.widthMm * 0.45,
    filamentColor: FILAMENT_HEX,
    antherColor: catkin.organColor,
    antherMm: 0.72 + catkin.widthMm * 0.018,
  };
  for (let index = 0; index < count; index++) {
    const direction = getDirection(
      count === 1 ? 0 : random.sampleRange(6, 12 + count * 2.5),
      90 + (index * 360) / count,
    );
    addStamen(context, stamen, {
      start: [0, catkin.widthMm * 0.07, 0],
      direction,
      bend: [random.sampleJitter(0.08), 0, random.sampleJitter(0.1)],
      detail,
    });
  }
};

const addFringedFloret: FloretBuilder = (context, catkin, detail) => {
  if (catkin.sex === 'female') addGloboseOvary(context, catkin, detail);
  else
    addAntherCluster(
      context,
      catkin,
      detail,
      scale([0, 0.28, -0.04], catkin.widthMm),
      catkin.widthMm * (catkin.hairColor ? 0.1 : 0.15),
    );
  for (const turnDeg of [-36, -18, 0, 18, 36]) {
    context.scene.addGroup({ at: scale([0, 0.18, 0.06], catkin.widthMm), rotate: [0, 0, turnDeg] }, () =>
      addBract(context, catkin, detail === 2 ? 2 : 0, {
        shape: 'pointed',
        length: catkin.hairColor ? 0.72 : 0.5,
        width: 0.14,
        height: 0,
        angleDeg: 18,
        curveDeg: 70,
      }),
    );
  }
  for (const height of [0.7, 0.85, 0.95, 1.05, 1.1])
    addSilk(context, catkin, detail === 2 ? 1 : detail, height, 0.42);
};

const addPistillateFloret: FloretBuilder = (context, catkin, detail) => {
  const profile = [
    [0.04, 0.1],
    [0.13, 0.28],
    [0.165, 0.46],
    [0.1, 0.72],
    [0.035, 0.98],
  ] as const;
  const material = { ...createTissueMaterial(context, catkin.color), velvet: catkin.hairColor ? 0.4 : 0 };
  context.scene.addGroup({ scale: catkin.widthMm / 2 }, () =>
    addLathe(context.scene, { profile, segments: detail === 2 ? [20, 20] : [7, 6], material }),
  );
  addStigmas(context, catkin, detail, 0.94, 0.3);
  addBract(context, catkin, detail === 2 ? 2 : 0, {
    shape: 'elliptic',
    length: 0.6,
    width: 0.32,
    height: 0.1,
    angleDeg: 42,
    curveDeg: 35,
  });
  addSilk(context, catkin, detail, 0.55, 0.36);
};

const addLeafyFloret: FloretBuilder = (context, catkin, detail) => {
  addBract(context, catkin, detail, {
    shape: 'pointed',
    length: 1.9,
    width: 0.6,
    height: 0.05,
    angleDeg: -5,
    curveDeg: -75,
  });
  addStigmas(context, catkin, detail, 0.3, 1.3);
  addSilk(context, catkin, detail, 0.7, 0.4);
};

export const CATKIN_FLORET_BUILDERS: Record<CatkinTraits['structure'], FloretBuilder> = {
  scaly: addScalyFloret,
  beaded: addBeadedFloret,
  brush: addBrushFloret,
  fringed: addFringedFloret,
  pistillate: addPistillateFloret,
  leafy: addLeafyFloret,
};
