import { mixColors, parseHexColor, scaleColor } from '../../color.ts';
import { lerp, smoothstep } from '../../interpolation.ts';
import { addTube, toRadians, type Scene, type Vec3 } from '../../scene/index.ts';
import { addSeedBody } from '../../seed/body.ts';
import { createMembrane, createPlaneCurve, createVein, samplePoints } from '../membrane.ts';
import type { FruitModel, Specimen } from '../specimen.ts';
import { addStalkStub } from '../stalks.ts';

const VEIN_COUNT = 64;

/** Each half has its thickened back on the y axis and its membrane on +x. */
export function createPairedSamaraModel(specimen: Specimen<'pairedSamara'>): FruitModel {
  const { fruit, seed, color, flushColor, random, noise } = specimen;
  const { lengthMm, widthMm } = fruit;
  const nutletColor = parseHexColor(fruit.nutletColor);
  const baseDegrees = fruit.wingAngleDegrees / 2 + fruit.wingCurveDegrees * 0.3;
  const sine = Math.sin(toRadians(baseDegrees));
  const cosine = Math.cos(toRadians(baseDegrees));
  // The nutlet abuts the seam between the halves, which runs from the origin along (sine, cosine).
  const nutletX = seed.widthMm * 0.46;
  const nutletY = (0.42 * Math.hypot(seed.lengthMm * sine, seed.widthMm * cosine) + nutletX * cosine) / sine;
  const seamMm = (seed.widthMm * 0.8) / sine;
  const wingStartY = nutletY + seed.lengthMm / 2;
  const getWingY = (fraction: number) => lerp(wingStartY, lengthMm, fraction);
  const getMargin = createPlaneCurve([
    [seamMm * sine, seamMm * cosine],
    [seed.widthMm * 0.98, lerp(seamMm * cosine, wingStartY, 0.55)],
    [lerp(seed.widthMm * 0.85, widthMm, 0.2), getWingY(0.1)],
    [widthMm * 0.92, getWingY(0.38)],
    [widthMm, getWingY(0.64)],
    [widthMm * 0.8, getWingY(0.88)],
    [widthMm * 0.45, lengthMm],
    [widthMm * 0.14, getWingY(0.94)],
    [0, getWingY(0.74)],
  ]);
  const veins = Array.from({ length: VEIN_COUNT }, (_, index) => {
    const fraction = (index + random.jitter(0.45)) / VEIN_COUNT;
    const end = getMargin(lerp(0.24, 0.88, fraction));
    const startY = Math.max(nutletY, end[1] - lengthMm * random.range(0.4, 0.6));
    return createVein(
      [nutletX * (1 - fraction) ** 4, startY],
      [end[0] * random.range(0.14, 0.26), lerp(startY, end[1], 0.78)],
      end,
      lengthMm * (index % 3 ? 0.0028 : 0.0052),
    );
  });
  const addMembrane = createMembrane(specimen, {
    outline: [
      [0, 0],
      ...samplePoints(120, (t) => {
        const [x, y] = getMargin(t);
        return [x * (1 + 0.016 * noise.sample2D(t * 26, 0)), y];
      }),
    ],
    veins,
  });

  const addHalf = (scene: Scene) => {
    const noiseOffset = random.range(0, 100);
    const flushStrength = random.range(0.55, 1);
    const bow = random.jitter(0.12);
    const warp = (x: number, y: number): Vec3 => {
      const reach = Math.max(0, y - nutletY) / lengthMm;
      const ripple =
        noise.sample2D(((y - x * 0.6) / lengthMm) * 7, noiseOffset) * 0.05 * x * smoothstep(0.1, 0.4, reach);
      const turn = toRadians(fruit.wingCurveDegrees) * reach;
      return [
        x * Math.cos(turn) + turn * reach * lengthMm * 0.5,
        y - x * Math.sin(turn),
        ripple + bow * reach * reach * lengthMm,
      ];
    };
    const paint = (x: number, y: number) => {
      const flush = smoothstep(
        0.1,
        1,
        (x / widthMm) * 0.55 +
          (y / lengthMm) * 0.5 +
          0.2 * noise.sample2D((x / widthMm) * 1.2 + noiseOffset, (y / lengthMm) * 3),
      );
      return mixColors(
        nutletColor,
        mixColors(color, flushColor, flush * flushStrength),
        smoothstep(nutletY, getWingY(0.3), y) * lerp(0.45, 1, smoothstep(0, widthMm * 0.3, x)),
      );
    };
    addMembrane(scene, { paint, warp, segments: [12, 48] });
    addTube(scene, {
      path: (t) => warp(lengthMm * 0.006, t * getWingY(0.8)),
      radius: (t) => lengthMm * lerp(0.015, 0.003, t),
      segments: [8, 24],
      material: { color: ({ v }) => scaleColor(paint(0, v * lengthMm), 0.9), contour: 0.4, gloss: 0.25 },
    });
    scene.addGroup({ at: [nutletX, nutletY - seed.lengthMm / 2, 0] }, () =>
      addSeedBody(scene, specimen, { color: nutletColor, tipColor: mixColors(nutletColor, color, 0.25) }),
    );
  };
  const addFruit = (scene: Scene) => {
    for (const side of [-1, 1]) {
      scene.addGroup({ scale: [side, 1, 1] }, () =>
        scene.addGroup({ rotate: [0, 0, baseDegrees] }, () => addHalf(scene)),
      );
    }
  };
  return {
    addFruit,
    collisionRadiusMm: lengthMm * 0.48,
    addDiaspore: (scene) =>
      scene.addGroup({ rotate: [0, 0, fruit.wingCurveDegrees * 0.3] }, () => addHalf(scene)),
    addDetail: (scene) =>
      scene.addGroup({ rotate: [0, 0, 180] }, () => {
        addFruit(scene);
        addStalkStub(scene, specimen);
      }),
  };
}
