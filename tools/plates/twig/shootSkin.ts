import { mixColors, parseHexColor, scaleColor, type Rgb } from '../color.ts';
import { lerp, smoothstep } from '../interpolation.ts';
import { TAU, type SurfacePoint } from '../scene/index.ts';
import { getShootRadius, type ShootAxis } from './axis.ts';
import type { TwigContext } from './context.ts';
import { getScarDistance, getTraceDistance } from './leafScar.ts';

/** Half-sizes and height are in shoot radii; `probability` is per cell of the lenticel grid. */
const LENTICELS = {
  none: { probability: 0, halfWidth: 1, halfLength: 1, height: 0 },
  sparse: { probability: 0.22, halfWidth: 0.065, halfLength: 0.1, height: 0.025 },
  dense: { probability: 0.55, halfWidth: 0.07, halfLength: 0.095, height: 0.025 },
  streaked: { probability: 0.4, halfWidth: 0.05, halfLength: 0.24, height: 0.02 },
  warty: { probability: 0.6, halfWidth: 0.095, halfLength: 0.125, height: 0.08 },
};
const LENTICEL_COLUMN_COUNT = 10;
const LENTICEL_CELL_COUNT = 997;

const CORK_COLOR = parseHexColor('#a88f6a');
const SCAR_COLOR = parseHexColor('#d2bd92');
const TRACE_COLOR = parseHexColor('#4f3622');
const CAMBIUM_COLOR = parseHexColor('#93a552');
const WOOD_COLOR = parseHexColor('#ecdfb8');
const PITH_COLOR = parseHexColor('#cdb27e');
const SPONGY_PITH_COLOR = parseHexColor('#faf6ea');

/** The relief and color of a shoot over its tube's (u, v), including the oblique cut at its base. */
export class ShootSkin {
  private readonly baseColor: Rgb;
  private readonly sunColor: Rgb;
  private readonly lenticelColor: Rgb;
  private readonly lenticelCells: { chance: number; x: number; y: number; size: number }[];
  private readonly features: Set<TwigContext['twig']['shoot']['features'][number]>;
  /** Offset of the current point from the nearest axil, in shoot radii. */
  private axilX = 0;
  private axilY = 0;

  constructor(
    private readonly context: TwigContext,
    private readonly axis: ShootAxis,
  ) {
    const {
      twig: { shoot },
      random,
    } = context;
    this.baseColor = parseHexColor(shoot.color);
    this.sunColor = shoot.sunColor ? parseHexColor(shoot.sunColor) : this.baseColor;
    this.lenticelColor = shoot.lenticelColor
      ? parseHexColor(shoot.lenticelColor)
      : mixColors(this.baseColor, WOOD_COLOR, 0.68);
    this.features = new Set(shoot.features);
    this.lenticelCells = Array.from({ length: LENTICEL_CELL_COUNT }, () => ({
      chance: random.next(),
      x: random.sampleRange(0.2, 0.8),
      y: random.sampleRange(0.25, 0.75),
      size: random.sampleRange(0.55, 1.2),
    }));
  }

  getDisplacement(u: number, v: number): number {
    const { twig, noise } = this.context;
    const along = this.toRadii(v);
    this.locateAxil(u, v);
    const { axilX, axilY } = this;
    const cushionLength = axilY < -0.6 ? 1.7 : 0.7;
    const cushion = Math.exp(-((axilX / 0.85) ** 2) - ((axilY + 0.6) / cushionLength) ** 2);
    let height =
      cushion * (this.features.has('flattenedNodes') ? 0.42 : 0.32) + 0.1 * Math.exp(-((axilY / 1.6) ** 2));
    height += 0.035 * noise.sample3D(Math.sin(u * TAU), Math.cos(u * TAU), along * 0.3);
    height +=
      0.08 * smoothstep(2.8, 0.8, this.toRadii(1 - v)) -
      0.4 * Math.max(0, 1 - this.toRadii(1 - v) * 1.6) ** 2;
    if (twig.shoot.section === 'angled') height += 0.06 * Math.cos(u * TAU * 5 + along * 0.05);
    if (twig.shoot.section === 'square') height += 0.09 * Math.cos(u * TAU * 4 + 1);
    height += this.getCorkHeight(u, v);
    const cutRadius = this.getCutRadius(u, v);
    return Math.min(height * this.axis.radiusMm, (cutRadius - 1) * getShootRadius(this.axis, v));
  }

  getBump({ u, v }: SurfacePoint): number {
    if (this.getCutRadius(u, v) < 1) return 0;
    this.locateAxil(u, v);
    const scarDistance = getScarDistance(this.context.twig.scar, this.axilX, this.axilY);
    const bark =
      0.016 * this.getStriation(u, v) +
      LENTICELS[this.context.twig.shoot.lenticels].height * this.getLenticelCoverage(u, v) -
      0.03 * this.getRingCoverage(u, v);
    return this.axis.radiusMm * lerp(-0.06, bark, smoothstep(0.75, 1.05, scarDistance));
  }

  getColor({ u, v }: SurfacePoint): Rgb {
    const cutRadius = this.getCutRadius(u, v);
    if (cutRadius < 0.95) return this.getCutColor(cutRadius, u, v);
    const { twig, noise } = this.context;
    const along = this.toRadii(v);
    const mottle = noise.sampleFractal2D(u * 7, along * 0.35, 3, 0.6);
    let color = mixColors(this.baseColor, this.sunColor, smoothstep(0.68, 0.45, u + mottle * 0.14));
    // The epidermis weathers to grey toward the older end.
    color = mixColors(color, [0.62, 0.6, 0.54], 0.2 * smoothstep(0.1, 0.6, mottle) * (1.1 - v));
    color = scaleColor(
      color,
      1 + 0.11 * this.getStriation(u, v) + 0.13 * mottle + 0.05 * noise.sample2D(u * 90, along * 11),
    );
    if (twig.shoot.surface === 'scurfy') {
      const speckle = noise.sample2D(u * 55, along * 9);
      color = mixColors(
        color,
        speckle > 0 ? WOOD_COLOR : TRACE_COLOR,
        0.5 * smoothstep(0.35, 0.7, Math.abs(speckle)),
      );
    }
    color = mixColors(color, this.lenticelColor, 0.9 * this.getLenticelCoverage(u, v));
    color = mixColors(
      color,
      scaleColor(CORK_COLOR, 1 + 0.25 * mottle),
      smoothstep(0.02, 0.09, this.getCorkHeight(u, v)),
    );
    this.locateAxil(u, v);
    color = scaleColor(color, 1 - 0.32 * this.getRingCoverage(u, v) - 0.1 * Math.exp(-(this.axilY ** 2)));
    const scarDistance = getScarDistance(twig.scar, this.axilX, this.axilY);
    if (scarDistance > 1.3) return color;
    const trace = smoothstep(1.2, 0.7, getTraceDistance(twig.scar, this.axilX, this.axilY));
    const scarColor = mixColors(
      scaleColor(SCAR_COLOR, 0.95 + 0.14 * mottle - 0.14 * scarDistance ** 2),
      TRACE_COLOR,
      trace,
    );
    const rimColor = scaleColor(color, lerp(0.6, 1, smoothstep(1, 1.3, scarDistance)));
    return mixColors(scarColor, rimColor, smoothstep(0.88, 1, scarDistance));
  }

  private toRadii(v: number): number {
    return (v * this.axis.lengthMm) / this.axis.radiusMm;
  }

  private locateAxil(u: number, v: number): void {
    this.axilX = this.axilY = 1e3;
    for (const axil of this.axis.axils) {
      const turns = u - 0.5 - axil.azimuthDeg / 360;
      const x = (turns - Math.round(turns)) * TAU;
      const y = this.toRadii(v - axil.t);
      if (x * x + y * y >= this.axilX ** 2 + this.axilY ** 2) continue;
      this.axilX = x;
      this.axilY = y;
    }
  }

  private getStriation(u: number, v: number): number {
    return this.context.noise.sampleFractal2D(u * 42, this.toRadii(v) * 0.7, 2, 0.7);
  }

  private getLenticelCoverage(u: number, v: number): number {
    const { probability, halfWidth, halfLength } = LENTICELS[this.context.twig.shoot.lenticels];
    const column = u * LENTICEL_COLUMN_COUNT;
    const row = this.toRadii(v) + Math.floor(column) * 0.37;
    const cell = this.lenticelCells.at(
      (Math.floor(row) * LENTICEL_COLUMN_COUNT + Math.floor(column)) % LENTICEL_CELL_COUNT,
    )!;
    if (cell.chance >= probability) return 0;
    const across = (((column % 1) - cell.x) * TAU) / LENTICEL_COLUMN_COUNT / halfWidth;
    return smoothstep(1.15, 0.5, Math.hypot(across, ((row % 1) - cell.y) / halfLength) / cell.size);
  }

  /** Stipule scars at the nodes and wrinkles under the terminal bud. Call `locateAxil` first. */
  private getRingCoverage(u: number, v: number): number {
    const fromTip = this.toRadii(1 - v) + 0.08 * Math.sin(u * TAU * 2);
    const wrinkles = smoothstep(1.3, 0.3, fromTip) * Math.max(0, Math.sin(fromTip * 19)) * 0.7;
    return this.features.has('stipuleRings')
      ? Math.max(wrinkles, smoothstep(0.11, 0.03, Math.abs(this.axilY + 0.1)))
      : wrinkles;
  }

  private getCorkHeight(u: number, v: number): number {
    if (this.features.has('corkyLines')) return 0.1 * smoothstep(0.85, 1, Math.cos(u * TAU * 4 + 1));
    if (!this.features.has('corkyWings') || v > 0.42) return 0;
    const ridge = smoothstep(-0.3, 0.8, Math.cos(u * TAU * 5 + 1.2));
    const fissure = Math.abs(
      this.context.noise.sample2D(Math.round(u * 5 + 0.19) * 9, this.toRadii(v) * 0.28),
    );
    return (
      ridge *
      (0.2 + 0.45 * smoothstep(0, 0.25, fissure)) *
      smoothstep(0.42, 0.24, v) *
      smoothstep(2.6, 4, this.toRadii(v))
    );
  }

  /** Distance from the shoot's center to the plane of the cut, in radii; over 1 where the bark is intact. */
  private getCutRadius(u: number, v: number): number {
    const showsPith = this.features.has('chamberedPith') || this.features.has('spongyPith');
    const planeDepth = 0.2 + 0.3 * Math.max(0, this.toRadii(v) - (showsPith ? 1.6 : 0));
    return planeDepth / Math.max(1e-3, -Math.cos(u * TAU));
  }

  private getCutColor(cutRadius: number, u: number, v: number): Rgb {
    const isSpongy = this.features.has('spongyPith');
    const isChambered = this.features.has('chamberedPith');
    if (cutRadius > (isSpongy || isChambered ? 0.58 : 0.36)) {
      const woodColor = scaleColor(WOOD_COLOR, 1 + 0.04 * this.getStriation(u, v));
      return mixColors(woodColor, CAMBIUM_COLOR, smoothstep(0.78, 0.86, cutRadius));
    }
    if (isSpongy) return SPONGY_PITH_COLOR;
    const chamber = smoothstep(-0.5, 0.2, Math.sin(this.toRadii(v) * 21 + cutRadius * 3));
    return isChambered ? mixColors(PITH_COLOR, TRACE_COLOR, chamber) : PITH_COLOR;
  }
}
