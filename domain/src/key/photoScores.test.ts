import { expect, it } from 'vitest';
import { evaluateKey, getForms, getQuestionIds, rerankCandidates, selectQuestionForScores } from './index.ts';

const toCandidates = (scores) => Object.entries(scores).map(([speciesId, score]) => ({ speciesId, score }));
const getTotalScore = (candidates) => candidates.reduce((sum, { score }) => sum + score, 0);

const OAKS = toCandidates({ 'quercus-petraea': 0.45, 'quercus-robur': 0.35 });

it('asks a question whose answer overturns close leaders', () => {
  const questionId = selectQuestionForScores(OAKS, { part: 'leaf', month: 7 });
  const reranked = rerankCandidates(OAKS, [
    { questionId, answerId: getForms('quercus-robur', questionId)[0] },
  ]);
  expect(reranked[0].speciesId).toBe('quercus-robur');
  expect(getTotalScore(reranked)).toBeLessThan(1);
});

it.each([
  [{ 'quercus-robur': 0.9, 'quercus-petraea': 0.06 }],
  [{ 'quercus-robur': 0.02, 'taxus-baccata': 0.02 }],
  [{}],
])('asks nothing about %j', (scores) =>
  expect(selectQuestionForScores(toCandidates(scores), { month: 7 })).toBeUndefined(),
);

it('does not repeat a question after "Not sure", which changes no score', () => {
  const responses = [{ questionId: selectQuestionForScores(OAKS, { month: 7 }) }];
  expect(selectQuestionForScores(OAKS, { month: 7, responses })).not.toBe(responses[0].questionId);
  expect(rerankCandidates(OAKS, responses)).toEqual(OAKS);
});

it.each([
  [{ 'fraxinus-excelsior': 0.4, 'salix-alba': 0.4 }, 1, 'twig'],
  [{ 'fraxinus-excelsior': 0.4, 'salix-alba': 0.4 }, 7, 'leaf'],
  [{ 'picea-abies': 0.4, 'picea-sitchensis': 0.4 }, 1, 'leaf'],
])('separates the similar bark of %j in month %i by the %s', (scores, month, expectedPart) => {
  expect(getQuestionIds(expectedPart)).toContain(
    selectQuestionForScores(toCandidates(scores), { part: 'bark', month }),
  );
});

it('lowers every score when the answer fits no candidate', () => {
  expect(getTotalScore(rerankCandidates(OAKS, [{ questionId: 'kind', answerId: 'needles' }]))).toBeLessThan(
    0.2,
  );
});

it('starts the key from the scores, and lets answers reach a species that the photo missed', () => {
  const rankSpecies = (responses) => evaluateKey({ parts: ['fruit'], responses, candidates: OAKS }).ranking;
  expect(rankSpecies([])[0]).toMatchObject({
    species: { id: 'quercus-petraea' },
    probability: expect.closeTo(0.45),
  });
  const responses = [
    { questionId: 'fruitKind', answerId: 'fleshy' },
    { questionId: 'fruitEnd', answerId: 'open' },
  ];
  expect(rankSpecies(responses)[0].species.id).toBe('taxus-baccata');
});
