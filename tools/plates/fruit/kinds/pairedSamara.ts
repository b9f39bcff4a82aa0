import { mixColors, parseHexColor } from '../../color.ts';
import { lerp, smoothstep } from '../../interpolation.ts';
import { toRadians, type Scene, type Vec3 } from '../../scene/index.ts';
import { createMembrane, createPlaneCurve, createVein, samplePoints, type Point } from '../membrane.ts';
import type { FruitModel, Specimen } from '../specimen.ts';
import { addStalkStub } from '../stalks.ts';
import { deepenColor } from '../tissue.ts';

const VEIN_COUNT = 72;

/** One half of the pair, with its thickened back on the y axis and its membrane on +x. */
function createHalfShape({ fruit, seed, random, noise }: Specimen<'pairedSamara'>, baseDegrees: number) {
  const { lengthMm, widthMm } = fruit;
  const sine = Math.sin(toRadians(baseDegrees));
  const cosine = Math.cos(toRadians(baseDegrees));
  const nutlet: Point = [seed.widthMm / 2, seed.lengthMm / 2];
  // The seam between the halves runs along (sine, cosine) and cuts a flat face off the nutlet.
  const seamOffsetMm = 0.42 * Math.hypot(seed.lengthMm * sine, seed.widthMm * cosine);
  const seamRadiusMm = 0.5 * Math.hypot(seed.lengthMm * cosine, seed.widthMm * sine);
  const getSeamPoint = (alongMm: number): Point => [
    nutlet[0] + seamOffsetMm * cosine + alongMm * sine,
    nutlet[1] - seamOffsetMm * sine + alongMm * cosine,
  ];
  const stalkPoint = getSeamPoint(-seamRadiusMm * 0.95);
  const getWingY = (fraction: number) => lerp(seed.lengthMm, lengthMm, fraction);
  const getMargin = createPlaneCurve([
    getSeamPoint((seed.widthMm * 0.42 - seamOffsetMm * cosine) / sine),
    [seed.widthMm, seed.lengthMm * 0.58],
    [lerp(seed.widthMm * 0.85, widthMm, 0.2), getWingY(0.1)],
    [widthMm * 0.92, getWingY(0.38)],
    [widthMm, getWingY(0.64)],
    [widthMm * 0.8, getWingY(0.88)],
    [widthMm * 0.45, lengthMm],
    [widthMm * 0.14, getWingY(0.94)],
    [0, getWingY(0.72)],
  ]);
  const veins = Array.from({ length: VEIN_COUNT }, (_, index) => {
    const fraction = (index + 0.5 + random.sampleJitter(0.45)) / VEIN_COUNT;
    const end = getMargin(lerp(0.2, 0.88, fraction));
    const startY = Math.max(nutlet[1] * 0.3, end[1] - lengthMm * random.sampleRange(0.48, 0.58));
    return createVein(
      [nutlet[0] * (1 - fraction) ** 4, startY],
      [end[0] * random.sampleRange(0.18, 0.24), lerp(startY, end[1], 0.78)],
      end,
      lengthMm * (index % 3 ? 0.0026 : 0.005),
    );
  });
  const back = createVein(
    [0, nutlet[1] * 1.2],
    [0, lerp(stalkPoint[1], nutlet[1], 0.25)],
    stalkPoint,
    0,
  ).points;
  const margin = samplePoints(120, (t) => [
    getMargin(t)[0] * (1 + 0.016 * noise.sample2D(t * 26, 0)),
    getMargin(t)[1],
  ]);
  return { nutlet, stalkPoint, outline: [...back, ...margin], veins };
}

export function createPairedSamaraModel(specimen: Specimen<'pairedSamara'>): FruitModel {
  const { fruit, seed, color, flushColor, random, noise } = specimen;
  const { lengthMm, widthMm } = fruit;
  const nutletColor = parseHexColor(fruit.nutletColor);
  const baseDegrees = fruit.wingAngleDegrees / 2 + fruit.wingCurveDegrees * 0.3;
  const { nutlet, stalkPoint, ...shape } = createHalfShape(specimen, baseDegrees);
  const addMembrane = createMembrane(specimen, shape);
  const getNutletDistance = (x: number, y: number) => Math.hypot(x / nutlet[0] - 1, y / nutlet[1] - 1);
  const getBackStrength = (x: number, y: number) =>
    smoothstep(widthMm * lerp(0.26, 0.02, y / lengthMm), 0, x);

  const addHalf = (scene: Scene, segmentCount: number) => {
    const noiseOffset = random.sampleRange(0, 100);
    const flushStrength = random.sampleRange(0.55, 1);
    const bow = random.sampleJitter(0.12);
    // The half is a single sheet, so its nutlet swells on whichever side is in view.
    const side = Math.sign(scene.toLocalDirection([0, 0, 1])[2]);
    const warpPoint = (x: number, y: number): Vec3 => {
      const reach = Math.max(0, y - nutlet[1]) / lengthMm;
      const ripple =
        noise.sample2D(((y - x * 0.6) / lengthMm) * 7, noiseOffset) * 0.045 * x * smoothstep(0.1, 0.4, reach);
      const distance = getNutletDistance(x, y);
      const swelling =
        seed.thicknessMm * 0.62 * smoothstep(1.3, 0.75, distance) * (1 - 0.5 * distance * distance);
      const turn = toRadians(fruit.wingCurveDegrees) * reach;
      return [
        x * Math.cos(turn) + turn * reach * lengthMm * 0.5 - stalkPoint[0],
        y - x * Math.sin(turn) - stalkPoint[1],
        side * (swelling + widthMm * 0.03 * Math.sin(getBackStrength(x, y) * 2.6)) +
          ripple +
          bow * reach * reach * lengthMm,
      ];
    };
    const getColor = (x: number, y: number) => {
      const flush = smoothstep(
        0.1,
        1,
        (x / widthMm) * 0.55 +
          (y / lengthMm) * 0.5 +
          0.2 * noise.sample2D((x / widthMm) * 1.2 + noiseOffset, (y / lengthMm) * 3),
      );
      const wingColor = deepenColor(
        mixColors(color, flushColor, flush * flushStrength),
        lerp(1.2, 0.8, x / widthMm),
      );
      const nutletStrength = smoothstep(1.7, 0.8, getNutletDistance(x, y));
      const down = fruit.isDowny ? nutletStrength * (0.2 + 0.2 * noise.sample2D(x * 9, y * 3)) : 0;
      return deepenColor(
        mixColors(wingColor, nutletColor, Math.max(nutletStrength, 0.75 * getBackStrength(x, y))),
        1 - down,
      );
    };
    addMembrane(scene, { getColor, warpPoint, segments: [segmentCount / 2, segmentCount] });
  };
  const addPair = (scene: Scene, segmentCount: number) => {
    for (const side of [-1, 1]) {
      scene.addGroup({ scale: [side, 1, 1] }, () =>
        scene.addGroup({ rotate: [0, 0, baseDegrees] }, () => addHalf(scene, segmentCount)),
      );
    }
  };
  return {
    addFruit: (scene) => addPair(scene, 44),
    collisionRadiusMm: lengthMm * (0.28 + fruit.wingAngleDegrees / 480),
    addDiaspore: (scene) =>
      scene.addGroup({ rotate: [0, 0, fruit.wingCurveDegrees * 0.3] }, () => addHalf(scene, 120)),
    addDetail: (scene) =>
      scene.addGroup({ rotate: [0, 0, 180] }, () => {
        addPair(scene, 80);
        addStalkStub(scene, specimen);
      }),
  };
}
