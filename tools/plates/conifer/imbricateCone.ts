import { mixColors, scaleColor, type Rgb } from '../color.ts';
import { clamp, lerp, smoothstep } from '../interpolation.ts';
import {
  addScaled,
  cross,
  GOLDEN_ANGLE_DEGREES,
  lerpVectors,
  toRadians,
  type Material,
  type Vec3,
} from '../scene/index.ts';
import { addBract } from './bracts.ts';
import { ConeBody, type ConeSpec, type ConeTraits } from './coneBody.ts';
import { type Specimen } from './specimen.ts';

/** Small sterile scales that close the tip. */
const APEX_SCALE_COUNT = 3;
const RESIN_COLOR: Rgb = [0.95, 0.94, 0.87];
const RIM_COLOR: Rgb = [0.86, 0.74, 0.54];

interface Margin {
  /** Width over height of the exposed part of a scale. */
  aspect: number;
  /** How far the margin falls back from the apex, in exposed heights, for `side` from -1 to 1. */
  getInset: (side: number) => number;
}

const MARGINS: Record<NonNullable<ConeTraits['scaleMargin']>, Margin> = {
  rounded: { aspect: 1.15, getInset: (side) => 0.45 * side ** 2 + 0.3 * side ** 8 },
  reflexed: { aspect: 1.5, getInset: (side) => 0.3 * side ** 2 + 0.45 * side ** 8 },
  straight: { aspect: 5, getInset: (side) => 0.5 * side ** 2 + 0.6 * side ** 8 },
  rhombic: { aspect: 1.05, getInset: (side) => 0.85 * Math.abs(Math.abs(side) - 0.12) ** 1.25 },
  crinkled: { aspect: 0.95, getInset: (side) => 0.7 * Math.abs(side) ** 1.9 + 0.035 * Math.cos(side * 17) },
};

function createScaleMaterial({ noise, random }: Specimen, { cone, color }: ConeSpec): Material {
  const scaleTone = scaleColor(color, random.sampleRange(0.9, 1.12));
  const hasResin =
    cone.umbo === 'terminal' ? random.next() < 0.55 : cone.disintegrates && random.next() < 0.06;
  return {
    color: ({ u, v, isBack, noiseOffset }) => {
      const streak = noise.sampleFractal2D(u * 9 + noiseOffset, v * 1.8, 4, 0.75);
      let tone = scaleColor(
        scaleTone,
        lerp(0.66, 1.08, smoothstep(0.15, 0.72, v)) * (1 + 0.13 * streak) * (isBack ? 0.85 : 1),
      );
      tone = mixColors(tone, RIM_COLOR, 0.45 * smoothstep(0.78, 0.95, v));
      if (cone.umbo === 'terminal')
        tone = scaleColor(tone, 1 - 0.4 * smoothstep(0.3, 0.2, Math.hypot(2 * u - 1, 1 - v)));
      if (!hasResin) return tone;
      return mixColors(
        tone,
        RESIN_COLOR,
        0.8 *
          smoothstep(
            0.3,
            0.22,
            Math.hypot((2 * u - 1) * (cone.disintegrates ? 3 : 1.2), 0.9 - v) + 0.12 * streak,
          ),
      );
    },
    getBump: ({ u, v, noiseOffset }) => 0.0012 * cone.widthMm * noise.sample2D(u * 13 + noiseOffset, v * 1.5),
    gloss: 0.22,
    translucency: 0.15,
  };
}

/** Adds a cone of thin scales that overlap like roof tiles in a golden-angle spiral. */
export function addImbricateCone(specimen: Specimen, spec: ConeSpec): void {
  const { scene, random } = specimen;
  const { cone, openness } = spec;
  const body = new ConeBody(spec);
  const margin = MARGINS[cone.scaleMargin ?? 'rhombic'];
  const exposedHeightMm = Math.sqrt((2 * body.areaMm2) / cone.scaleCount / margin.aspect);
  const scaleLengthMm = exposedHeightMm * (2 + openness * 0.4);
  body.addCore(scene, lerp(0.78, 0.3, openness));
  for (let index = 0; index < cone.scaleCount + APEX_SCALE_COUNT; index++) {
    const fraction = Math.min(1, (index + 1) / cone.scaleCount);
    const apexArc = body.getScaleArc(fraction);
    const azimuth = toRadians(index * GOLDEN_ANGLE_DEGREES + random.sampleJitter(1.5));
    const radiusMm = body.getRadius(Math.max(apexArc / 2, apexArc - exposedHeightMm / 2));
    const halfAngle = Math.min(1.15, (0.6 * exposedHeightMm * margin.aspect) / radiusMm);
    const openingMm =
      openness *
      spec.widthMm *
      0.36 *
      smoothstep(-0.03, 0.22, fraction) *
      (fraction < 1 ? 1 : 0.6 * openness) *
      random.sampleRange(0.9, 1.1);
    const crinklePhase = random.sampleRange(0, 6);
    const getPoint = (u: number, v: number): Vec3 => {
      const side = 2 * u - 1;
      const depthMm = lerp(
        fraction < 1 || openness > 0.1 ? margin.getInset(side) * exposedHeightMm : 0,
        scaleLengthMm,
        (1 - v) ** 1.7,
      );
      const depth = depthMm / scaleLengthMm;
      const arc = Math.max(0, apexArc - depthMm);
      const radialMm = lerp(openingMm, -0.8 * openness * body.getRadius(arc), depth);
      const angle = azimuth + (side * halfAngle) / (1 + (0.7 * Math.max(0, radialMm)) / radiusMm);
      let liftMm = exposedHeightMm * (0.16 - 0.42 * depth);
      if (cone.scaleMargin === 'crinkled')
        liftMm += 0.04 * exposedHeightMm * v ** 2 * Math.sin(side * 9 + crinklePhase);
      const curlMm = cone.scaleMargin === 'reflexed' ? exposedHeightMm * 0.26 * clamp((v - 0.6) / 0.4) : 0;
      const radial: Vec3 = [Math.sin(angle), 0, Math.cos(angle)];
      const point = addScaled(body.getPoint(arc, angle), body.getNormal(arc, angle), liftMm);
      return addScaled(
        addScaled(point, radial, radialMm + 0.6 * curlMm),
        [0, -1, 0],
        (curlMm * curlMm * 4.5) / exposedHeightMm + 0.3 * radialMm,
      );
    };
    scene.addSurface({ getPoint, segments: [16, 9], material: createScaleMaterial(specimen, spec) });

    const { bract } = cone;
    if (!bract || fraction < 0.04 || fraction === 1) continue;
    const facing = body.getNormal(apexArc, azimuth);
    const meridian = cross(facing, [Math.cos(azimuth), 0, -Math.sin(azimuth)]);
    const toward =
      bract.form === 'threePronged'
        ? addScaled(lerpVectors(meridian, [0, 1, 0], 0.6), facing, 0.3)
        : meridian;
    scene.addGroup({ at: getPoint(0.5, 0.9), toward, facing }, () =>
      addBract(specimen, bract, lerp(0.6, 1, (2 * radiusMm) / spec.widthMm)),
    );
  }
}
