import type { SeedTraits } from '@leafmark/domain/traits';
import { mixColors, parseHexColor, scaleColor } from '../color.ts';
import { traceFiber } from '../fruit/hairs.ts';
import {
  createMembrane,
  createVein,
  mirrorOutline,
  samplePoints,
  smoothPoints,
  type Point,
} from '../fruit/membrane.ts';
import { createProfile } from '../fruit/profile.ts';
import type { Specimen } from '../fruit/specimen.ts';
import { addSpine } from '../fruit/spine.ts';
import { createTissue, deepenColor } from '../fruit/tissue.ts';
import { lerp, smoothstep } from '../interpolation.ts';
import { addLathe, getDirection, TAU, type Scene, type Vec3 } from '../scene/index.ts';
import { addSeedBody } from './body.ts';

type Wing = NonNullable<SeedTraits['wing']>;

function getWingOutline({ seed, noise, random }: Specimen, { form, lengthMm, widthMm }: Wing): Point[] {
  const centerY = seed.lengthMm / 2;
  const noiseOffset = random.sampleRange(0, 50);
  const scaleHalf = (half: Point[]) =>
    mirrorOutline(smoothPoints(half.map(([x, y]) => [x * widthMm, centerY + y * lengthMm])));
  const roughenOutline = (points: Point[], amplitude: number, frequency: number) =>
    points.map(([x, y], index): Point => {
      const factor =
        1 + amplitude * noise.sampleFractal2D((index / points.length) * frequency, noiseOffset, 3);
      return [x * factor, centerY + (y - centerY) * factor];
    });
  const tipY = centerY / lengthMm;
  switch (form) {
    case 'paired':
      return roughenOutline(
        scaleHalf([
          [0, -tipY],
          [0.2, 0.03 - tipY],
          [0.42, 0.24 - tipY],
          [0.5, 0.6 - tipY],
          [0.39, 0.92 - tipY],
          [0.2, 1 - tipY],
          [0.07, lerp(tipY, 1 - tipY, 0.4)],
          [0.01, tipY * 0.85],
        ]),
        0.05,
        12,
      );
    case 'marginal':
      return roughenOutline(
        mirrorOutline(
          samplePoints(
            40,
            createProfile(lengthMm, widthMm, [seed.outline === 'ovate' ? 0.36 : 0.56, 0.55, 0.5]),
          ),
        ).map(([x, y]) => [x, y + centerY - lengthMm / 2]),
        0.04,
        9,
      );
    case 'terminal':
      return mirrorOutline(samplePoints(40, createProfile(lengthMm, widthMm, [0.55, 0.36, 0.55])));
    case 'fringed':
      return roughenOutline(
        scaleHalf([
          [0, -0.46],
          [0.2, -0.46],
          [0.4, -0.26],
          [0.5, 0.04],
          [0.4, 0.32],
          [0.2, 0.5],
          [0, 0.5],
        ]),
        0.03,
        30,
      );
    case 'frilled':
      return roughenOutline(
        samplePoints(160, (t) => [
          Math.sin(t * TAU) * widthMm * 0.5,
          centerY - Math.cos(t * TAU) * lengthMm * (0.52 - 0.2 * Math.cos(t * TAU) ** 40),
        ]),
        0.1,
        22,
      );
  }
}

function addWing(scene: Scene, specimen: Specimen, wing: Wing): void {
  const { seed, random, noise } = specimen;
  const outline = getWingOutline(specimen, wing);
  const centerY = seed.lengthMm / 2;
  const sizeMm = Math.max(wing.lengthMm, wing.widthMm);
  const color = parseHexColor(wing.color);
  const bodyColor = parseHexColor(seed.color);
  const veins = outline.map(([x, y]) =>
    createVein(
      [0, lerp(centerY, y, 0.2)],
      [x * 0.7, lerp(centerY, y, random.sampleRange(0.4, 0.5))],
      [x, y],
      sizeMm * random.sampleRange(0.0005, 0.0026),
    ),
  );
  if (wing.form === 'terminal')
    veins.push(createVein([0, 0], [0, centerY], [0, wing.lengthMm], wing.widthMm * 0.07));
  const addMembrane = createMembrane(specimen, { outline, veins });
  // A frilled wing has several tiers.
  for (const sizeRatio of wing.form === 'frilled' ? [1, 0.66, 0.46] : [1]) {
    addMembrane(scene, {
      getColor: (x, y) =>
        mixColors(
          color,
          bodyColor,
          0.6 * smoothstep(1, 0.4, Math.hypot(x / seed.widthMm, (y - centerY) / seed.lengthMm)),
        ),
      warpPoint: (x, y) => [
        x * sizeRatio,
        lerp(centerY, y, sizeRatio),
        Math.abs(x) * (0.09 * noise.sample2D((x / sizeMm) * 2, (y / sizeMm) * 4) + (1 - sizeRatio) * 0.25) +
          (1 - sizeRatio) * seed.thicknessMm * 0.3,
      ],
      segments: [32, 48],
    });
  }
  for (let index = 0; wing.form === 'fringed' && index < 150; index++) {
    const side = index % 2 ? 1 : -1;
    const spread = random.sampleJitter(1);
    const start: Vec3 = [
      side * wing.widthMm * (0.48 - 0.07 * Math.abs(spread)),
      centerY + spread * wing.lengthMm * 0.24,
      0.3,
    ];
    scene.addHair({
      points: traceFiber(
        random,
        start,
        [side, spread * 0.25, 0],
        wing.widthMm * random.sampleRange(0.14, 0.3),
        0.06,
        [0, 0, 0],
      ),
      widthMm: 0.07,
      color: scaleColor(color, random.sampleRange(0.7, 1.05)),
    });
  }
}

function addPlume(
  scene: Scene,
  { seed, random }: Specimen,
  plume: NonNullable<SeedTraits['plume']>,
  hairCount: number,
): void {
  const color = parseHexColor(plume.color);
  const isBristly = plume.form === 'bristly';
  for (let index = 0; index < hairCount; index++) {
    // Tamarisk hairs rise from an awn above the seed; the others from a ring around its base.
    const rootY = plume.form === 'apical' ? seed.lengthMm + plume.lengthMm * 0.4 * random.next() ** 2 : 0;
    const polarDegrees = random.sampleRange(
      plume.form === 'apical' ? 4 : 20,
      plume.form === 'cottony' ? 70 : 42,
    );
    const [x, y, z] = getDirection(polarDegrees, random.sampleRange(35, 325));
    scene.addHair({
      points: traceFiber(
        random,
        [0, rootY, 0],
        [x, y, z * 0.5],
        (plume.lengthMm - Math.max(0, rootY - seed.lengthMm)) * random.sampleRange(0.6, 1),
        isBristly ? 0.015 : 0.1,
        [0, 1.3, 0],
      ),
      widthMm: plume.lengthMm * (isBristly ? 0.007 : 0.0036),
      color: scaleColor(color, random.sampleRange(isBristly ? 0.75 : 0.52, 1.03)),
      opacity: 0.85,
    });
  }
}

/** Adds the seed as it is shed, with its wing, styles or plume. */
export function addShedSeed(scene: Scene, specimen: Specimen, segmentCount: number): void {
  const { seed, fruit, random } = specimen;
  addSeedBody(scene, specimen, { segmentCount });
  if (seed.wing) addWing(scene, specimen, seed.wing);
  if (seed.plume) addPlume(scene, specimen, seed.plume, segmentCount * 2.5);
  for (const side of fruit.kind === 'birchCatkin' || fruit.kind === 'alderCone' ? [-1, 1] : []) {
    addSpine(scene, {
      start: [side * seed.widthMm * 0.04, seed.lengthMm * 0.95, seed.thicknessMm * 0.1],
      direction: [side * 0.1, 1, 0.05],
      curl: [side * random.sampleRange(0.1, 0.4), 0, 0],
      lengthMm: seed.lengthMm * random.sampleRange(0.34, 0.44),
      radiusMm: seed.lengthMm * 0.028,
      taperExponent: 0.6,
      material: { color: scaleColor(parseHexColor(seed.color), 0.6) },
    });
  }
}

/** Adds the seed inside its fleshy coat. */
export function addArillateSeed(scene: Scene, { seed, noise }: Specimen): void {
  const color = parseHexColor(seed.arilColor ?? seed.color);
  const coatMm = seed.widthMm * 0.18;
  scene.addGroup({ scale: [1, 1, (seed.thicknessMm + coatMm * 1.5) / (seed.widthMm + coatMm)] }, () =>
    addLathe(scene, {
      profile: createProfile(seed.lengthMm + coatMm, seed.widthMm + coatMm, [0.6, 0.62, 0.42]),
      getDisplacement: (u, v) =>
        coatMm *
        0.14 *
        Math.sin(v * Math.PI) *
        noise.sample3D(Math.sin(u * TAU) * 1.3, v * 2, Math.cos(u * TAU) * 1.3),
      segments: [48, 48],
      material: createTissue(noise, {
        color,
        patchColor: deepenColor(color, 2.4),
        patchMm: seed.widthMm * 0.7,
        elongation: 2,
        roughness: 0.03,
        gloss: 0.85,
      }),
    }),
  );
}
