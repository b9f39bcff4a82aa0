import { compareByRange, getSpecies, SPECIES } from '../catalogue/index.ts';
import { isCommon } from '../guide/index.ts';
import { getPartTraits, type BarkTraits } from '../traits/index.ts';
import { getContrast, MAX_CONTRAST, MIN_CONTRAST } from './contrast.ts';
import { OPTION_COUNT, ROUND_COUNT, type Game, type GameId, type PoolId, type Subject } from './game.ts';

/** Uniform in [0, 1). */
type RandomSource = () => number;

/** With all trees, the first round draws from this many of the most widely recorded species, and the last from all. */
const FIRST_POOL_SIZE = 30;
/** Wrong options need a larger pool than answers, because they avoid repeats. */
const OPTION_POOL_RATIO = 2;
const WEIGHT_PER_MISS = 4;
const MAX_COUNTED_MISSES = 3;
/** In units of contrast. Varies the options that accompany a species. */
const CONTRAST_JITTER = 3;
/** In units of contrast. One broadleaf among three conifers would be no test. */
const OTHER_GROUP_PENALTY = 3;
/** In units of contrast. An option repeats only when the pool has no other that is distinct enough. */
const REPEAT_PENALTY = 4 * MAX_CONTRAST;
const BARK_ROUND_INDEXES = [2, 5, 8];
/** Most trees pass through these as they age, so they are never the question. */
const ORDINARY_BARK_PATTERNS: BarkTraits['pattern'][] = [
  'smooth',
  'furrowed',
  'interlacing',
  'blocky',
  'scaly',
];

const IDS_BY_COMMONNESS = [...SPECIES].sort(compareByRange).map(({ id }) => id);
const COMMON_IDS = IDS_BY_COMMONNESS.filter(isCommon);

interface GameSettings {
  gameId: GameId;
  poolId: PoolId;
  /** The species in the player's collection. */
  foundIds: readonly string[];
  /** By species id. */
  missCounts: Readonly<Record<string, number>>;
}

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

interface RoundPools {
  /** The answer comes from the first of these that has an unused species. */
  answerPools: string[][];
  /** The possible wrong options. The first `preferredOptionCount` are tried before the rest. */
  optionIds: string[];
  preferredOptionCount: number;
}

interface RoundPlan extends RoundPools {
  subject: Subject;
  targetContrast: number;
}

function getPools({ poolId, foundIds }: GameSettings, difficulty: number): RoundPools {
  if (poolId === 'all') {
    const poolSize = Math.round(FIRST_POOL_SIZE + (SPECIES.length - FIRST_POOL_SIZE) * difficulty ** 1.3);
    return {
      answerPools: [IDS_BY_COMMONNESS.slice(0, poolSize)],
      optionIds: IDS_BY_COMMONNESS,
      preferredOptionCount: poolSize * OPTION_POOL_RATIO,
    };
  }
  const ownIds = poolId === 'mine' ? IDS_BY_COMMONNESS.filter((id) => foundIds.includes(id)) : [];
  return {
    answerPools: [ownIds, COMMON_IDS],
    optionIds: [...new Set([...ownIds, ...COMMON_IDS])],
    preferredOptionCount: Infinity,
  };
}

function planRound(settings: GameSettings, roundIndex: number): RoundPlan {
  const difficulty = roundIndex / (ROUND_COUNT - 1);
  const partSubject = BARK_ROUND_INDEXES.includes(roundIndex) ? 'bark' : 'fruit';
  return {
    ...getPools(settings, difficulty),
    subject: settings.gameId === 'nameLeaf' ? 'foliage' : partSubject,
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
    plan.optionIds,
    (id) =>
      Math.abs(getMinContrast(speciesId, id) - plan.targetContrast) +
      (usedIds.has(id) ? REPEAT_PENALTY : 0) +
      (plan.optionIds.indexOf(id) < plan.preferredOptionCount ? 0 : MAX_CONTRAST) +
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

/** No species is the answer twice. */
export function createGame(settings: GameSettings, random: RandomSource): Game {
  const { missCounts } = settings;
  const usedIds = new Set<string>();
  const getWeight = (id: string) => 1 + WEIGHT_PER_MISS * Math.min(missCounts[id] ?? 0, MAX_COUNTED_MISSES);

  // All answers are drawn first, so that a missed species is not spent as a wrong option.
  const questions = Array.from({ length: ROUND_COUNT }, (_, roundIndex) => {
    const plan = planRound(settings, roundIndex);
    const unusedIds = plan.answerPools
      .map((ids) => ids.filter((id) => !usedIds.has(id)))
      .find((ids) => ids.length > 0);
    if (!unusedIds)
      throw new Error(`poolId "${settings.poolId}" has no unused species at roundIndex ${roundIndex}`);
    const candidateIds = shuffleIds(unusedIds, random, getWeight);
    const barkId = plan.subject === 'bark' ? candidateIds.find(hasDiagnosticBark) : undefined;
    // A small collection may have no tree whose bark makes a fair question.
    if (plan.subject === 'bark' && !barkId) plan.subject = 'fruit';
    const speciesId = barkId ?? candidateIds[0]!;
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
