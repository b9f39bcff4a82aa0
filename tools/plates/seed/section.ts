import { mixColors, parseHexColor } from '../color.ts';
import { addCutHalf } from '../fruit/profile.ts';
import type { Specimen } from '../fruit/specimen.ts';
import { createTissue } from '../fruit/tissue.ts';
import { smoothstep } from '../interpolation.ts';
import { addEllipsoid, TAU, type Scene, type Vec3 } from '../scene/index.ts';
import { createBodyShape, createCoatMaterial } from './body.ts';

const KERNEL_COLOR = parseHexColor('#f1e5c2');
const KERNEL_SHADE_COLOR = parseHexColor('#dfc994');
const TESTA_COLOR = parseHexColor('#5a371e');
const WALNUT_KERNEL_COLOR = parseHexColor('#d9ae66');

/** The two convoluted lobes of one cotyledon. */
function addWalnutKernel(scene: Scene, { seed, noise }: Specimen, cavityRatio: number): void {
  const widthMm = seed.widthMm * cavityRatio;
  const material = createTissue(noise, {
    color: WALNUT_KERNEL_COLOR,
    patchColor: parseHexColor('#a8702f'),
    patchMm: 5,
    elongation: 2,
    gloss: 0.35,
  });
  for (const side of [-1, 1]) {
    scene.addGroup({ at: [0, seed.lengthMm / 2, 0], scale: [side, 1, 1] }, () =>
      addEllipsoid(scene, {
        center: [widthMm * 0.21, 0, 0],
        radius: [widthMm * 0.2, seed.lengthMm * cavityRatio * 0.4, widthMm * 0.15],
        getDisplacement: (u, v) =>
          widthMm *
          0.11 *
          (Math.hypot(0.1, noise.sample3D(Math.sin(u * TAU) * 0.8, v * 3.6, Math.cos(u * TAU) * 0.8)) -
            0.35) *
          Math.sin(v * Math.PI) ** 0.5,
        segments: [80, 80],
        material,
      }),
    );
  }
  addEllipsoid(scene, {
    center: [0, seed.lengthMm * 0.6, 0],
    radius: [widthMm * 0.08, seed.lengthMm * cavityRatio * 0.26, widthMm * 0.1],
    material,
  });
}

function addKernel(
  scene: Scene,
  { seed, noise }: Specimen,
  getShellPoint: (u: number, v: number) => Vec3,
  cavityRatio: number,
): void {
  const material = createTissue(noise, {
    color: KERNEL_COLOR,
    patchColor: KERNEL_SHADE_COLOR,
    patchMm: seed.widthMm * 0.4,
    elongation: 2,
    roughness: 0.025,
    gloss: 0.2,
  });
  const ratio = cavityRatio * 0.94;
  const lengthRatio = 1 - ((1 - ratio) * seed.widthMm) / Math.max(seed.lengthMm * 0.8, seed.widthMm);
  scene.addGroup(
    { at: [0, (seed.lengthMm * (1 - lengthRatio)) / 2, 0], scale: [ratio, lengthRatio, 0.16] },
    () => {
      scene.addSurface({ getPoint: getShellPoint, segments: [48, 48], isClosed: true, material });
      // The embryo's radicle lies at the pointed end.
      addEllipsoid(scene, {
        center: [0, seed.lengthMm * 0.87, seed.thicknessMm * 0.3],
        radius: [seed.widthMm * 0.055, seed.lengthMm * 0.085, seed.thicknessMm * 0.3],
        material: { color: KERNEL_SHADE_COLOR, contour: 0.4 },
      });
    },
  );
}

/** Adds a nut or stone split lengthways to show its wall of `shellMm` and its kernel. */
export function addSeedSection(scene: Scene, specimen: Specimen, shellMm: number): void {
  const { seed, fruit, noise } = specimen;
  const getPoint = createBodyShape(specimen);
  const cavityRatio = 1 - (2 * shellMm) / seed.widthMm;
  const wall = createTissue(noise, {
    color: mixColors(parseHexColor(seed.color), KERNEL_SHADE_COLOR, 0.4),
    patchMm: seed.widthMm * 0.2,
  });
  addCutHalf(scene, {
    getPoint,
    centerY: seed.lengthMm / 2,
    material: createCoatMaterial(specimen),
    faceMaterial: {
      ...wall,
      color: (point) =>
        mixColors(
          TESTA_COLOR,
          wall.color(point),
          smoothstep(cavityRatio - 0.015, cavityRatio + 0.015, point.v),
        ),
    },
  });
  if (fruit.kind === 'walnut') addWalnutKernel(scene, specimen, cavityRatio);
  else addKernel(scene, specimen, getPoint, cavityRatio);
}
