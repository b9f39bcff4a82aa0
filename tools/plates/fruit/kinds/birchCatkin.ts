import { mixColors, scaleColor, type Rgb } from '../../color.ts';
import { lerp, smoothstep } from '../../interpolation.ts';
import { addFigure, addLathe, getDirection, GOLDEN_ANGLE_DEGREES, type Scene } from '../../scene/index.ts';
import { addShedSeed } from '../../seed/appendages.ts';
import { createMembrane, createVein, mirrorOutline, smoothPoints, type Point } from '../membrane.ts';
import { createProfile } from '../profile.ts';
import type { FruitModel, Specimen } from '../specimen.ts';

/** Right half of the three-lobed fruiting scale, in scale lengths. The fifth point is the side lobe's tip. */
const SCALE_OUTLINES: Record<Specimen<'birchCatkin'>['fruit']['scaleLobes'], Point[]> = {
  recurved: [
    [0.03, 0],
    [0.09, 0.25],
    [0.22, 0.42],
    [0.42, 0.38],
    [0.55, 0.46],
    [0.46, 0.68],
    [0.26, 0.79],
    [0.12, 0.78],
    [0.07, 0.91],
    [0, 1],
  ],
  spreading: [
    [0.03, 0],
    [0.08, 0.22],
    [0.18, 0.38],
    [0.36, 0.44],
    [0.47, 0.58],
    [0.36, 0.7],
    [0.2, 0.68],
    [0.11, 0.68],
    [0.07, 0.87],
    [0, 1],
  ],
  ascending: [
    [0.03, 0],
    [0.09, 0.2],
    [0.24, 0.36],
    [0.42, 0.5],
    [0.46, 0.74],
    [0.3, 0.77],
    [0.18, 0.67],
    [0.11, 0.66],
    [0.08, 0.87],
    [0, 1],
  ],
  erect: [
    [0.03, 0],
    [0.06, 0.18],
    [0.14, 0.34],
    [0.28, 0.5],
    [0.33, 0.7],
    [0.22, 0.68],
    [0.13, 0.55],
    [0.08, 0.56],
    [0.07, 0.84],
    [0, 1],
  ],
};

export function createBirchCatkinModel(specimen: Specimen<'birchCatkin'>): FruitModel {
  const { fruit, color, flushColor, random } = specimen;
  const { lengthMm, widthMm } = fruit;
  const scaleMm = widthMm * 0.62;
  const controls = SCALE_OUTLINES[fruit.scaleLobes].map(([x, y]): Point => [x * scaleMm, y * scaleMm]);
  const outline = mirrorOutline(smoothPoints(controls));
  const veins = outline
    .filter(([, y], index) => index % 3 === 0 && y > scaleMm * 0.42)
    .map(([x, y]) =>
      createVein([0, 0], [x * 0.12, y * 0.75], [x, y], scaleMm * random.sampleRange(0.003, 0.009)),
    );
  const addMembrane = createMembrane(specimen, { outline, veins });
  const addScale = (scene: Scene, scaleTint: Rgb, segmentCount: number) =>
    addMembrane(scene, {
      getColor: (x, y) =>
        mixColors(
          scaleColor(scaleTint, 1.18),
          scaleColor(flushColor, 0.85),
          smoothstep(0.55, 1.05, Math.hypot(x * 1.2, y) / scaleMm),
        ),
      warpPoint: (x, y) => [x, y, (0.35 * x * x + 0.22 * y * y) / scaleMm],
      segments: [segmentCount, segmentCount],
    });
  const addDiaspore = (scene: Scene) => addScale(scene, flushColor, 48);
  return {
    addDiaspore,
    addFruit: (scene, index) => {
      const ripeness = index % 2 ? 0.85 : 0.1;
      const scaleCount = Math.round(lengthMm * 7);
      const bow = random.sampleJitter(0.05);
      addLathe(scene, {
        profile: createProfile(lengthMm * 0.96, widthMm * 0.62, [0.5, 0.2, 0.25]),
        material: { color: scaleColor(flushColor, 0.8) },
      });
      for (let scaleIndex = 0; scaleIndex < scaleCount; scaleIndex++) {
        const t = scaleIndex / scaleCount;
        const toward = getDirection(
          lerp(62, 18, smoothstep(0.88, 1, t)) + random.sampleJitter(5),
          scaleIndex * GOLDEN_ANGLE_DEGREES,
        );
        scene.addGroup(
          {
            at: [bow * t * t * lengthMm, t * (lengthMm - scaleMm * 0.7), 0],
            toward,
            facing: [0, 1, 0],
            scale: lerp(0.7, 1, smoothstep(0, 0.1, t)),
          },
          () => addScale(scene, mixColors(color, flushColor, ripeness + random.sampleJitter(0.15)), 3),
        );
      }
    },
    addDetail: (scene) => {
      addDiaspore(scene);
      addFigure(scene, (figure) => addShedSeed(figure, specimen, 32), { side: [0, -1], gap: 0.1 });
    },
  };
}
