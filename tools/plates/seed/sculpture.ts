import type { SeedTraits } from '@leafmark/domain/traits';
import { smoothstep } from '../interpolation.ts';
import type { Noise } from '../noise.ts';

interface Sculpture {
  /** Relief as a fraction of the body's width. */
  depthRatio: number;
  /** How much darker the hollows are. */
  contrast: number;
  /** Height in about -1..1. `x`, `y` and `z` are in body widths; `u` runs around and `v` along the body. */
  getHeight: (x: number, y: number, z: number, u: number, v: number) => number;
}

export function createSculpture({ sculpture, ribCount = 10 }: SeedTraits, { sample3D }: Noise): Sculpture {
  const sampleMeridian = (u: number, v: number, frequency: number) =>
    sample3D(Math.sin(u * 2 * Math.PI) * frequency, v * 1.3, Math.cos(u * 2 * Math.PI) * frequency);
  /** Distance to the nearest rib, from 0 on it to 1 midway between two. */
  const getRibDistance = (x: number, y: number, z: number, u: number) => {
    const phase = (u - 0.5 + 0.006 * sample3D(x * 3, y * 3, z * 3)) * ribCount;
    return Math.abs(phase - Math.round(phase)) * 2;
  };
  const ribWidth = Math.min(0.75, ribCount * 0.06);
  const getRibHeight: Sculpture['getHeight'] = (x, y, z, u, v) =>
    (smoothstep(ribWidth, 0, getRibDistance(x, y, z, u)) - 0.2) * Math.sin(v * Math.PI) ** 0.5;
  const sculptures: Record<SeedTraits['sculpture'], Sculpture> = {
    smooth: { depthRatio: 0.004, contrast: 0.05, getHeight: (x, y, z) => sample3D(x * 4, y * 3, z * 4) },
    obliquelyRidged: {
      depthRatio: 0.011,
      contrast: 0.12,
      getHeight: (x, y, z) =>
        0.3 * sample3D(x * 4, y * 3, z * 4) +
        Math.sin((x - y * y * 0.3) * 62 + sample3D(x * 3, y * 3, z)) * smoothstep(0.02, 0.3, x - y * 0.3),
    },
    mottled: {
      depthRatio: 0.0003,
      contrast: 0.4,
      getHeight: (x, y, z) =>
        0.3 -
        1.2 * smoothstep(0.1, 0.6, sample3D(x * 9, y * 5, z * 9) + 0.4 * sample3D(x * 22, y * 18, z * 22)),
    },
    granular: {
      depthRatio: 0.0035,
      contrast: 0.09,
      getHeight: (x, y, z) => sample3D(x * 17, y * 15, z * 17),
    },
    striate: {
      depthRatio: 0.0018,
      contrast: 0.15,
      getHeight: (_x, _y, _z, u, v) => 0.6 * sampleMeridian(u, v, 5) + 0.5 * sampleMeridian(u, v, 15),
    },
    marbled: {
      depthRatio: 0.0003,
      contrast: 0.2,
      getHeight: (x, y, z) => {
        const field = sample3D(x * 1.1, y * 0.8, z * 1.1) + 0.06 * sample3D(x * 5, y * 5, z * 5);
        return 0.45 * Math.sin(field * 19) + 0.25 * Math.sin(field * 47) + 0.6 * field;
      },
    },
    rugose: {
      depthRatio: 0.016,
      contrast: 0.14,
      getHeight: (x, y, z) =>
        0.6 -
        1.5 *
          smoothstep(
            0.05,
            0.5,
            Math.abs(sample3D(x * 3.6, y * 2.2, z * 3.6) + 0.14 * sample3D(x * 11, y * 9, z * 11)),
          ),
    },
    pitted: {
      depthRatio: 0.02,
      contrast: 0.1,
      getHeight: (x, y, z) => 0.4 - 1.4 * smoothstep(-0.4, 0.9, sample3D(x * 8, y * 6, z * 8)),
    },
    ribbed: {
      depthRatio: 0.04,
      contrast: 0.22,
      getHeight: getRibHeight,
    },
    ridged: { depthRatio: 0.085, contrast: 0.2, getHeight: getRibHeight },
    grooved: {
      depthRatio: 0.04,
      contrast: 0.36,
      getHeight: (x, y, z, u, v) =>
        (0.1 - smoothstep(ribWidth, 0, getRibDistance(x, y, z, u))) * Math.sin(v * Math.PI),
    },
    crossWrinkled: {
      depthRatio: 0.018,
      contrast: 0.2,
      getHeight: (x, y, z) => sample3D(x * 2.6, y * 9, z * 2.6),
    },
    furrowed: {
      depthRatio: 0.028,
      contrast: 0.34,
      getHeight: (x, y, z, u, v) =>
        0.8 -
        2.4 *
          Math.abs(sampleMeridian(u, v * 2.6, 3.2) + 0.25 * sample3D(x * 9, y * 7, z * 9)) *
          Math.sin(v * Math.PI) ** 0.5,
    },
    veined: {
      depthRatio: 0.014,
      contrast: 0.2,
      getHeight: (x, y, z) =>
        smoothstep(-0.12, 0.4, Math.abs(sample3D(x * 3, y * 1.3, z * 3))) +
        0.55 * smoothstep(-0.1, 0.5, Math.abs(sample3D(x * 6, y * 5, z * 6))) -
        1.2,
    },
  };
  return sculptures[sculpture];
}
