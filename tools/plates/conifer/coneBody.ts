import type { ConiferTraits } from '@leafmark/domain/traits';
import { mixColors, scaleColor, type Rgb } from '../color.ts';
import { clamp, lerp, smoothstep } from '../interpolation.ts';
import { addLathe, createOutline, TAU, type Scene, type Vec3 } from '../scene/index.ts';

export type ConeTraits = ConiferTraits['cone'];

/** One cone to build along +y from its stalk. */
export interface ConeSpec {
  cone: ConeTraits;
  lengthMm: number;
  widthMm: number;
  color: Rgb;
  /** 0 is closed, 1 fully open. */
  openness: number;
}

const OUTLINES: Record<ConeTraits['shape'], (t: number) => number> = {
  cylindrical: (t) => (1 - Math.abs(2 * t - 1) ** 5.5) ** 0.5 * (1.05 - 0.16 * t),
  fusiform: (t) => (1 - Math.abs(2 * t - 1) ** 3.4) ** 0.55 * (1.1 - 0.24 * t),
  barrel: (t) => (1 - Math.abs(2 * t - 1) ** 2.8) ** 0.36 * (1.06 - 0.14 * t),
  ovoid: createOutline(0.42, 0.45, 0.5),
  conical: createOutline(0.27, 0.48, 0.78),
  globose: createOutline(0.5, 0.5, 0.5),
};
export const INNER_SCALE_COLOR: Rgb = [0.4, 0.24, 0.15];
const SAMPLE_COUNT = 64;

interface MeridianSample {
  radius: number;
  y: number;
  arc: number;
  area: number;
}

/** The surface of a closed cone, addressed by arc length from the base (mm) and azimuth (radians from +z). */
export class ConeBody {
  readonly arcLengthMm: number;
  readonly areaMm2: number;
  private readonly samples: MeridianSample[] = [{ radius: 0, y: 0, arc: 0, area: 0 }];

  constructor(private readonly spec: ConeSpec) {
    for (let index = 1; index <= SAMPLE_COUNT; index++) {
      const t = (1 - Math.cos((Math.PI * index) / SAMPLE_COUNT)) / 2;
      const outline = OUTLINES[spec.cone.shape](t);
      const radius = (outline * spec.widthMm) / 2;
      const hollow = spec.cone.hollowTop && t > 0.5 ? 0.09 * smoothstep(0.62, 0, outline) : 0;
      const y = (t - hollow) * spec.lengthMm;
      const previous = this.samples[index - 1]!;
      const step = Math.hypot(radius - previous.radius, y - previous.y);
      this.samples.push({
        radius,
        y,
        arc: previous.arc + step,
        area: previous.area + (step * TAU * (radius + previous.radius)) / 2,
      });
    }
    ({ arc: this.arcLengthMm, area: this.areaMm2 } = this.samples[SAMPLE_COUNT]!);
  }

  private interpolate(key: keyof MeridianSample, value: number, result: keyof MeridianSample): number {
    let index = 1;
    while (index < SAMPLE_COUNT && this.samples[index]![key] < value) index++;
    const start = this.samples[index - 1]!;
    const end = this.samples[index]!;
    return lerp(start[result], end[result], clamp((value - start[key]) / (end[key] - start[key])));
  }

  /** Spaces scales mostly by area; the share by length makes those at the two ends smaller. */
  getScaleArc(fraction: number): number {
    return lerp(this.interpolate('area', fraction * this.areaMm2, 'arc'), fraction * this.arcLengthMm, 0.3);
  }

  getRadius(arc: number): number {
    return this.interpolate('arc', arc, 'radius');
  }

  getNormal(arc: number, azimuth: number): Vec3 {
    const step = this.arcLengthMm * 0.02;
    const rise = this.interpolate('arc', arc + step, 'y') - this.interpolate('arc', arc - step, 'y');
    const flare = this.getRadius(arc + step) - this.getRadius(arc - step);
    const length = Math.hypot(rise, flare) || 1;
    return [(rise / length) * Math.sin(azimuth), -flare / length, (rise / length) * Math.cos(azimuth)];
  }

  getPoint(arc: number, azimuth: number): Vec3 {
    const radius = this.getRadius(arc);
    const y = this.interpolate('arc', arc, 'y');
    const bow = this.spec.cone.curved ? (0.16 * y * y) / this.spec.lengthMm : 0;
    return [radius * Math.sin(azimuth) + bow, y, radius * Math.cos(azimuth)];
  }

  /** Returns the nearest point of a straight cone's surface. */
  projectPoint([x, y, z]: Vec3): Vec3 {
    const radius = Math.sqrt(x * x + z * z) || 1e-6;
    let minDistance = Infinity;
    let nearestRadius = 0;
    let nearestY = 0;
    for (let index = 1; index <= SAMPLE_COUNT; index++) {
      const start = this.samples[index - 1]!;
      const flare = this.samples[index]!.radius - start.radius;
      const rise = this.samples[index]!.y - start.y;
      const t = clamp(
        ((radius - start.radius) * flare + (y - start.y) * rise) / (flare * flare + rise * rise),
      );
      const distance = (start.radius + t * flare - radius) ** 2 + (start.y + t * rise - y) ** 2;
      if (distance >= minDistance) continue;
      minDistance = distance;
      nearestRadius = start.radius + t * flare;
      nearestY = start.y + t * rise;
    }
    return [(x * nearestRadius) / radius, nearestY, (z * nearestRadius) / radius];
  }

  /** Adds the dark interior that shows between the scales. */
  addCore(scene: Scene, radiusRatio: number): void {
    const { cone, lengthMm, widthMm, color } = this.spec;
    scene.addGroup({ toward: [cone.curved ? 0.11 : 0, 1, 0] }, () =>
      addLathe(scene, {
        profile: (v) => [
          (OUTLINES[cone.shape](v) * widthMm * radiusRatio) / 2,
          lerp(0.02, cone.form === 'umbonate' ? 0.7 : 0.88, v) * lengthMm,
        ],
        material: { color: scaleColor(mixColors(color, INNER_SCALE_COLOR, 0.6), 0.75) },
      }),
    );
  }
}
