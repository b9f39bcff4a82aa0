import Alea from 'alea';

export interface Random {
  /** Uniform in [0, 1). */
  next: () => number;
  /** Uniform in [min, max). */
  sampleRange: (min: number, max: number) => number;
  /** Uniform integer in [min, max]. */
  sampleInteger: (min: number, max: number) => number;
  /** Uniform in [-amplitude, amplitude). */
  sampleJitter: (amplitude: number) => number;
  pickItem: <T>(items: readonly T[]) => T;
}

/** Equal `seedParts`, such as (species.id, 'leaf', seed), give the same sequence. */
export function createRandom(...seedParts: (string | number)[]): Random {
  const next = Alea(...seedParts);
  const sampleRange = (min: number, max: number) => min + (max - min) * next();
  const sampleInteger = (min: number, max: number) => Math.floor(sampleRange(min, max + 1));
  return {
    next,
    sampleRange,
    sampleInteger,
    sampleJitter: (amplitude) => sampleRange(-amplitude, amplitude),
    pickItem: (items) => items[sampleInteger(0, items.length - 1)]!,
  };
}
