import { createNoise2D, createNoise3D } from 'simplex-noise';
import type { Random } from './random.ts';

/** Simplex noise in [-1, 1] with features about one unit wide. */
export interface Noise {
  sample2D: (x: number, y: number) => number;
  sample3D: (x: number, y: number, z: number) => number;
  /** Each octave doubles the frequency and multiplies the amplitude by `gain`. */
  sampleFractal2D: (x: number, y: number, octaveCount: number, gain?: number) => number;
}

export function createNoise(random: Random): Noise {
  const sample2D = createNoise2D(random.next);
  return {
    sample2D,
    sample3D: createNoise3D(random.next),
    sampleFractal2D(x, y, octaveCount, gain = 0.5) {
      let sum = 0;
      let amplitudeSum = 0;
      for (let octave = 0, amplitude = 1, frequency = 1; octave < octaveCount; octave++) {
        sum += amplitude * sample2D(x * frequency + octave * 17.3, y * frequency - octave * 9.1);
        amplitudeSum += amplitude;
        amplitude *= gain;
        frequency *= 2;
      }
      return sum / amplitudeSum;
    },
  };
}
