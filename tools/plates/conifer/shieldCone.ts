import { mixColors, scaleColor, type Rgb } from '../color.ts';
import { lerp, smoothstep } from '../interpolation.ts';
import {
  add,
  addScaled,
  addTube,
  cross,
  GOLDEN_ANGLE_DEGREES,
  lerpVectors,
  normalize,
  scale,
  subtract,
  TAU,
  toRadians,
  type Material,
  type Vec3,
} from '../scene/index.ts';
import { ConeBody, INNER_SCALE_COLOR, type ConeSpec } from './coneBody.ts';
import { type Specimen } from './specimen.ts';

const RIM_POINT_COUNT = 36;
const UMBO_COLOR: Rgb = [0.44, 0.33, 0.25];

interface Site {
  arc: number;
  azimuthDeg: number;
}

/** One scale's exposed face, in a frame where its center lies at azimuth 0. */
interface Shield {
  center: Vec3;
  normal: Vec3;
  rim: Vec3[];
  sizeMm: number;
  heightMm: number;
}

function getSites({ traits, random }: Specimen, { cone }: ConeSpec, body: ConeBody): Site[] {
  // Cone scales follow the leaves: opposite pairs in the cypresses and dawn redwood, otherwise a spiral.
  const isDecussate = traits.foliage.form === 'scale' || traits.foliage.opposite;
  return Array.from({ length: cone.scaleCount }, (_, index) => {
    const pairIndex = index >> 1;
    const fraction =
      (isDecussate ? 2 * pairIndex + 1 + random.sampleJitter(0.15) : index + 0.5) / cone.scaleCount;
    const azimuthDeg = isDecussate ? pairIndex * 90 + index * 180 : index * GOLDEN_ANGLE_DEGREES;
    return { arc: body.getScaleArc(fraction), azimuthDeg: azimuthDeg + random.sampleJitter(2) };
  });
}

/** Traces the Voronoi cell of `center` on the body. `aspect` above 1 makes the cell wide and low. */
function traceRim(
  body: ConeBody,
  center: Vec3,
  normal: Vec3,
  others: Vec3[],
  sizeMm: number,
  aspect: number,
): Vec3[] {
  const getDistance = (a: Vec3, b: Vec3) =>
    (a[0] - b[0]) ** 2 + (aspect * (a[1] - b[1])) ** 2 + (a[2] - b[2]) ** 2;
  const neighbors = others.toSorted((a, b) => getDistance(a, center) - getDistance(b, center)).slice(0, 10);
  const meridian = cross(normal, [1, 0, 0]);
  return Array.from({ length: RIM_POINT_COUNT }, (_, index) => {
    const angle = (TAU * index) / RIM_POINT_COUNT;
    const direction = addScaled([Math.cos(angle), 0, 0], meridian, Math.sin(angle));
    let point = center;
    for (let distanceMm = 1.5 * sizeMm, stepMm = distanceMm / 2; stepMm > sizeMm / 200; stepMm /= 2) {
      const candidate = body.projectPoint(addScaled(center, direction, distanceMm));
      const centerDistance = getDistance(candidate, center);
      distanceMm += neighbors.some((other) => getDistance(candidate, other) < centerDistance)
        ? -stepMm
        : stepMm;
      point = candidate;
    }
    return point;
  });
}

function createFaceMaterial(
  { noise, random }: Specimen,
  { cone, color }: ConeSpec,
  sizeMm: number,
): Material {
  const faceColor = scaleColor(color, random.sampleRange(0.94, 1.14));
  const isPine = cone.form === 'umbonate';
  const getWrinkle = (u: number, v: number, offset: number) =>
    noise.sample3D(3.6 * Math.cos(u * TAU) + offset, 3.6 * Math.sin(u * TAU), v * 1.6);
  return {
    color: ({ u, v, x, y, noiseOffset }) => {
      const tone = scaleColor(
        faceColor,
        1 +
          0.07 * noise.sampleFractal2D((7 * x) / sizeMm + noiseOffset, (7 * y) / sizeMm, 3, 0.8) +
          0.1 * getWrinkle(u, v, noiseOffset) +
          0.1 * Math.cos(u * TAU) ** 40,
      );
      const umbo = isPine
        ? smoothstep(0.66, 0.72, v) * (1 - 0.5 * smoothstep(0.76, 0.86, v))
        : 0.8 * smoothstep(0.66, 0.95, v);
      return mixColors(
        mixColors(tone, INNER_SCALE_COLOR, 0.6 * smoothstep(0.09, 0, v)),
        UMBO_COLOR,
        0.85 * umbo,
      );
    },
    getBump: ({ u, v, noiseOffset }) =>
      sizeMm * (isPine ? 0.005 : 0.012) * (1 - v) * getWrinkle(u, v, noiseOffset),
    gloss: isPine ? 0.32 : 0.2,
  };
}

function addShieldFace(specimen: Specimen, spec: ConeSpec, body: ConeBody, shield: Shield): void {
  const { center, normal, rim, sizeMm, heightMm } = shield;
  const { form, umbo } = spec.cone;
  specimen.scene.addSurface({
    isClosed: true,
    segments: [RIM_POINT_COUNT, 10],
    material: createFaceMaterial(specimen, spec, sizeMm),
    getPoint: (u, v) => {
      const keel = (1 - Math.abs(Math.sin(u * TAU))) ** 2 * Math.sin(Math.PI * v);
      let relief = form === 'umbonate' ? Math.min(v, 0.72) * 1.2 + 0.3 * keel : 0.7 * (1 - (1 - v) ** 4);
      if (umbo === 'sunken') relief -= 0.7 * smoothstep(0.4, 0.95, v) + 0.35 * keel;
      else relief += (umbo === 'flat' ? 0.2 : 0.6) * smoothstep(0.7, 1, v);
      const base = body.projectPoint(
        lerpVectors(rim[Math.round(u * RIM_POINT_COUNT) % RIM_POINT_COUNT]!, center, v),
      );
      return addScaled(base, normal, relief * heightMm);
    },
  });
}

function addSpines(
  { scene }: Specimen,
  { cone, color }: ConeSpec,
  { center, normal, rim, sizeMm, heightMm }: Shield,
): void {
  const meridian = cross(normal, [1, 0, 0]);
  const spines = [
    { base: addScaled(center, normal, heightMm), direction: addScaled(normal, meridian, -0.4) },
  ];
  if (cone.umbo === 'toothed') {
    for (const rimIndex of [5, 8, 10, 13])
      spines.push({ base: lerpVectors(rim[rimIndex]!, center, 0.2), direction: add(normal, meridian) });
  }
  for (const { base, direction } of spines) {
    addTube(scene, {
      path: [
        base,
        addScaled(
          base,
          normalize(direction),
          sizeMm * (cone.umbo === 'toothed' ? 0.45 : cone.form === 'umbonate' ? 0.32 : 0.15),
        ),
      ],
      radius: (t) => sizeMm * 0.085 * (1 - t),
      segments: [6, 3],
      material: { color: scaleColor(color, 1.1), contour: 0.5 },
    });
  }
}

/** Adds a cone whose scales meet edge to edge: a pine's, or the shields of a cypress or redwood. */
export function addShieldCone(specimen: Specimen, spec: ConeSpec): void {
  const { scene, random, noise } = specimen;
  const { cone, openness, widthMm, lengthMm } = spec;
  const body = new ConeBody(spec);
  const sites = getSites(specimen, spec, body);
  const sizeMm = Math.sqrt(body.areaMm2 / cone.scaleCount);
  const isPine = cone.form === 'umbonate';
  const aspect = cone.umbo === 'sunken' ? 1.9 : isPine ? 1.35 : 1;
  const stalkMaterial: Material = {
    color: ({ u, v, noiseOffset }) =>
      scaleColor(
        mixColors(INNER_SCALE_COLOR, spec.color, 0.45 * v ** 3),
        1.05 + 0.18 * noise.sample2D(u * 30 + noiseOffset, v),
      ),
  };
  body.addCore(scene, openness > 0 && isPine ? 0.26 : 0.72);
  for (const site of sites) {
    const center = body.getPoint(site.arc, 0);
    const normal = body.getNormal(site.arc, 0);
    const others = sites
      .filter((other) => other !== site)
      .map((other) => body.getPoint(other.arc, toRadians(other.azimuthDeg - site.azimuthDeg)));
    const rim = traceRim(body, center, normal, others, sizeMm, aspect);
    const fraction = site.arc / body.arcLengthMm;
    // An oblique cone has swollen scales round its base on the side away from the branch.
    const swelling = cone.oblique
      ? smoothstep(-0.5, 0.9, Math.sin(toRadians(site.azimuthDeg))) * smoothstep(0.7, 0.35, fraction)
      : 0;
    const heightMm = sizeMm * ((isPine ? (cone.umbo === 'raised' ? 0.27 : 0.17) : 0.12) + 0.42 * swelling);
    const pivot: Vec3 = [
      0,
      isPine
        ? Math.max(0.05 * lengthMm, center[1] - widthMm * 0.7 * Math.sqrt(fraction))
        : lerp(center[1], lengthMm / 2, 0.65),
      0,
    ];
    const openingDeg = isPine
      ? openness *
        40 *
        smoothstep(-0.25, 0.5, fraction) *
        smoothstep(1.12, 0.55, fraction) *
        random.sampleRange(0.92, 1.08)
      : 0;
    const shift = scale(normal, isPine ? 0 : openness * widthMm * 0.13 * random.sampleRange(0.8, 1.2));
    scene.addGroup({ roll: site.azimuthDeg }, () =>
      scene.addGroup({ at: add(pivot, shift), rotate: [openingDeg, 0, 0] }, () =>
        scene.addGroup({ at: scale(pivot, -1) }, () => {
          const shield = { center, normal, rim, sizeMm, heightMm };
          addShieldFace(specimen, spec, body, shield);
          if (cone.umbo === 'prickle' || cone.umbo === 'toothed') addSpines(specimen, spec, shield);
          scene.addSurface({
            isClosed: true,
            segments: [RIM_POINT_COUNT, 6],
            material: stalkMaterial,
            getPoint: (u, v) => {
              const [x, y, z] = subtract(rim[Math.round(u * RIM_POINT_COUNT) % RIM_POINT_COUNT]!, center);
              const thickness = 0.1 + 0.9 * v ** 4;
              return add(lerpVectors(pivot, center, v), [
                x * (isPine ? 1.3 * v ** 0.3 - 0.3 * v : thickness),
                y * thickness,
                z * thickness,
              ]);
            },
          });
        }),
      ),
    );
  }
}
