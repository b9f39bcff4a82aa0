import { mixColors, parseHexColor, scaleColor, type Rgb } from '../../color.ts';
import { smoothstep } from '../../interpolation.ts';
import {
  addEllipsoid,
  addScaled,
  getDirection,
  lerpVectors,
  subtract,
  type Material,
  type Scene,
  type SurfacePoint,
  type Vec3,
} from '../../scene/index.ts';
import { addSeedBody } from '../../seed/body.ts';
import { addCutHalf, type Profile } from '../profile.ts';
import { addStalkStub } from '../stalks.ts';
import { createGradient } from '../tissue.ts';
import { createFleshyShape, createSkinMaterial, type FleshySpecimen } from './fleshySkin.ts';

const CORE_COLOR = parseHexColor('#a08a44');
const FIG_RIND_COLOR = parseHexColor('#f0e8c4');

/** The core line, the axis and the two seed chambers of a pome cut lengthways, as a strength in 0..1. */
function getCoreStrength(
  { seed, fruit }: FleshySpecimen,
  { x, y, v }: SurfacePoint,
  centerY: number,
): number {
  const chamberDistance = Math.hypot(
    (Math.abs(x) - seed.widthMm * 0.8) / (seed.widthMm * 0.8),
    (y - centerY) / (seed.lengthMm * 0.85),
  );
  const coreDistance = Math.abs(x) / (fruit.widthMm * 0.21) + ((y - centerY) / (fruit.widthMm * 0.27)) ** 2;
  return Math.max(
    0.75 * smoothstep(1.08, 0.92, chamberDistance),
    0.3 * smoothstep(0.08, 0, Math.abs(coreDistance - 1)) + 0.1 * smoothstep(1.05, 0.95, coreDistance),
    0.55 * smoothstep(0.014 + 0.03 * smoothstep(0.7, 1, v), 0, Math.abs(x) / fruit.widthMm),
  );
}

function createFleshMaterial(
  { fruit, color, noise }: FleshySpecimen,
  addDecoration?: (flesh: Rgb, point: SurfacePoint) => Rgb,
): Material {
  const fleshColor = parseHexColor(fruit.fleshColor);
  const fiberContrast = fruit.kind === 'pome' ? 0.025 : 0.11;
  const frequency = 34 / fruit.widthMm;
  return {
    gloss: 0.35,
    translucency: 0.4,
    getBump: ({ x, y }) => (0.035 * noise.sample2D(x * frequency, y * frequency)) / frequency,
    color: (point) => {
      const fiber = noise.sample2D(point.u * 70, point.v * 2.5);
      const flesh = scaleColor(fleshColor, 1 + fiberContrast * fiber);
      const skinStrength =
        0.3 * smoothstep(0.72, 1, point.v + 0.05 * fiber) + 0.7 * smoothstep(0.955, 0.98, point.v);
      return mixColors(addDecoration?.(flesh, point) ?? flesh, color, skinStrength);
    },
  };
}

/** The florets that line a fig, each pointing at the central hollow. */
function addFigPulp(scene: Scene, specimen: FleshySpecimen, center: Vec3): void {
  const { fruit, random } = specimen;
  const fleshColor = parseHexColor(fruit.fleshColor);
  const material = {
    color: createGradient(mixColors(fleshColor, FIG_RIND_COLOR, 0.65), fleshColor, 0.1, 0.6),
    gloss: 0.7,
    contour: 0.3,
    translucency: 0.5,
  };
  for (let index = 0; index < fruit.seedCount * 2; index++) {
    const at = addScaled(
      center,
      getDirection(random.sampleRange(0, 360), 90),
      fruit.widthMm * 0.34 * Math.sqrt(random.sampleRange(0.06, 1)),
    );
    scene.addGroup({ at: [at[0], at[1], random.sampleRange(0, 0.6)], toward: subtract(center, at) }, () => {
      if (index % 7 < 2)
        scene.addGroup({ at: [0, 0, 0.5] }, () => addSeedBody(scene, specimen, { segmentCount: 8 }));
      else addEllipsoid(scene, { radius: [0.75, 2.8, 0.6], segments: [8, 8], material });
    });
  }
}

function addLongitudinalSection(scene: Scene, specimen: FleshySpecimen, sampleProfile: Profile): void {
  const { fruit, seed } = specimen;
  const getPoint = createFleshyShape(specimen, sampleProfile);
  const centerY = sampleProfile(fruit.shape === 'pyriform' ? 0.59 : 0.5)[1];
  const faceMaterial = createFleshMaterial(specimen, (flesh, point) => {
    if (fruit.kind === 'fig')
      return mixColors(
        scaleColor(flesh, 0.4 + point.v),
        FIG_RIND_COLOR,
        smoothstep(0.33, 0.42, Math.hypot(point.x, point.y - centerY) / fruit.widthMm),
      );
    return seed.kind === 'seed' && fruit.kind === 'pome'
      ? mixColors(flesh, CORE_COLOR, getCoreStrength(specimen, point, centerY))
      : flesh;
  });
  addCutHalf(scene, {
    getPoint,
    centerY,
    faceMaterial,
    material: createSkinMaterial(specimen, specimen.color, specimen.flushColor),
  });
  addStalkStub(scene, specimen);
  if (fruit.kind === 'fig') return addFigPulp(scene, specimen, [0, centerY, 0]);
  for (const side of fruit.seedCount === 1 ? [0] : [-1, 1]) {
    const at: Vec3 = [side * seed.widthMm * 0.62, centerY - seed.lengthMm / 2, 0];
    scene.addGroup({ at, rotate: [0, 0, -side * 8], scale: [-side || 1, 1, 0.7] }, () =>
      addSeedBody(scene, specimen, { segmentCount: side ? 32 : 72 }),
    );
  }
}

/** A cut across the equator, which shows how many stones there are. */
function addTransverseSection(scene: Scene, specimen: FleshySpecimen, sampleProfile: Profile): void {
  const { fruit, seed } = specimen;
  const getPoint = createFleshyShape(specimen, sampleProfile);
  const centerY = sampleProfile(0.5)[1];
  const skin = createSkinMaterial(
    { ...specimen, fruit: { ...fruit, apex: 'styleScar' } },
    specimen.color,
    specimen.flushColor,
  );
  scene.addSurface({
    getPoint: (u, v) => getPoint(u, v / 2),
    segments: [64, 24],
    isClosed: true,
    material: skin,
  });
  scene.addSurface({
    getPoint: (u, v) => lerpVectors([0, centerY, 0], getPoint(u, 0.5), v),
    segments: [64, 8],
    isClosed: true,
    material: createFleshMaterial(specimen),
  });
  const ringMm = Math.min(
    fruit.widthMm * 0.25,
    Math.max(seed.thicknessMm * 0.52, (seed.widthMm * fruit.seedCount) / (fruit.seedCount > 6 ? 3.6 : 6)),
  );
  for (let index = 0; index < fruit.seedCount; index++) {
    scene.addGroup({ roll: 70 + (index * 360) / fruit.seedCount }, () =>
      scene.addGroup(
        {
          at: [0, centerY - seed.lengthMm * 0.36, ringMm],
          roll: seed.section === 'trigonous' ? 180 : 0,
          scale: [0.88, 0.7, 0.88],
        },
        () => addSeedBody(scene, specimen),
      ),
    );
  }
}

export function addFleshySection(scene: Scene, specimen: FleshySpecimen, sampleProfile: Profile): void {
  const { fruit, seed } = specimen;
  if (fruit.seedCount > 1 && (seed.kind === 'stone' || fruit.kind === 'berry')) {
    scene.addGroup({ rotate: [58, 0, 10] }, () => addTransverseSection(scene, specimen, sampleProfile));
  } else {
    scene.addGroup({ rotate: [6, 0, 174], roll: 20 }, () =>
      addLongitudinalSection(scene, specimen, sampleProfile),
    );
  }
}
