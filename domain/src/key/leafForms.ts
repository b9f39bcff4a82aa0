import type { LeafTraits } from '../traits/index.ts';

type Character = keyof LeafTraits['otherForms'];

/** False for conifers and for tamarisk, whose leaves are scales. */
export function hasBlade(leaf: LeafTraits | undefined): leaf is LeafTraits {
  return leaf !== undefined && leaf.outline !== 'scale';
}

/** Returns the typical state of `character`, then its other forms. */
export function getStates<Name extends Character>(
  leaf: LeafTraits | undefined,
  character: Name,
): LeafTraits[Name][] {
  if (!hasBlade(leaf)) return [];
  return [leaf[character], ...((leaf.otherForms[character] ?? []) as LeafTraits[Name][])];
}

export function getBaseStates(leaf: LeafTraits | undefined): (LeafTraits['base'] | 'oblique')[] {
  const states = getStates(leaf, 'base');
  if (leaf?.baseAsymmetry === 'strong') return ['oblique', ...states];
  return leaf?.baseAsymmetry === 'slight' ? [...states, 'oblique'] : states;
}

/** A state that lies between two answers maps to both. */
export function mapStates<State extends string, const AnswerId extends string>(
  states: readonly State[],
  answersByState: Record<NoInfer<State>, readonly AnswerId[]>,
): AnswerId[] {
  return [...new Set(states.flatMap((state) => answersByState[state]))];
}
