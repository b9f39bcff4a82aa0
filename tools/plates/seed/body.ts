import type { SeedTraits } from '@leafmark/domain/traits';
import { mixColors, parseHexColor, type Rgb } from '../color.ts';
import { addPubescence } from '../fruit/hairs.ts';
import { toAxialFraction, type OutlineShape } from '../fruit/profile.ts';
import type { Specimen } from '../fruit/specimen.ts';
import { createGradient, deepenColor } from '../fruit/tissue.ts';
import { lerp, smoothstep } from '../interpolation.ts';
import {
  addLathe,
  createOutline,
  TAU,
  type Material,
  type Scene,
  type SurfacePoint,
  type Vec3,
} from '../scene/index.ts';
import { createSculpture } from './sculpture.ts';

type SeedSpecimen = Pick<Specimen, 'seed' | 'noise' | 'random'>;

const OUTLINES: Record<SeedTraits['outline'], OutlineShape> = {
  elliptic: [0.5, 0.5, 0.53],
  oblong: [0.5, 0.34, 0.42],
  ovate: [0.36, 0.46, 0.72],
  obovate: [0.62, 0.72, 0.5],
  teardrop: [0.66, 1.05, 0.52],
  fusiform: [0.5, 0.75, 0.78],
  reniform: [0.5, 0.44, 0.44],
  cordate: [0.36, 0.36, 0.7],
  clavate: [0.8, 0.85, 0.5],
};

const FINISHES: Record<SeedTraits['finish'], { gloss: number; velvet?: number }> = {
  matt: { gloss: 0.1 },
  satin: { gloss: 0.5 },
  glossy: { gloss: 0.84 },
  downy: { gloss: 0.05, velvet: 0.35 },
};

/** The cross-section's x and z in -1..1. */
function getSectionPoint(section: SeedTraits['section'], u: number): [number, number] {
  const x = -Math.sin(u * TAU);
  const z = -Math.cos(u * TAU);
  switch (section) {
    case 'elliptic':
      return [x, z];
    case 'keeled': {
      const flankingGroove = Math.exp(-(((Math.abs(z) - 0.24) / 0.07) ** 2));
      return [x * (0.93 + 0.07 * Math.exp(-((z / 0.11) ** 2)) - 0.03 * flankingGroove), z];
    }
    case 'planoConvex':
      return [x, z + 0.42 * z * z];
    case 'trigonous': {
      const radius = lerp(1, 0.5 / Math.cos((((u * 3 + 0.5) % 1) - 0.5) * (TAU / 3)), 0.85) * 1.15;
      return [x * radius, z * radius];
    }
  }
}

/** The unsculptured surface of a seed, from its base at the origin to its tip on +y. */
export function createBodyShape({ seed, noise, random }: SeedSpecimen): (u: number, v: number) => Vec3 {
  const getWidth = createOutline(...OUTLINES[seed.outline]);
  const noiseOffset = random.sampleRange(0, 100);
  const irregularity = seed.kind === 'nut' ? 0.018 : 0.04;
  return (u, v) => {
    const t = toAxialFraction(v);
    const [sectionX, sectionZ] = getSectionPoint(seed.section, u);
    const width = getWidth(t);
    const radius =
      (width / 2) *
      (1 +
        irregularity * noise.sample3D(sectionX * width * 0.7 + noiseOffset, t * 1.5, sectionZ * width * 0.7));
    let x = sectionX * radius;
    let y = t;
    if (seed.outline === 'reniform')
      x += 0.2 * Math.exp(-(((t - 0.42) / 0.16) ** 2)) * smoothstep(0.2, -0.5, x);
    if (seed.outline === 'teardrop') x += 0.2 * (1 - t) ** 3;
    if (seed.outline === 'cordate') y += 0.07 * Math.exp(-((x / 0.17) ** 2)) * (1 - t) ** 3;
    return [x * seed.widthMm, y * seed.lengthMm, sectionZ * radius * seed.thicknessMm];
  };
}

/** Below 1 inside the attachment scar. */
function getHilumDistance(
  { hilum, outline, lengthMm, widthMm, thicknessMm }: SeedTraits,
  { x, y, z }: SurfacePoint,
): number {
  if (!hilum) return Infinity;
  if (outline === 'teardrop') return y / lengthMm / hilum.widthRatio / 0.5;
  if (outline === 'reniform')
    return x > 0 ? Infinity : (2 * Math.hypot(y - lengthMm * 0.42, z)) / widthMm / hilum.widthRatio;
  return Math.max(y / lengthMm / 0.36, (2 * Math.hypot(x / widthMm, z / thicknessMm)) / hilum.widthRatio);
}

export function createCoatMaterial(
  { seed, noise }: SeedSpecimen,
  color = parseHexColor(seed.color),
  tipColor = deepenColor(color, 1.3),
): Material {
  const { getHeight, depthRatio, contrast } = createSculpture(seed, noise);
  const { widthMm } = seed;
  const { gloss, velvet } = FINISHES[seed.finish];

  const hilumColor = parseHexColor(seed.hilum?.color ?? seed.color);
  const sampleHeight = ({ x, y, z, u, v }: SurfacePoint) =>
    getHeight(x / widthMm, y / widthMm, z / widthMm, u, v);
  const sampleGrain = ({ x, y, z }: SurfacePoint) =>
    noise.sample3D((x / widthMm) * 42, (y / widthMm) * 30, (z / widthMm) * 42);
  return {
    velvet,
    gloss: (point) => (getHilumDistance(seed, point) < 1 ? 0.03 : gloss),
    getBump: (point) => {
      if (getHilumDistance(seed, point) < 1) return sampleGrain(point) * widthMm * 0.0016;
      return (
        (sampleHeight(point) * depthRatio * 0.6 + sampleGrain(point) * 0.0012 * Math.max(0.08, 0.8 - gloss)) *
        widthMm
      );
    },
    color: (point) => {
      const patch = noise.sample3D(
        (point.x / widthMm) * 1.7 + point.noiseOffset,
        (point.y / widthMm) * 1.3,
        (point.z / widthMm) * 1.7,
      );
      const grain = sampleGrain(point);
      const hilumDistance = getHilumDistance(seed, point) + patch * 0.03 + grain * 0.008;
      const seam = seed.section === 'keeled' ? smoothstep(0.012, 0, Math.abs(point.z) / seed.thicknessMm) : 0;
      const density = Math.exp(
        0.2 * patch -
          0.13 * (1 - gloss) * grain -
          2 * contrast * sampleHeight(point) +
          0.9 * seam +
          0.5 * smoothstep(1.15, 1, hilumDistance),
      );
      const coat = deepenColor(mixColors(color, tipColor, smoothstep(0.35, 0.85, point.v)), density);
      if (hilumDistance > 1.02) return coat;
      const scar = deepenColor(
        hilumColor,
        1 + 0.45 * smoothstep(0.95, 0.4, hilumDistance) + 0.2 * patch - 0.12 * grain,
      );
      return mixColors(scar, coat, smoothstep(0.97, 1.02, hilumDistance));
    },
  };
}

interface BodyOptions {
  /** Quad count in each direction. Default 32; above 64 the sculpture also shapes the silhouette. */
  segmentCount?: number;
  /** Replaces the ripe, dry colour. */
  color?: Rgb;
  tipColor?: Rgb;
}

/** Adds the seed, stone or nut without wing, plume or aril. */
export function addSeedBody(
  scene: Scene,
  specimen: SeedSpecimen,
  { segmentCount = 32, color, tipColor }: BodyOptions = {},
): void {
  const { seed, noise, random } = specimen;
  const { lengthMm, widthMm, beakMm } = seed;
  const getShapePoint = createBodyShape(specimen);
  const { getHeight, depthRatio } = createSculpture(seed, noise);
  const getSculpturedPoint = (u: number, v: number): Vec3 => {
    const [x, y, z] = getShapePoint(u, v);
    const factor = 1 + 1.3 * depthRatio * getHeight(x / widthMm, y / widthMm, z / widthMm, u, v);
    return [x * factor, y, z * factor];
  };
  const isMagnified = segmentCount > 64;
  scene.addSurface({
    getPoint: isMagnified ? getSculpturedPoint : getShapePoint,
    segments: [Math.ceil(segmentCount / 12) * 12, segmentCount],
    isClosed: true,
    material: createCoatMaterial(specimen, color, tipColor),
  });
  if (seed.finish === 'downy')
    addPubescence(scene, random, getShapePoint, widthMm * 0.04, isMagnified ? 2200 : 200);
  if (!beakMm) return;
  const radiusMm = Math.min(beakMm * 1.4, widthMm * 0.12, seed.thicknessMm * 0.13);
  const beakColor = tipColor ?? color ?? parseHexColor(seed.color);
  addLathe(scene, {
    profile: (v) => [
      radiusMm * (0.3 * Math.sqrt(1 - v) + 0.8 * (1 - v) ** 3),
      lengthMm - radiusMm * 0.6 + (beakMm + radiusMm * 0.4) * v,
    ],
    segments: [12, 10],
    material: {
      color: createGradient(deepenColor(beakColor, 1.3), deepenColor(parseHexColor(seed.color), 2.2)),
      contour: 0.5,
    },
  });
}
