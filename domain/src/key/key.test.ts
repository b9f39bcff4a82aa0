import fc from 'fast-check';
import { expect, it } from 'vitest';
import { SPECIES } from '../catalogue/index.ts';
import { evaluateKey, getForms, NOT_APPLICABLE, QUESTION_IDS, QUESTIONS } from './index.ts';

const toResponses = (answers) =>
  Object.entries(answers).map(([questionId, answerId]) => ({ questionId, answerId }));
const getRemainingIds = (answers) =>
  evaluateKey(toResponses(answers)).remaining.map(({ species }) => species.id);

it('starts with every species and the kind of leaf', () => {
  expect(evaluateKey([])).toMatchObject({
    nextQuestionId: 'kind',
    isComplete: false,
    remaining: { length: 156 },
  });
});

it.each(QUESTION_IDS)('each answer to "%s" fits some species', (questionId) => {
  const usedIds = new Set(SPECIES.flatMap(({ id }) => getForms(id, questionId)));
  expect(usedIds).toEqual(new Set(Object.keys(QUESTIONS[questionId].answers)));
});

it.each([
  ['quercus-robur', { kind: 'lobed', lobeTips: 'rounded', base: 'auriculate' }],
  ['aesculus-hippocastanum', { kind: 'leaflets', leafletPattern: 'palmate' }],
  [
    'pinus-sylvestris',
    { kind: 'needles', needleGrouping: 'pairs', needleLength: 'long', foliageColor: 'blueGreen' },
  ],
  ['tamarix-gallica', { kind: 'scales', spray: 'plumes' }],
])('ranks %s first from its field marks', (speciesId, answers) => {
  expect(getRemainingIds(answers)[0]).toBe(speciesId);
});

it.each([
  ['ilex-aquifolium', 'margin', ['spinose', 'entire']],
  ['morus-nigra', 'kind', ['unlobed', 'lobed']],
  ['eucalyptus-gunnii', 'shape', ['narrow', 'orbicular']],
  ['gleditsia-triacanthos', 'thorns', ['present', 'absent']],
  ['fagus-sylvatica', 'length', ['small', 'medium']],
])('%s matches each of its forms of %s', (speciesId, questionId, answerIds) => {
  for (const answerId of answerIds) expect(getRemainingIds({ [questionId]: answerId })).toContain(speciesId);
});

it('"Not sure" removes no species, repeats no question and ends', () => {
  const responses = toResponses({ kind: 'needles' });
  const initialState = evaluateKey(responses);
  let state = initialState;
  while (!state.isComplete) {
    expect(responses.map(({ questionId }) => questionId)).not.toContain(state.nextQuestionId);
    expect(state.nextQuestionId).toMatch(/^(needle|foliage)/);
    responses.push({ questionId: state.nextQuestionId });
    state = evaluateKey(responses);
  }
  expect(state.remaining).toEqual(initialState.remaining);
});

it('names the conflicting answer when no species fits them all', () => {
  const state = evaluateKey(
    toResponses({
      kind: 'lobed',
      base: 'auriculate',
      lobeTips: 'rounded',
      petioleLength: 'short',
      thorns: 'present',
    }),
  );
  expect(state.isExact).toBe(false);
  expect(state.shortlist[0]).toMatchObject({ species: { id: 'quercus-robur' }, conflicts: ['thorns'] });
});

it('gives ten distinct species for any answers, whatever their order', () => {
  const answersArbitrary = fc.record(
    Object.fromEntries(
      QUESTION_IDS.map((id) => [
        id,
        fc.constantFrom(undefined, NOT_APPLICABLE, ...Object.keys(QUESTIONS[id].answers)),
      ]),
    ),
    { requiredKeys: [] },
  );
  fc.assert(
    fc.property(answersArbitrary, (answers) => {
      const { shortlist, alternatives } = evaluateKey(toResponses(answers));
      const reversedState = evaluateKey(toResponses(answers).reverse());
      expect(new Set([...shortlist, ...alternatives].map(({ species }) => species.id)).size).toBe(10);
      expect(new Set(reversedState.remaining.map(({ species }) => species.id))).toEqual(
        new Set(getRemainingIds(answers)),
      );
    }),
    { seed: 6, numRuns: 50 },
  );
});
