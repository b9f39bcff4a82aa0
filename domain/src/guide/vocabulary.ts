import { stemmer } from 'stemmer';

/** What a descriptive word can be about. A conifer's needles are its `leaf`, and its cones its `fruit`. */
export type Organ = 'leaf' | 'stalk' | 'bud' | 'twig' | 'flower' | 'fruit' | 'seed' | 'bark';

const ORGAN_NOUNS: Record<Organ, string> = {
  leaf: 'leaf leaflet needle lobe underside',
  stalk: 'stalk',
  bud: 'bud',
  twig: 'twig',
  flower: 'flower catkin',
  fruit: 'fruit berry cone nut pod acorn husk capsule helicopter ball',
  seed: 'seed',
  bark: 'bark',
};

/** The first word of each group stands for the rest. */
const SYNONYM_GROUPS = [
  'leaf leaves foliage',
  'underside underneath',
  'stalk petiole',
  'twig shoot branch stem',
  'flower blossom petal',
  'bark trunk',
  'cone pinecone fircone',
  'helicopter key samara spinner whirligig propeller',
  'ball globe pompom bobble',
  'red reddish scarlet crimson',
  'white whitish cream creamy ivory',
  'black blackish sooty',
  'grey gray greyish',
  'silver silvery',
  'green greenish',
  'blue bluish',
  'brown brownish russet',
  'yellow yellowish gold golden',
  'pink pinkish magenta',
  'purple purplish mauve violet',
  'thorn thorny',
  'spine spiny spinose spiky spikey prickle prickly',
  'hairy hair downy furry fuzzy woolly velvety felted silky',
  'fluffy fluff cotton cottony',
  'glossy shiny shining polished',
  'sticky gummy resinous',
  'toothed teeth tooth serrated serrulate biserrate dentate jagged',
  'untoothed entire',
  'wavy sinuate',
  'round circular orbicular',
  'oval ovate obovate elliptic',
  'narrow linear lanceolate oblanceolate',
  'heart cordate',
  'triangular triangle deltoid',
  'hand palmate',
  'pointed pointy',
  'peeling flaking flaky shredding',
  'furrowed fissured ridged',
  'striped stripy banded',
  'scented fragrant aromatic smell smelly',
  'paired pair two 2',
  'three 3',
  'five 5',
  'poisonous toxic',
  'conifer coniferous',
  'broadleaf broadleaves',
];

const canonicalTerms = new Map(
  SYNONYM_GROUPS.flatMap((group) => {
    const stems = group.split(' ').map(stemmer);
    return stems.map((stem) => [stem, stems[0]!] as const);
  }),
);

const termsByWord = new Map<string, string>();

/** Reduces a lower-case word to the form that its plural and its synonyms share. */
export function getFeatureTerm(word: string): string {
  let term = termsByWord.get(word);
  if (term === undefined) {
    const stem = stemmer(word);
    termsByWord.set(word, (term = canonicalTerms.get(stem) ?? stem));
  }
  return term;
}

export const ORGANS = Object.keys(ORGAN_NOUNS) as Organ[];

const organsByTerm = new Map(
  ORGANS.flatMap((organ) =>
    ORGAN_NOUNS[organ].split(' ').map((noun) => [getFeatureTerm(noun), organ] as const),
  ),
);

/** Assigns each word to the next organ named, or else the last: "black buds on grey twigs", "bark is white". */
export function assignOrgans(words: readonly string[]): { term: string; organ: Organ | undefined }[] {
  const terms = words.map(getFeatureTerm);
  const organs = terms.map((term) => organsByTerm.get(term));
  const remainingOrgans = organs.filter((organ) => organ !== undefined);
  return terms.map((term, index) => ({
    term,
    organ: organs[index] && remainingOrgans.length > 1 ? remainingOrgans.shift() : remainingOrgans[0],
  }));
}
