import Alea from 'alea';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { getGenus, getSpecies, SPECIES } from '../catalogue/index.ts';
import { isCommon } from '../guide/index.ts';
import { getMean } from '../math/index.ts';
import { getContrast, MIN_CONTRAST } from './contrast.ts';
import {
  advanceRound,
  answerRound,
  createGame,
  describePicture,
  GAME_IDS,
  getLastPoolId,
  getMissedSpeciesIds,
  getRoundLesson,
  getScore,
  getScoreKey,
} from './index.ts';

const SUBJECTS = ['foliage', 'fruit', 'bark'] as const;
const missCountsArbitrary = fc.dictionary(
  fc.constantFrom('retired-species', ...SPECIES.map(({ id }) => id)),
  fc.integer({ min: 1, max: 50 }),
);

const createSeededGame = (settings, seed = 1) =>
  createGame({ poolId: 'all', foundIds: [], missCounts: {}, ...settings }, Alea(seed));
const createGames = (gameId, missCounts = {}) =>
  Array.from({ length: 30 }, (_, seed) => createSeededGame({ gameId, missCounts }, seed));

function expectFairRounds(rounds) {
  expect(rounds.map(({ optionIds }) => new Set(optionIds).size)).toEqual(Array(10).fill(4));
  expect(new Set(rounds.map(({ speciesId }) => speciesId)).size).toBe(10);
  for (const { speciesId, subject, optionIds } of rounds) {
    expect(optionIds).toContain(speciesId);
    for (const optionId of optionIds.filter((id) => id !== speciesId)) {
      expect(getContrast(subject, speciesId, optionId)).toBeGreaterThanOrEqual(MIN_CONTRAST);
      expect(describePicture(optionId, subject)).not.toBe(describePicture(speciesId, subject));
      expect(describePicture(optionId, 'foliage')).not.toBe(describePicture(speciesId, 'foliage'));
    }
  }
}

describe.each(GAME_IDS)('%s', (gameId) => {
  it('has ten rounds of four options, no repeated species and one defensible answer', () => {
    fc.assert(
      fc.property(fc.integer(), missCountsArbitrary, (seed, missCounts) => {
        const { rounds } = createSeededGame({ gameId, missCounts }, seed);
        expect(new Set(rounds.flatMap(({ optionIds }) => optionIds)).size).toBe(40);
        expectFairRounds(rounds);
      }),
      { seed: 6, numRuns: 40 },
    );
  });

  it('shows only common trees in the common pool', () => {
    for (let seed = 0; seed < 20; seed += 1) {
      const { rounds } = createSeededGame(
        { gameId, poolId: 'common', foundIds: ['nothofagus-obliqua'] },
        seed,
      );
      expectFairRounds(rounds);
      expect(rounds.flatMap(({ optionIds }) => optionIds).filter((id) => !isCommon(id))).toEqual([]);
    }
  });

  it('asks about the player’s trees, and about common ones only when those run out', () => {
    fc.assert(
      fc.property(
        fc.integer(),
        fc.subarray(
          SPECIES.map(({ id }) => id),
          { maxLength: 15 },
        ),
        (seed, foundIds) => {
          const { rounds } = createSeededGame(
            { gameId, poolId: 'mine', foundIds: [...foundIds, 'retired-species'] },
            seed,
          );
          expectFairRounds(rounds);
          const otherIds = rounds.map(({ speciesId }) => speciesId).filter((id) => !foundIds.includes(id));
          expect(otherIds.map(isCommon)).toEqual(Array(Math.max(0, 10 - foundIds.length)).fill(true));
        },
      ),
      { seed: 6, numRuns: 30 },
    );
  });

  it('moves from common trees with distinct options to rarer trees with closer ones', () => {
    const games = createGames(gameId);
    const getHectads = (index) =>
      getMean(games.map(({ rounds }) => getSpecies(rounds[index].speciesId).gbHectads ?? 0));
    const getOptionContrast = (index) =>
      getMean(
        games.flatMap(({ rounds: { [index]: round } }) =>
          round.optionIds
            .filter((id) => id !== round.speciesId)
            .map((id) => getContrast('foliage', round.speciesId, id)),
        ),
      );
    expect(getHectads(0)).toBeGreaterThan(1.5 * getHectads(9));
    expect(getOptionContrast(0)).toBeGreaterThan(1.5 * getOptionContrast(9));
    expect(new Set(games.map(({ rounds: [round] }) => round.optionIds.indexOf(round.speciesId))).size).toBe(
      4,
    );
  });

  it('asks about missed species more often', () => {
    const missCounts = { 'carpinus-betulus': 1, 'juglans-regia': 1, 'ulmus-glabra': 1, 'tilia-cordata': 1 };
    const countQuestions = (games) =>
      games.flatMap(({ rounds }) => rounds).filter(({ speciesId }) => speciesId in missCounts).length;
    expect(countQuestions(createGames(gameId, missCounts))).toBeGreaterThan(
      2 * countQuestions(createGames(gameId)),
    );
  });
});

it('shows both fruit and bark in "Match the part"', () => {
  expect(new Set(createSeededGame({ gameId: 'matchPart' }).rounds.map(({ subject }) => subject))).toEqual(
    new Set(['fruit', 'bark']),
  );
});

it.each([
  ['foliage', 'tilia-cordata', 'tilia-europaea'],
  ['foliage', 'salix-alba', 'salix-fragilis'],
  ['foliage', 'quercus-robur', 'quercus-petraea'],
  ['foliage', 'sorbus-aucuparia', 'sorbus-domestica'],
  ['foliage', 'malus-sylvestris', 'pyrus-communis'],
  ['foliage', 'chamaecyparis-lawsoniana', 'thuja-plicata'],
  ['foliage', 'metasequoia-glyptostroboides', 'taxodium-distichum'],
  ['fruit', 'quercus-robur', 'quercus-ilex'],
  ['fruit', 'cornus-sanguinea', 'rhamnus-cathartica'],
  ['fruit', 'salix-caprea', 'populus-tremula'],
  ['bark', 'quercus-robur', 'castanea-sativa'],
  ['bark', 'fagus-sylvatica', 'carpinus-betulus'],
  ['bark', 'betula-pendula', 'populus-alba'],
])('a picture of %s does not separate %s from %s', (subject, firstId, secondId) => {
  expect(getContrast(subject, firstId, secondId)).toBeLessThan(MIN_CONTRAST);
});

it('describes every picture without its name, and has a lesson for it', () => {
  for (const species of SPECIES) {
    const headNoun = species.commonName
      .replace(/ tree$/, '')
      .split(' ')
      .at(-1);
    for (const subject of SUBJECTS) {
      const description = describePicture(species.id, subject);
      expect(description.length).toBeGreaterThan(15);
      expect(description).not.toMatch(new RegExp(`\\b(${headNoun}|${getGenus(species)})\\b`, 'i'));
      expect(getRoundLesson({ speciesId: species.id, subject, optionIds: [] })).not.toContain('undefined');
    }
  }
});

it('counts only the first answer of a round and never skips a round', () => {
  const initialGame = createSeededGame({ gameId: 'nameLeaf' });
  const [first, second] = initialGame.rounds;
  const wrongId = first.optionIds.find((id) => id !== first.speciesId);
  let game = answerRound(answerRound(initialGame, wrongId), first.speciesId);
  game = answerRound(advanceRound(advanceRound(game)), second.speciesId);

  expect(game.roundIndex).toBe(1);
  expect(getScore(game)).toBe(1);
  expect(getMissedSpeciesIds(game)).toEqual([first.speciesId]);
});

it('keeps the scores of 1.0.0 under all trees, and starts a new player on common trees', () => {
  const storedScores = { nameLeaf: { best: 8, playedAt: '2026-06-01T10:00:00.000Z' } };
  expect(storedScores[getScoreKey('nameLeaf', 'all')].best).toBe(8);
  expect(getLastPoolId(storedScores)).toBe('all');
  expect(getLastPoolId({})).toBe('common');
  expect(
    getLastPoolId({
      ...storedScores,
      [getScoreKey('matchPart', 'mine')]: { playedAt: '2026-06-02T10:00:00.000Z' },
    }),
  ).toBe('mine');
});
