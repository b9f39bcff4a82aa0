import fc from 'fast-check';
import { expect, it } from 'vitest';
import { SPECIES } from '../catalogue/index.ts';
import {
  evaluateKey,
  getAnswerIds,
  getForms,
  getQuestionIds,
  isUniversalQuestion,
  KEY_PARTS,
  parseResponse,
  QUESTION_IDS,
  QUESTIONS,
} from './index.ts';

const toResponses = (answers) =>
  Object.entries(answers).map(([questionId, answerId]) => ({ questionId, answerId }));
const evaluateAnswers = (answers, parts = ['leaf']) =>
  evaluateKey({ parts, responses: toResponses(answers) });
const getIds = (matches) => matches.map(({ species }) => species.id);
const getMatch = (speciesId, answers) =>
  evaluateAnswers(answers).ranking.find(({ species }) => species.id === speciesId);

it.each(KEY_PARTS)('"%s" starts with every species and a question that applies to all', (part) => {
  const state = evaluateAnswers({}, [part]);
  expect(state).toMatchObject({ isComplete: false, remaining: { length: 156 }, shortlist: [] });
  expect(getQuestionIds(part)).toContain(state.nextQuestionId);
  expect(isUniversalQuestion(state.nextQuestionId)).toBe(true);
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
  ['fraxinus-excelsior', { budArrangement: 'opposite', budColor: 'black' }],
  ['aesculus-hippocastanum', { budArrangement: 'opposite', budSurface: 'sticky', budLength: 'large' }],
  ['fagus-sylvatica', { budShape: 'slender', budLength: 'large', budAngle: 'spreading', budColor: 'brown' }],
  ['laburnum-anagyroides', { flowerKind: 'pea', flowerColor: 'yellow' }],
  ['taxus-baccata', { fruitKind: 'fleshy', fruitEnd: 'open' }],
  ['acer-campestre', { fruitKind: 'winged', wingKind: 'paired', wingAngle: 'level' }],
  ['platanus-hispanica', { barkPattern: 'patchwork', fruitKind: 'ball' }],
])('ranks %s first from its field marks', (speciesId, answers) => {
  expect(getIds(evaluateAnswers(answers).ranking)[0]).toBe(speciesId);
});

it.each([
  ['ilex-aquifolium', 'margin', ['spinose', 'entire']],
  ['morus-nigra', 'kind', ['unlobed', 'lobed']],
  ['eucalyptus-gunnii', 'shape', ['narrow', 'orbicular']],
  ['gleditsia-triacanthos', 'thorns', ['present', 'absent']],
  ['fagus-sylvatica', 'length', ['small', 'medium']],
])('%s matches each of its forms of %s', (speciesId, questionId, answerIds) => {
  for (const answerId of answerIds)
    expect(getMatch(speciesId, { [questionId]: answerId }).conflicts).toEqual([]);
});

it.each([
  ['salix-viminalis', 'shape', ['narrow', 'elliptic', 'cordate']],
  ['buxus-sempervirens', 'length', ['small', 'medium', 'huge']],
  ['sorbus-aucuparia', 'fruitColor', ['red', 'orange', 'green']],
])('charges %s more for each more distant answer about %s', (speciesId, questionId, answerIds) => {
  const [exact, neighboring, distant] = answerIds.map((answerId) =>
    getMatch(speciesId, { [questionId]: answerId }),
  );
  expect(exact.likelihood).toBeGreaterThan(neighboring.likelihood);
  expect(neighboring.likelihood).toBeGreaterThan(distant.likelihood);
  expect(distant.conflicts).toEqual([questionId]);
});

it('asks about an added part next, and keeps the earlier answers', () => {
  const state = evaluateAnswers({ kind: 'needles' }, ['leaf', 'fruit']);
  expect(state.nextQuestionId).toBe('fruitKind');
  expect(state.ranking).toEqual(evaluateAnswers({ kind: 'needles' }).ranking);
});

it('goes on to the foliage of a twig that is green in winter', () => {
  expect(evaluateAnswers({ winterFoliage: 'needles' }, ['twig']).nextQuestionId).toBe('kind');
});

it.each(KEY_PARTS)('"Not sure" throughout "%s" ends soon, with no matches', (part) => {
  const answers = {};
  let state = evaluateAnswers(answers, [part]);
  while (!state.isComplete) {
    expect(answers).not.toHaveProperty(state.nextQuestionId);
    answers[state.nextQuestionId] = undefined;
    state = evaluateAnswers(answers, [part]);
  }
  expect(Object.keys(answers).length).toBeLessThanOrEqual(8);
  expect(state).toMatchObject({ shortlist: [], alternatives: [], remaining: { length: 156 } });
});

it('asks an easy question while one judgement call holds back a competitor of a clear leader', () => {
  const answers = {
    kind: 'lobed',
    lobePattern: 'pinnate',
    lobeTips: 'rounded',
    lobeDepth: 'shallow',
    lobeCount: 'many',
    margin: 'entire',
    base: 'cuneate',
  };
  expect(evaluateAnswers(answers).ranking[0].probability).toBeGreaterThan(0.9);
  for (let state = evaluateAnswers(answers); !state.isComplete; state = evaluateAnswers(answers))
    answers[state.nextQuestionId] = undefined;
  expect(Object.keys(answers).map((questionId) => QUESTIONS[questionId].topic)).toContain('Stalk');
});

it('asks about one character only once', () => {
  const answers = { kind: 'unlobed', petioleRatio: 'short' };
  for (let state = evaluateAnswers(answers); state.nextQuestionId; state = evaluateAnswers(answers))
    answers[state.nextQuestionId] = undefined;
  expect(answers).toHaveProperty('margin');
  expect(answers).not.toHaveProperty('petioleLength');
});

it('has no shortlist while dozens of species fit equally', () => {
  expect(evaluateAnswers({ kind: 'unlobed', thorns: 'absent' }).shortlist).toEqual([]);
});

it('gives the same probabilities for any answers, whatever their order', () => {
  const answersArbitrary = fc.record(
    Object.fromEntries(QUESTION_IDS.map((id) => [id, fc.constantFrom(undefined, ...getAnswerIds(id))])),
    { requiredKeys: [] },
  );
  fc.assert(
    fc.property(answersArbitrary, (answers) => {
      const { ranking, shortlist, alternatives } = evaluateAnswers(answers, KEY_PARTS);
      const reversedState = evaluateKey({ parts: KEY_PARTS, responses: toResponses(answers).reverse() });
      expect(ranking.reduce((sum, { probability }) => sum + probability, 0)).toBeCloseTo(1);
      expect(reversedState.ranking[0].probability).toBeCloseTo(ranking[0].probability);
      expect(getIds([...shortlist, ...alternatives])).toEqual(
        getIds(ranking.slice(0, shortlist.length && 10)),
      );
    }),
    { seed: 6, numRuns: 30 },
  );
});

it.each([
  [{ questionId: 'thorns', answerId: 'present' }, true],
  [{ questionId: 'thorns', answerId: 'constructor' }, false],
  [{ questionId: 'constructor', answerId: 'present' }, false],
  [{}, false],
])('parseResponse(%j) is defined: %s', (ids, isValid) => {
  expect(parseResponse(ids)).toEqual(isValid ? ids : undefined);
});
