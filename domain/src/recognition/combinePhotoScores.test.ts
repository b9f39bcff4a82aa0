import { expect, it } from 'vitest';
import type { IdentifyReply } from '../api/index.ts';
import { SPECIES } from '../catalogue/index.ts';
import { assessScores, combinePhotoScores, toPhotoScores } from './index.ts';

const OAK = 'quercus-robur';
const BEECH = 'fagus-sylvatica';
const ELM = 'ulmus-minor';

function createPhoto(scores: Record<string, number>, fields: Partial<IdentifyReply> = {}) {
  const candidates = Object.entries(scores).map(([speciesId, score]) => ({ speciesId, score }));
  return toPhotoScores({ candidates, ...fields });
}

it('leaves the scores of one photo as they are', () => {
  expect(combinePhotoScores([createPhoto({ [BEECH]: 0.11, [OAK]: 0.297 })]).candidates).toEqual([
    { speciesId: OAK, score: 0.297 },
    { speciesId: BEECH, score: 0.11 },
  ]);
});

it('ranks first the species that is second in both photos, in either order', () => {
  const photos = [createPhoto({ [BEECH]: 0.5, [OAK]: 0.4 }), createPhoto({ [ELM]: 0.5, [OAK]: 0.4 })];
  const { candidates } = combinePhotoScores(photos);
  expect(candidates[0].speciesId).toBe(OAK);
  expect(combinePhotoScores(photos.toReversed()).candidates).toEqual(candidates);
});

it('is surer after two agreeing photos, but less so than if they were independent', () => {
  const photo = createPhoto({ [OAK]: 0.75, [BEECH]: 0.25 });
  const { score } = combinePhotoScores([photo, photo]).candidates[0];
  expect(score).toBeGreaterThan(0.75);
  expect(score).toBeLessThan(0.9);
});

it('does not turn photos of a plant outside the guide into a confident species', () => {
  const photo = createPhoto({ [OAK]: 0.15, [BEECH]: 0.01 }, { outsideScore: 0.8 });
  const combined = combinePhotoScores([photo, photo, photo]);
  expect(combined.candidates[0].score).toBeLessThan(0.21);
  expect(assessScores(combined).isOutsideGuide).toBe(true);
});

it('ignores a photo with no plant or no match beside one with a plant', () => {
  const leaf = createPhoto({ [OAK]: 0.6 }, { subject: 'leaf' });
  const photos = [createPhoto({ [ELM]: 0.01 }, { subject: 'none' }), createPhoto({}), leaf];
  expect(combinePhotoScores(photos)).toEqual(combinePhotoScores([leaf]));
});

it("stores under 1 KB of a reply with every species' score", () => {
  const scores = Object.fromEntries(SPECIES.map(({ id }, index) => [id, 0.1 / (index + 1)]));
  expect(JSON.stringify(toPhotoScores({ candidates: [], scores })).length).toBeLessThan(1000);
});

it.each([
  [{ [OAK]: 0.9, [BEECH]: 0.05, [ELM]: 0.004 }, 'leaf', { hasNoPlant: false, credibleCount: 2 }],
  [{ [OAK]: 0.04, [BEECH]: 0.001 }, 'none', { hasNoPlant: true, credibleCount: 0 }],
  [{ [OAK]: 0.35 }, 'none', { hasNoPlant: false, credibleCount: 1 }],
] as const)('assesses %o with subject %s', (scores, subject, expected) => {
  expect(assessScores(combinePhotoScores([createPhoto(scores, { subject })]))).toMatchObject(expected);
});
