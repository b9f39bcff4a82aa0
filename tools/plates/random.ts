import Alea from 'alea';

export interface Random {
  /** Uniform in [0, 1). */
  next: () => number;
  /** Uniform in [min, max). */
  range: (min: number, max: number) => number;
  /** Uniform integer in [min, max]. */
  integer: (min: number, max: number) => number;
  /** Uniform in [-amplitude, amplitude). */
  jitter: (amplitude: number) => number;
  pick: <T>(items: readonly T[]) => T;
}

/** Equal `seedParts`, such as (species.id, 'leaf', seed), give the same sequence. */
export function createRandom(...seedParts: (string | number)[]): Random {
  const next = Alea(...seedParts);
  const range = (min: number, max: number) => min + (max - min) * next();
  const integer = (min: number, max: number) => Math.floor(range(min, max + 1));
  return {
    next,
    range,
    integer,
    jitter: (amplitude) => range(-amplitude, amplitude),
    pick: (items) => items[integer(0, items.length - 1)]!,
  };
}
