import { mixColors, scaleColor } from '../../color.ts';
import { lerp, smoothstep } from '../../interpolation.ts';
import { addLathe, toRadians, type Scene } from '../../scene/index.ts';
import {
  createMembrane,
  createVein,
  mirrorOutline,
  samplePoints,
  type Point,
  type Vein,
} from '../membrane.ts';
import { createProfile, type OutlineShape } from '../profile.ts';
import type { FruitModel, Specimen } from '../specimen.ts';
import { addStalkStub } from '../stalks.ts';
import { createGradient } from '../tissue.ts';

const TWIST_DEGREES = { terminal: 45, encircling: 14, twisted: 120 };

function getOutlineShape({ wing, apex, seedPosition }: Specimen<'samara'>['fruit']): OutlineShape {
  if (wing === 'encircling') return [lerp(0.5, seedPosition, 0.7), 0.66, 0.46];
  return wing === 'twisted' ? [0.5, 0.8, 0.8] : [0.62, 0.55, apex === 'acute' ? 0.9 : 0.46];
}

function createVeins({ fruit, random }: Specimen<'samara'>, getMargin: (t: number) => Point): Vein[] {
  const { lengthMm, wing } = fruit;
  const seedY = fruit.seedPosition * lengthMm;
  const midrib = createVein([0, 0], [0, seedY], [0, lengthMm], lengthMm * 0.011);
  const veins = Array.from({ length: wing === 'encircling' ? 36 : 17 }, (_, index): Vein => {
    if (wing === 'encircling') {
      const [x, y] = getMargin(0.14 + (0.76 * index) / 36 + random.sampleJitter(0.01));
      const side = index % 2 ? 1 : -1;
      return createVein(
        [0, lerp(seedY, y, 0.3)],
        [side * x * 0.5, lerp(seedY, y, 0.45)],
        [side * x, y],
        lengthMm * 0.0045,
      );
    }
    const across = (index - 8 + random.sampleJitter(0.3)) / 8.5;
    return {
      widthMm: lengthMm * 0.0042,
      points: samplePoints(24, (t) => [
        getMargin(t * 0.8)[0] * across * lerp(0.75, 1.25, t * t),
        getMargin(t)[1],
      ]),
    };
  });
  return [midrib, ...veins];
}

/** Ash keys, elm discs and the twisted wings of tree-of-heaven. */
export function createSamaraModel(specimen: Specimen<'samara'>): FruitModel {
  const { fruit, seed, color, flushColor, random, noise } = specimen;
  const { lengthMm, widthMm, wing } = fruit;
  const isDisc = wing === 'encircling';
  const sampleProfile = createProfile(lengthMm, widthMm, getOutlineShape(fruit));
  const notchMm = fruit.apex === 'notched' ? lengthMm * (isDisc ? fruit.seedPosition * 0.5 - 0.13 : 0.03) : 0;
  const getMargin = (t: number): Point => {
    const [x, y] = sampleProfile(t);
    return [
      x * (1 + 0.025 * noise.sample2D(t * 9, 3)),
      y - notchMm * smoothstep(isDisc ? 0.945 : 0.9, 1.01, t),
    ];
  };
  const addMembrane = createMembrane(specimen, {
    outline: mirrorOutline(samplePoints(120, getMargin)),
    veins: createVeins(specimen, getMargin),
    areoleMm: wing === 'terminal' ? undefined : widthMm / 11,
  });
  const seedY = fruit.seedPosition * lengthMm;
  const getSeedDistance = (x: number, y: number) =>
    2 * Math.hypot(x / seed.widthMm, (y - seedY) / seed.lengthMm);
  const addSamara = (scene: Scene, twistRatio: number, side: number, segments: readonly [number, number]) => {
    const noiseOffset = random.sampleRange(0, 100);
    const ripeness = random.sampleRange(0, isDisc ? 0.18 : 0.9);
    const tone = random.sampleRange(0.92, 1.08);
    addMembrane(scene, {
      segments,
      getColor: (x, y) => {
        const wingColor = mixColors(
          color,
          flushColor,
          ripeness * smoothstep(-0.9, 0.6, noise.sample2D((y / lengthMm) * 1.5, noiseOffset)),
        );
        return scaleColor(
          mixColors(
            wingColor,
            scaleColor(flushColor, 0.82),
            0.85 * smoothstep(1.35, 0.8, getSeedDistance(x, y)),
          ),
          tone,
        );
      },
      warpPoint: (x, y) => {
        const twist = toRadians(TWIST_DEGREES[wing]) * twistRatio * (y / lengthMm) ** 3;
        const z =
          side * seed.thicknessMm * 0.6 * smoothstep(1.3, 0.2, getSeedDistance(x, y)) +
          0.13 * Math.abs(x) * noise.sample2D(x / widthMm + noiseOffset, (y / lengthMm) * 2.5);
        return [
          x * Math.cos(twist) + z * Math.sin(twist) + (twistRatio * 0.05 * (y * y)) / lengthMm,
          y,
          z * Math.cos(twist) - x * Math.sin(twist),
        ];
      },
    });
    if (isDisc)
      addLathe(scene, {
        profile: [
          [0.3, -0.8],
          [0.7, 0.4],
          [1.1, 1.8],
        ],
        segments: [16, 4],
        material: {
          isCovered: (u, v) => v < 0.7 + 0.3 * Math.abs(Math.sin(u * Math.PI * 5)),
          color: createGradient(scaleColor(color, 0.7), [0.45, 0.27, 0.18]),
        },
      });
  };
  const addSingle = (scene: Scene) => {
    addSamara(scene, 0.55, Math.sign(scene.toLocalDirection([0, 0, 1])[2]), [40, 80]);
    addStalkStub(scene, { ...specimen, fruit: { ...fruit, lengthMm: lengthMm * 0.4 } });
  };
  return {
    addFruit: (scene) => addSamara(scene, random.sampleJitter(1), 1, [14, 28]),
    collisionRadiusMm: widthMm * (isDisc ? 0.3 : 0.5),
    addDiaspore: addSingle,
    addDetail: (scene) => scene.addGroup({ rotate: [0, 0, isDisc ? -8 : 188] }, () => addSingle(scene)),
  };
}
