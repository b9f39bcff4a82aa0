import type { BarkTraits } from '@leafmark/domain/traits';
import { mixColors, parseHexColor, scaleColor } from '../color.ts';
import { clamp, lerp, smoothstep } from '../interpolation.ts';
import { CellPattern } from './cells.ts';
import { blendAlbedo, pickRegion, scaleAlbedo, visitRegion, type BarkSurface } from './surface.ts';

/** Adds overlapping scales or strips that lift at one edge, and the scars of those that fell. */
export function addScales(surface: BarkSurface, scales: NonNullable<BarkTraits['scales']>): void {
  const { traits, random, noise, heightMm, grainMm } = surface;
  const innerColor = parseHexColor(traits.innerColor);
  const baseHeightMm = heightMm.slice();
  const baseAlbedo = surface.albedo.slice();
  const count = (scales.cover * 3.4 * surface.sizeMm ** 2) / (scales.widthMm * scales.lengthMm);
  for (let scaleIndex = 0; scaleIndex < count; scaleIndex++) {
    const isShed = random.next() < scales.shed;
    const tone = isShed ? random.sampleRange(0.98, 1.16) : random.sampleRange(0.88, 1.12);
    const innerColorOpacity = isShed ? random.sampleRange(0.4, 0.85) : random.sampleRange(0, 0.12);
    const liftAcross = random.sampleJitter(0.8);
    const liftAlong = random.pickItem([0.8, 0.8, -0.6]);
    const liftMm = scales.liftMm * random.sampleRange(0.3, 1.3);
    const skew = random.sampleJitter(0.25);
    visitRegion(
      surface,
      pickRegion(surface, scales.widthMm * 1.5, scales.lengthMm * 1.5),
      (index, across, along) => {
        const radius = Math.cbrt(Math.abs(across + skew * along) ** 3 + Math.abs(along) ** 3);
        if (radius > 0.97) return;
        const inset =
          0.72 + 0.26 * noise.sampleFractal2D(across * 0.9 + scaleIndex * 3.1, along * 1.1, 2) - radius;
        if (inset < 0) return;
        const lift = clamp(0.4 + across * liftAcross + along * liftAlong, 0, 1.4);
        const height =
          baseHeightMm[index]! + (isShed ? -0.5 * grainMm : 0.5 * grainMm + liftMm * lift * lift);
        if (!isShed && height < heightMm[index]!) return;
        heightMm[index] = height;
        for (let offset = index * 3; offset < index * 3 + 3; offset++)
          surface.albedo[offset] = baseAlbedo[offset]!;
        blendAlbedo(surface, index, innerColor, innerColorOpacity);
        scaleAlbedo(surface, index, tone * (isShed ? 1 : 1 + 0.12 * smoothstep(0.12, 0, inset)));
      },
    );
  }
}

/** Cuts one layer of jigsaw-edged scars for each color. */
export function addPatches(surface: BarkSurface, patches: NonNullable<BarkTraits['patches']>): void {
  const { random, noise, heightMm, grainMm } = surface;
  for (const [layerIndex, hex] of patches.colors.entries()) {
    const color = parseHexColor(hex);
    const lobes = new CellPattern(random, patches.widthMm * 0.3, patches.lengthMm * 0.26);
    const threshold = lerp(0.08, 0.5, layerIndex / patches.colors.length);
    for (let index = 0; index < heightMm.length; index++) {
      const u = surface.u[index]! / patches.widthMm;
      const v = surface.v[index]! / patches.lengthMm;
      const bend = noise.sample2D(u * 2.6, v * 2.6 + layerIndex * 9);
      lobes.locateCell((u + 0.06 * bend) * patches.widthMm, (v - 0.05 * bend) * patches.lengthMm);
      const depth =
        noise.sample2D((u - 0.05 * lobes.offsetU) * 0.6 + layerIndex * 13, (v - 0.05 * lobes.offsetV) * 0.6) +
        0.15 * bend -
        threshold;
      if (depth <= 0) continue;
      const edge = clamp(depth * 70);
      const stain = noise.sampleFractal2D(u * 1.2, v * 1.5 + layerIndex * 5, 5, 0.8);
      blendAlbedo(surface, index, color, edge * (0.84 + 0.25 * stain));
      const fineNoise = noise.sample2D(surface.u[index]! / grainMm / 2.4, surface.v[index]! / grainMm / 3.2);
      scaleAlbedo(surface, index, 1 + 0.14 * stain + 0.035 * fineNoise - 0.09 * smoothstep(0.12, 0, depth));
      heightMm[index]! -= edge * grainMm * 0.95;
    }
  }
}

/** Adds papery strips, each torn back round the stem into a roll beside the fresh bark it exposes. */
export function addCurls(surface: BarkSurface, curls: NonNullable<BarkTraits['curls']>): void {
  const { traits, random, noise, heightMm, grainMm } = surface;
  const baseHeightMm = heightMm.slice();
  for (let curlIndex = 0; curlIndex < curls.count; curlIndex++) {
    const region = pickRegion(surface, curls.widthMm, curls.lengthMm * 1.4);
    const direction = random.pickItem([-1, 1]);
    const scarColor = scaleColor(parseHexColor(traits.innerColor), random.sampleRange(0.88, 1.08));
    const rollColor = mixColors(
      parseHexColor(curls.color),
      parseHexColor(traits.color),
      random.sampleRange(0, 0.5),
    );
    const rollRadius = random.sampleRange(0.03, 0.08);
    const liftMm = region.lengthMm * random.sampleRange(0.06, 0.17);
    const slant = random.sampleJitter(0.3);
    const key = curlIndex * 5.7;
    visitRegion(surface, region, (index, across, along) => {
      const position = across * direction;
      const edgeNoise = noise.sampleFractal2D(position * 1.2 + key, Math.sign(along) * 4, 4, 0.6);
      if (Math.abs(along) > 0.72 + 0.3 * edgeNoise) return;
      // Positive on the sheet that is still attached, negative on the scar.
      const edgeDistance =
        position - 0.2 - slant * along - 0.22 * noise.sampleFractal2D(key, along * 0.9, 4, 0.45);
      if (edgeDistance > 0) {
        const lift = smoothstep(0.62, -0.1, edgeDistance) ** 2;
        const roll = Math.sqrt(Math.max(0, 1 - (edgeDistance / rollRadius - 1) ** 2));
        const height = baseHeightMm[index]! + lift * liftMm + roll * rollRadius * region.widthMm * 0.3;
        if (lift === 0 || height < heightMm[index]!) return;
        heightMm[index] = height;
        blendAlbedo(surface, index, rollColor, roll > 0 ? 0.9 : 0.6 * lift);
      } else if (heightMm[index]! <= baseHeightMm[index]!) {
        if (position < -0.7 + 0.28 * noise.sampleFractal2D(key + 2, along * 1.2, 4, 0.6)) return;
        heightMm[index]! -= 0.4 * grainMm;
        blendAlbedo(surface, index, scarColor, 0.62 + 0.2 * position);
      }
    });
  }
}
