import { compareByRange, getSpecies, SPECIES, type Species, type SpeciesPart } from '../catalogue/index.ts';
import { assignOrgans, getFeatureTerm, getOrganTerms, isCommon, ORGANS, type Organ } from '../guide/index.ts';
import { splitSearchWords } from '../text/index.ts';
import { describeOrgans, describeWholeTree } from './describeTraits.ts';
import { createIndex, splitQuery, STOP_WORDS } from './wordIndex.ts';

const ORGAN_PARTS: Record<Organ, SpeciesPart> = {
  leaf: 'leaf',
  stalk: 'petiole',
  bud: 'petiole',
  twig: 'petiole',
  flower: 'flower',
  fruit: 'fruit',
  seed: 'seed',
  bark: 'bark',
};

const BATCH_SIZE = 4;
const SOURCES = ['traits', 'text'] as const;
type Source = (typeof SOURCES)[number];

function getFields(organs: readonly Organ[], sources: readonly Source[]): string[] {
  return ['wholeTree', ...organs.flatMap((organ) => sources.map((source) => `${organ}:${source}`))];
}

const joinTerms = (text: string) => splitSearchWords(text).map(getFeatureTerm).join(' ');

function createDocument(species: Species): Record<string, string> {
  const descriptions = describeOrgans(species.id);
  const document: Record<string, string> = {
    id: species.id,
    wholeTree: joinTerms(describeWholeTree(species)),
  };
  for (const organ of ORGANS) {
    document[`${organ}:traits`] = joinTerms(`${organ} ${descriptions[organ]}`);
    document[`${organ}:text`] = [getFeatureTerm(organ), ...getOrganTerms(species.id, organ)].join(' ');
  }
  return document;
}

const featureIndex = createIndex(getFields(ORGANS, SOURCES));

/** Indexes `maxCount` more species ahead of the first search. Returns whether all are indexed. */
export function indexFeatureBatch(maxCount = BATCH_SIZE): boolean {
  const { documentCount } = featureIndex;
  featureIndex.addAll(SPECIES.slice(documentCount, documentCount + maxCount).map(createDocument));
  return featureIndex.documentCount === SPECIES.length;
}

/** Splits "thorns and red berries", so that the thorns are not looked for on the berries. */
function parseFeatures(queryText: string) {
  return splitQuery(queryText.replaceAll(',', ' and '))
    .join(' ')
    .split(/ (?:and|with|on)\b/)
    .flatMap((clause) => assignOrgans(splitSearchWords(clause).filter((word) => !STOP_WORDS.has(word))));
}

/** Ranks by a match with the typical traits, then by being common, then by a match with the text. */
export function matchFeatures(
  queryText: string,
  options: { prefix?: boolean; fuzzy?: number } = {},
): Species[] {
  indexFeatureBatch(Infinity);
  const features = parseFeatures(queryText);
  const searchSources = (sources: readonly Source[]) =>
    featureIndex
      .search({
        ...options,
        combineWith: 'AND',
        queries: features.map(({ term, organ }) => ({
          queries: [term],
          fields: getFields(organ ? [organ] : ORGANS, sources),
        })),
      })
      .map(({ id }) => getSpecies(id as string));

  const traitMatches = new Set(searchSources(['traits']));
  const textMatches = new Set(searchSources(['text']));
  const getScore = (species: Species) =>
    4 * Number(traitMatches.has(species)) +
    2 * Number(isCommon(species.id)) +
    Number(textMatches.has(species));
  return searchSources(SOURCES).sort(
    (first, second) => getScore(second) - getScore(first) || compareByRange(first, second),
  );
}

/** Returns the broadleaf part that shows the first organ in `queryText`, such as `fruit` for "red berries". */
export function findQueryPart(queryText: string): SpeciesPart | undefined {
  const organ = parseFeatures(queryText).find((feature) => feature.organ)?.organ;
  return organ && ORGAN_PARTS[organ];
}
