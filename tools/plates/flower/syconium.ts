import type { FloretTraits } from '@leafmark/domain/traits';
import { mixColors, parseHexColor, scaleColor, type Rgb } from '../color.ts';
import { lerp, smoothstep } from '../interpolation.ts';
import { addEllipsoid, addLathe, addTube, createCurve, TAU, type Vec3 } from '../scene/index.ts';
import type { TwigContext } from '../twig/context.ts';
import { createTissueMaterial } from './tissue.ts';

/** Relative [radius, height] from stalk to ostiole. */
const getProfile = createCurve([
  [0.15, 0, 0],
  [0.26, 0.17, 0],
  [0.62, 0.36, 0],
  [0.96, 0.58, 0],
  [0.92, 0.82, 0],
  [0.52, 0.97, 0],
  [0, 1, 0],
]);
const FLESH_COLOR: Rgb = [0.95, 0.94, 0.8];
const CAVITY = { height: 0.66, halfWidth: 0.35, halfLength: 0.25 };

function addCutFace(context: TwigContext, { calyx, discColor = calyx.color }: FloretTraits): void {
  const { scene, random } = context;
  const { lengthMm, widthMm } = calyx;
  const [skinColor, cavityColor] = [parseHexColor(calyx.color), parseHexColor(discColor)];
  scene.addSurface({
    segments: [12, 40],
    getPoint: (u, v) => [(u - 0.5) * getProfile(v)[0] * widthMm, getProfile(v)[1] * lengthMm, 0],
    material: {
      color: ({ u, x, y }) => {
        const distance = Math.hypot(
          x / widthMm / CAVITY.halfWidth,
          (y / lengthMm - CAVITY.height) / CAVITY.halfLength,
        );
        const wallColor = mixColors(FLESH_COLOR, skinColor, smoothstep(0.4, 0.49, Math.abs(u - 0.5)));
        return mixColors(
          scaleColor(cavityColor, 0.45 + 0.5 * distance),
          wallColor,
          smoothstep(0.95, 1.06, distance),
        );
      },
    },
  });
  const material = createTissueMaterial(context, '#f0e2c0', discColor);
  for (let index = 0; index < 190; index++) {
    const angle = (index / 190) * TAU;
    const innerRatio = random.sampleRange(0.36, 0.85);
    const path = [0, 0.5, 1].map((t): Vec3 => {
      const ratio = lerp(1, innerRatio, t);
      const turn = angle + random.sampleJitter(0.07 * t);
      return [
        Math.sin(turn) * ratio * CAVITY.halfWidth * widthMm,
        (CAVITY.height + Math.cos(turn) * ratio * CAVITY.halfLength) * lengthMm,
        t * innerRatio,
      ];
    });
    addTube(scene, { path, radius: 0.17, segments: [4, 4], material });
    addEllipsoid(scene, { center: path[2], radius: 0.42, segments: [7, 5], material });
  }
}

/** Adds a fig's hollow receptacle along +y, whole or halved to show the florets that line it. */
export function addSyconium(context: TwigContext, floret: FloretTraits, view: 'whole' | 'section'): void {
  const { scene, noise } = context;
  const { lengthMm, widthMm } = floret.calyx;
  const color = parseHexColor(floret.calyx.color);
  addLathe(scene, {
    profile: (v) => [(getProfile(v)[0] * widthMm) / 2, getProfile(v)[1] * lengthMm],
    segments: [40, 32],
    material: {
      gloss: 0.25,
      isCovered: view === 'section' ? (u) => Math.abs(u - 0.5) >= 0.25 : undefined,
      getBump: ({ u }) => 0.16 * Math.abs(Math.sin(u * TAU * 6)),
      color: ({ u, v, x, y, z }) => {
        const ribbed = scaleColor(color, 0.92 + 0.1 * Math.abs(Math.sin(u * TAU * 6)));
        const flecked = mixColors(
          ribbed,
          FLESH_COLOR,
          0.6 * smoothstep(0.6, 0.8, noise.sample3D(x * 0.8, y * 0.6, z * 0.8)),
        );
        return mixColors(flecked, [0.5, 0.3, 0.22], smoothstep(0.93, 0.97, v));
      },
    },
  });
  if (view === 'section') addCutFace(context, floret);
}
