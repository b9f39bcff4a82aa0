import { expect, test } from 'vitest';
import { createIdentifyReply, identifyReplySchema } from './identify.ts';

const MODEL = { version: 'test-1', speciesIds: ['acer-campestre', 'quercus-robur', 'taxus-baccata'] };
const OUTPUTS = {
  scores: { data: Float32Array.of(0.1, 0.6, 1.2e-9) },
  outsideScore: { data: Float32Array.of(0.25) },
  subjectScores: { data: Float32Array.of(0, 0.15, 0, 0, 0, 0.8, 0, 0.05) },
};

test('turns output tensors into a valid reply that keeps tiny scores', () => {
  expect(identifyReplySchema.parse(createIdentifyReply(OUTPUTS, MODEL))).toEqual({
    candidates: [
      { speciesId: 'quercus-robur', score: 0.6 },
      { speciesId: 'acer-campestre', score: 0.1 },
      { speciesId: 'taxus-baccata', score: 1.2e-9 },
    ],
    modelVersion: 'test-1',
    subject: 'bark',
    outsideScore: 0.25,
    scores: { 'acer-campestre': 0.1, 'quercus-robur': 0.6, 'taxus-baccata': 1.2e-9 },
  });
});

test('keeps only the listed species, without inflating their scores', () => {
  const { candidates, scores } = createIdentifyReply(OUTPUTS, MODEL, ['acer-campestre', 'unknown']);
  expect(candidates).toEqual([{ speciesId: 'acer-campestre', score: 0.1 }]);
  expect(scores).toEqual({ 'acer-campestre': 0.1 });
});
