import { expect, it } from 'vitest';
import { suggestPart } from './index.ts';

const OAKS = ['quercus-robur', 'quercus-petraea'];
const HAWTHORNS = ['crataegus-monogyna', 'crataegus-laevigata'];

it.each([
  [OAKS, ['leaf'], 10, ['fruit']],
  [OAKS, ['leaf'], 1, ['twig', 'bark']],
  [OAKS, ['twig'], 1, ['bark']],
  [OAKS, ['bark'], 7, ['leaf']],
  [HAWTHORNS, ['foliage'], 5, ['flower']],
  [['pinus-sylvestris', 'pinus-nigra'], ['bark'], 1, ['leaf', 'fruit']],
  [['ilex-aquifolium'], ['leaf'], 12, ['fruit']],
  [[], ['none'], 7, ['leaf']],
] as const)(
  'for %j, photographed as %j in month %i, suggests one of %j',
  (speciesIds, subjects, month, expected) => {
    const candidates = speciesIds.map((speciesId) => ({ speciesId, score: 0.45 }));
    expect(expected).toContain(suggestPart(candidates, subjects, month));
  },
);
