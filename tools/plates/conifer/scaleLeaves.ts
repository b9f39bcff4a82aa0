import { mixColors, parseHexColor, scaleColor, type Rgb } from '../color.ts';
import { lerp, smoothstep } from '../interpolation.ts';
import { getTangent, type Material } from '../scene/index.ts';
import type { ShootAxis } from './branching.ts';
import { pickLeafColor, STOMATA_COLOR } from './needle.ts';
import type { Specimen } from './specimen.ts';

/** Radius at the leaf's tip relative to its widest point: below 1 the tip is pressed to the shoot. */
const TIP_FLARES = { notched: 0.9, blunt: 0.9, pointed: 1.06, spiny: 1.4 };

function createScaleLeafMaterial({ traits }: Specimen, color: Rgb): Material {
  const { underside } = traits.foliage;
  return {
    color: ({ u, v, z }) => {
      const side = Math.abs(2 * u - 1);
      const rim = smoothstep(0.72, 0.86, side) * (1 - 3 * smoothstep(0.88, 0.97, side));
      const gland = smoothstep(0.14, 0.06, Math.hypot(side, 1.4 * (v - 0.68)));
      const shaded = scaleColor(color, 0.66 + 0.56 * v + 0.12 * rim - 0.14 * gland);
      if (z > 0 || underside === 'plain') return shaded;
      const wax =
        underside === 'whiteLines'
          ? Math.max(smoothstep(0.72, 0.9, side), smoothstep(0.36, 0.26, v))
          : smoothstep(0.14, 0.26, side) * smoothstep(0.72, 0.56, v);
      return mixColors(scaleColor(shaded, 1.15), STOMATA_COLOR, 0.85 * wax);
    },
    getBump: ({ u }) => -0.1 * traits.foliage.widthMm * Math.abs(u - 0.5),
    gloss: traits.foliage.tip === 'blunt' ? 0.32 : 0.16,
    translucency: 0.3,
    contour: 0.5,
  };
}

/** Clothes the axis in opposite pairs of clasping leaves, each pair at right angles to the last. */
export function addScaleLeaves(specimen: Specimen, axis: ShootAxis): void {
  const { scene, traits, meshDetail } = specimen;
  const { widthMm, nodesPerCm, posture, tip, pectinate } = traits.foliage;
  const woodColor = parseHexColor(traits.shoot.color);
  const baseColor = pickLeafColor(specimen, 0);
  const tipColor = pickLeafColor(specimen, 1.3);
  const pairCount = Math.max(3, Math.round(axis.lengthMm * nodesPerCm * 0.2));
  const leafMm = (3.1 * axis.lengthMm) / pairCount;
  for (let pairIndex = 0; pairIndex < pairCount; pairIndex++) {
    const t = Math.max(0, pairIndex - 1) / pairCount;
    const widthsFromTip = ((1 - t) * axis.lengthMm) / widthMm;
    const woodiness = smoothstep(13, 27, widthsFromTip - (pectinate ? 9 : 0));
    const color = mixColors(
      mixColors(tipColor, baseColor, smoothstep(0, 4, widthsFromTip)),
      woodColor,
      woodiness,
    );
    const material = createScaleLeafMaterial(specimen, color);
    const pairsFromTip = pairCount - 1 - pairIndex;
    const isLateral = pairsFromTip % 2 === 1;
    const depthRatio = posture === 'flatSprays' ? lerp(isLateral ? 0.42 : 0.55, 0.9, woodiness) : 1;
    const radiusMm = 0.5 * widthMm * lerp(pectinate ? 0.95 : 0.74, 1, smoothstep(0, 5, pairsFromTip));
    const flare = pairsFromTip === 0 ? 0.05 : TIP_FLARES[tip];
    scene.addGroup({ at: axis.getCurvePoint(t), toward: getTangent(axis.getCurvePoint, t) }, () => {
      for (const azimuth of isLateral ? [Math.PI / 2, -Math.PI / 2] : [0, Math.PI]) {
        scene.addSurface({
          material,
          segments: [4 * meshDetail, 4 * meshDetail],
          getPoint: (u, v) => {
            const angle = azimuth + (2 * u - 1) * (isLateral ? 1.6 : 1.25) * (1 - v ** 3);
            const radius = radiusMm * lerp(0.36 + 0.68 * Math.sin(v * 1.95), flare, v ** 5);
            return [
              radius * Math.sin(angle),
              v * leafMm * (pairsFromTip === 0 ? 0.85 : 1),
              radius * depthRatio * Math.cos(angle),
            ];
          },
        });
      }
    });
  }
}
