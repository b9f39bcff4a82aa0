import type { TwigTraits } from '@leafmark/domain/traits';
import { parseHexColor, scaleColor } from '../color.ts';
import { addScaled, normalize, type Material, type Vec3 } from '../scene/index.ts';
import type { TwigContext } from './context.ts';

type Surface = TwigTraits['shoot']['surface'];

export const SURFACE_FINISHES: Record<Surface, Omit<Material, 'color'>> = {
  matt: { gloss: 0.16 },
  glossy: { gloss: 0.44 },
  sticky: { gloss: 0.85 },
  bloomed: { gloss: 0.25, bloom: 0.22 },
  scurfy: { gloss: 0.2, velvet: 0.2 },
  downy: { gloss: 0.1, velvet: 0.3 },
  felted: { gloss: 0, velvet: 0.45 },
  hairy: { gloss: 0.18 },
  furry: { gloss: 0.1, velvet: 0.3 },
  velvety: { gloss: 0, velvet: 0.15 },
};

/** `lean` is the tangent of a hair's angle from the surface normal toward the organ's tip. */
const HAIR_COATS: Partial<
  Record<Surface, { countPerMm2: number; lengthMm: number; lean: number; opacity: number }>
> = {
  downy: { countPerMm2: 9, lengthMm: 0.36, lean: 0.5, opacity: 0.55 },
  felted: { countPerMm2: 16, lengthMm: 0.5, lean: 1.6, opacity: 0.5 },
  hairy: { countPerMm2: 3, lengthMm: 0.9, lean: 0.2, opacity: 0.85 },
  furry: { countPerMm2: 12, lengthMm: 1.1, lean: 2, opacity: 0.6 },
  velvety: { countPerMm2: 11, lengthMm: 1.5, lean: 0.2, opacity: 0.7 },
};

const DEFAULT_HAIR_COLOR = '#cfc8b6';

export interface HairRoot {
  position: Vec3;
  normal: Vec3;
  axis: Vec3;
}

interface HairCoatOptions {
  surface: Surface;
  hairColor?: string;
  lengthMm: number;
  diameterMm: number;
  getRoot: (t: number, azimuthDeg: number) => HairRoot;
}

/** Covers a roughly cylindrical organ with the hair that `surface` implies, if any. */
export function addHairCoat({ scene, random, emphasizesHair }: TwigContext, options: HairCoatOptions): void {
  const coat = HAIR_COATS[options.surface];
  if (!coat) return;
  const color = parseHexColor(options.hairColor ?? DEFAULT_HAIR_COLOR);
  // Stout organs are drawn at a smaller scale, so their hairs are fewer and coarser.
  const coarseness = Math.sqrt(Math.max(0.6, options.diameterMm / 3));
  const hairCount = (coat.countPerMm2 * Math.PI * options.diameterMm * options.lengthMm) / coarseness ** 2;
  for (let index = 0; index < hairCount; index++) {
    const { position, normal, axis } = options.getRoot(random.next(), random.sampleRange(0, 360));
    const scatter: Vec3 = [random.sampleJitter(1), random.sampleJitter(1), random.sampleJitter(1)];
    const direction = normalize(addScaled(addScaled(normal, axis, coat.lean), scatter, 0.45));
    const lengthMm = coat.lengthMm * coarseness * random.sampleRange(0.5, 1.2) + (emphasizesHair ? 0.3 : 0);
    const middle = addScaled(position, normalize(addScaled(direction, normal, 0.35)), lengthMm / 2);
    scene.addHair({
      points: [position, middle, addScaled(middle, direction, lengthMm / 2)],
      widthMm: (emphasizesHair ? 0.065 : 0.045) * coarseness,
      color: scaleColor(color, random.sampleRange(emphasizesHair ? 0.5 : 0.72, 1.04)),
      opacity: emphasizesHair ? 0.85 : coat.opacity,
    });
  }
}
