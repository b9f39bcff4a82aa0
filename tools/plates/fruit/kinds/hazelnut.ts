import { mixColors, parseHexColor, scaleColor } from '../../color.ts';
import { lerp, smoothstep } from '../../interpolation.ts';
import {
  addBlade,
  addScaled,
  getDirection,
  TAU,
  type Material,
  type Scene,
  type SurfacePoint,
  type Vec3,
} from '../../scene/index.ts';
import { addSeedBody } from '../../seed/body.ts';
import { addPubescence } from '../hairs.ts';
import { getProfilePoint, type Profile } from '../profile.ts';
import type { FruitModel, Specimen } from '../specimen.ts';
import { createGradient } from '../tissue.ts';

const INVOLUCRE_COLOR = parseHexColor('#8fac4c');
const WITHERED_COLOR = parseHexColor('#b08c48');
const LOBE_COUNT = 13;

function addInvolucre(
  scene: Scene,
  { fruit, seed, random, noise }: Specimen<'hazelnut'>,
  ripeness: number,
): void {
  const isLaciniate = fruit.involucre === 'laciniate';
  const noiseOffset = random.sampleRange(0, 100);
  const radiusMm = seed.widthMm * 0.55;
  const heightMm = seed.lengthMm * (isLaciniate ? 0.75 : 0.98);
  const sampleProfile: Profile = (v) => [
    radiusMm * (Math.sin(Math.min(1, v * 2) * (Math.PI / 2)) ** 0.6 + 0.36 * smoothstep(0.65, 1.1, v)),
    heightMm * v ** 1.5 - 1,
  ];
  const getPoint = (u: number, v: number): Vec3 => {
    const [x, y, z] = getProfilePoint(sampleProfile, u, v);
    const factor =
      1 +
      v * v * (0.04 * Math.cos(u * TAU * LOBE_COUNT) + 0.1 * noise.sample3D(x * 0.2, noiseOffset, z * 0.2));
    return [x * factor, y, z * factor];
  };
  const getVein = ({ u, v }: SurfacePoint) => noise.sample2D(u * 70, v * 1.5 + noiseOffset);
  const color = mixColors(INVOLUCRE_COLOR, WITHERED_COLOR, ripeness * 0.6);
  const getColor = createGradient(
    mixColors(color, [0.85, 0.87, 0.6], 0.35),
    mixColors(color, WITHERED_COLOR, 0.2),
    0.2,
    0.8,
  );
  const rimHeights = Array.from({ length: 401 }, (_, index) => {
    const phase = (index / 400) * LOBE_COUNT + 0.35 * noise.sample2D(index / 30, noiseOffset);
    // The two bracts part at the front and back.
    const cleft = 0.2 * Math.cos((index / 400) * TAU) ** 8;
    return (
      1 - cleft - 0.75 * (phase - Math.round(phase)) ** 2 - 0.035 * Math.abs(Math.sin(phase * Math.PI * 3))
    );
  });
  const material: Material = {
    color: (point) => scaleColor(getColor(point), 1 + 0.09 * getVein(point)),
    getBump: (point) => 0.1 * getVein(point),
    velvet: 0.25,
    translucency: 0.3,
  };
  scene.addSurface({
    getPoint,
    segments: [78, 24],
    isClosed: true,
    material: {
      ...material,
      isCovered: isLaciniate ? undefined : (u, v) => v < rimHeights[Math.round(u * 400)]!,
    },
  });
  addPubescence(scene, random, (u, v) => getPoint(u, v * 0.6), 0.9, 500);
  for (let index = 0; isLaciniate && index < LOBE_COUNT + 3; index++) {
    const azimuthDegrees = (index * 360) / (LOBE_COUNT + 3);
    const facing = getDirection(90, azimuthDegrees);
    scene.addGroup(
      {
        at: addScaled([0, heightMm - 2.5, 0], facing, radiusMm * 1.2),
        toward: getDirection(random.sampleRange(12, 40), azimuthDegrees),
        facing,
      },
      () => {
        const getLobePoint = addBlade(scene, {
          lengthMm: random.sampleRange(14, 23),
          widthMm: 4.4,
          outline: [1, 0.66, 0.44, 0.25, 0],
          bend: random.sampleRange(20, 170),
          twist: random.sampleJitter(90),
          sweep: random.sampleJitter(0.35),
          cup: -60,
          segments: [4, 16],
          material: {
            color: createGradient(color, mixColors(color, WITHERED_COLOR, 0.7)),
            velvet: 0.2,
            translucency: 0.3,
          },
        });
        addPubescence(scene, random, getLobePoint, 1, 50);
      },
    );
  }
}

export function createHazelnutModel(specimen: Specimen<'hazelnut'>): FruitModel {
  const { color, flushColor, random } = specimen;
  const addHazelnut = (scene: Scene, ripeness: number) => {
    addSeedBody(scene, specimen, {
      segmentCount: 48,
      color: mixColors(color, flushColor, ripeness),
      tipColor: mixColors(color, flushColor, lerp(0.3, 1, ripeness)),
    });
    addInvolucre(scene, specimen, ripeness);
  };
  return {
    addFruit: (scene) => addHazelnut(scene, random.sampleRange(0.1, 0.7)),
    collisionRadiusMm: specimen.fruit.widthMm * 0.56,
    addDetail: (scene) => scene.addGroup({ rotate: [24, 0, -12] }, () => addHazelnut(scene, 1)),
  };
}
