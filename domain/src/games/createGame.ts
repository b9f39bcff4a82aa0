import { getSpecies, SPECIES } from '../catalogue/index.ts';
import { getPartTraits, type BarkTraits } from '../traits/index.ts';
import { getContrast, MAX_CONTRAST, MIN_CONTRAST } from './contrast.ts';
import { OPTION_COUNT, ROUND_COUNT, type Game, type GameId, type Subject } from './game.ts';

/** Uniform in [0, 1). */
type RandomSource = () => number;

/** The first round draws from this many of the most widely recorded species, and the last from all. */
const FIRST_POOL_SIZE = 30;
/** Wrong options need a larger pool than answers, because no species appears twice. */
const OPTION_POOL_RATIO = 2;
const WEIGHT_PER_MISS = 4;
const MAX_COUNTED_MISSES = 3;
/** In units of contrast. Varies the options that accompany a species. */
const CONTRAST_JITTER = 3;
/** In units of contrast. One broadleaf among three conifers would be no test. */
const OTHER_GROUP_PENALTY = 3;
const BARK_ROUND_INDEXES = [2, 5, 8];
/** Most trees pass through these as they age, so they are never the question. */
const ORDINARY_BARK_PATTERNS: BarkTraits['pattern'][] = [
  'smooth',
  'furrowed',
  'interlacing',
  'blocky',
  'scaly',
];

const IDS_BY_COMMONNESS = [...SPECIES]
  .sort((first, second) => (second.gbHectads ?? 0) - (first.gbHectads ?? 0))
  .map(({ id }) => id);

/** Weighted sampling without replacement (Efraimidis and Spirakis). */
function shuffleIds(ids: string[], random: RandomSource, getWeight = (_id: string) => 1): string[] {
  return sortIds(ids, (id) => -(random() ** (1 / getWeight(id))));
}

/** Calls `getKey` once for each id. */
function sortIds(ids: string[], getKey: (id: string) => number): string[] {
  return ids
    .map((id) => ({ id, key: getKey(id) }))
    .sort((first, second) => first.key - second.key)
    .map(({ id }) => id);
}

function hasDiagnosticBark(speciesId: string): boolean {
  return !ORDINARY_BARK_PATTERNS.includes(getPartTraits(speciesId, 'bark').pattern);
}

interface RoundPlan {
  subject: Subject;
  poolSize: number;
  targetContrast: number;
}

function planRound(gameId: GameId, roundIndex: number): RoundPlan {
  const difficulty = roundIndex / (ROUND_COUNT - 1);
  const partSubject = BARK_ROUND_INDEXES.includes(roundIndex) ? 'bark' : 'fruit';
  return {
    subject: gameId === 'nameLeaf' ? 'foliage' : partSubject,
    poolSize: Math.round(FIRST_POOL_SIZE + (SPECIES.length - FIRST_POOL_SIZE) * difficulty ** 1.3),
    targetContrast: MAX_CONTRAST - (MAX_CONTRAST - MIN_CONTRAST) * difficulty,
  };
}

function selectOptions(
  speciesId: string,
  plan: RoundPlan,
  usedIds: Set<string>,
  random: RandomSource,
): string[] {
  // In "Match the part" the options are pictures of foliage, so those must differ too.
  const subjects = [...new Set<Subject>(['foliage', plan.subject])];
  const getMinContrast = (firstId: string, secondId: string) =>
    Math.min(...subjects.map((subject) => getContrast(subject, firstId, secondId)));
  const candidateIds = sortIds(
    IDS_BY_COMMONNESS.filter((id) => !usedIds.has(id)),
    (id) =>
      Math.abs(getMinContrast(speciesId, id) - plan.targetContrast) +
      (IDS_BY_COMMONNESS.indexOf(id) < plan.poolSize * OPTION_POOL_RATIO ? 0 : MAX_CONTRAST) +
      (getSpecies(id).group === getSpecies(speciesId).group ? 0 : OTHER_GROUP_PENALTY) +
      random() * CONTRAST_JITTER,
  );

  const optionIds = [speciesId];
  for (const candidateId of candidateIds) {
    if (getMinContrast(speciesId, candidateId) < MIN_CONTRAST) continue;
    if (optionIds.every((id) => getContrast('foliage', id, candidateId) >= MIN_CONTRAST))
      optionIds.push(candidateId);
    if (optionIds.length === OPTION_COUNT) break;
  }
  return shuffleIds(optionIds, random);
}

/** No species appears twice, as an answer or an option. `missCounts` is keyed by species id. */
export function createGame(
  gameId: GameId,
  missCounts: Readonly<Record<string, number>>,
  random: RandomSource,
): Game {
  const usedIds = new Set<string>();
  const getWeight = (id: string) => 1 + WEIGHT_PER_MISS * Math.min(missCounts[id] ?? 0, MAX_COUNTED_MISSES);

  // All answers are drawn first, so that a missed species is not spent as a wrong option.
  const questions = Array.from({ length: ROUND_COUNT }, (_, roundIndex) => {
    const plan = planRound(gameId, roundIndex);
    const speciesId = shuffleIds(IDS_BY_COMMONNESS.slice(0, plan.poolSize), random, getWeight).find(
      (id) => !usedIds.has(id) && (plan.subject !== 'bark' || hasDiagnosticBark(id)),
    );
    if (!speciesId)
      throw new Error(`No unused species suits subject "${plan.subject}" at roundIndex ${roundIndex}`);
    usedIds.add(speciesId);
    return { speciesId, plan };
  });

  const rounds = questions.map(({ speciesId, plan }) => {
    const optionIds = selectOptions(speciesId, plan, usedIds, random);
    for (const id of optionIds) usedIds.add(id);
    return { speciesId, subject: plan.subject, optionIds };
  });
  return { rounds, roundIndex: 0, choiceIds: [] };
}
