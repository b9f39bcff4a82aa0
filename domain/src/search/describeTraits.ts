import { getGenus, isPoisonous, type Species } from '../catalogue/index.ts';
import { getBarkAppearance, getColorName, getFruitAppearance } from '../compare/index.ts';
import { getLeafRetention, getStoredEntry, isEvergreen, type Organ } from '../guide/index.ts';
import { getSpeciesTraits, type SpeciesTraits } from '../traits/index.ts';

type Phrases = (string | false | undefined)[];

/** A walker calls any fleshy fruit up to this length a berry. */
const MAX_BERRY_LENGTH_MM = 25;
const HELICOPTER_KINDS = ['pairedSamara', 'samara'];

const joinPhrases = (phrases: Phrases) => phrases.filter(Boolean).join(' ');

/** The last word of the colour's name, so that red-brown buds are not the first answer to "red buds". */
function getHueName(color: string | undefined): string | undefined {
  return color && getColorName(color).split(/[ -]/).at(-1);
}

function describeFoliage({ leaf, conifer }: SpeciesTraits): Phrases {
  if (conifer) {
    const { arrangement, form, texture, tip, scent, colorName } = conifer.foliage;
    return [
      arrangement !== 'scales' && 'needle',
      arrangement,
      form,
      texture,
      tip,
      scent,
      colorName.replace('G', ' g'),
    ];
  }
  if (!leaf) return [];
  return [
    'green',
    `${leaf.underside} underside`,
    leaf.arrangement,
    leaf.division,
    leaf.outline,
    leaf.margin,
    leaf.gloss,
    leaf.texture,
    leaf.leaflets && 'compound leaflet',
    leaf.lobes && `lobed ${leaf.lobes.tip}`,
    leaf.lengthMm[1] >= 200 && 'large big long',
    leaf.lengthMm[1] <= 60 && 'small',
  ];
}

function describeFlowers({ flower }: SpeciesTraits): Phrases {
  return (flower?.inflorescences ?? []).map((inflorescence) =>
    inflorescence.type === 'catkin' ? 'catkin' : getHueName(inflorescence.floret.petals?.color),
  );
}

function describeFruit(speciesId: string, { fruit }: SpeciesTraits): Phrases {
  const { form, groups, color, lengthMm } = getFruitAppearance(speciesId);
  const isFleshy = groups.includes('fleshy') || groups.includes('aggregate');
  const isDisc = fruit?.kind === 'samara' && fruit.wing === 'encircling';
  return [
    form,
    getHueName(color),
    isFleshy && lengthMm <= MAX_BERRY_LENGTH_MM && 'berry',
    fruit && HELICOPTER_KINDS.includes(fruit.kind) && !isDisc && 'helicopter',
  ];
}

/** Puts the typical state of each organ into words. */
export function describeOrgans(speciesId: string): Record<Organ, string> {
  const traits = getSpeciesTraits(speciesId);
  const { twig, leaf } = traits;
  const bark = getBarkAppearance(speciesId);
  const fruitPhrases = describeFruit(speciesId, traits);
  return {
    leaf: joinPhrases(describeFoliage(traits)),
    stalk: joinPhrases([leaf?.petiole.flattened && 'flat']),
    bud: joinPhrases([
      getHueName(twig?.bud.color),
      twig?.bud.surface,
      twig && (twig.arrangement === 'opposite' || twig.arrangement === 'whorled' ? 'opposite' : 'alternate'),
    ]),
    twig: joinPhrases([
      getHueName(twig?.shoot.sunColor ?? twig?.shoot.color),
      twig?.shoot.surface,
      leaf?.thorns && 'thorny spiny',
    ]),
    flower: joinPhrases(describeFlowers(traits)),
    fruit: joinPhrases(fruitPhrases),
    // Walkers call a dry fruit a seed: "winged seeds", "helicopter seeds".
    seed: joinPhrases(fruitPhrases.includes('berry') ? [] : fruitPhrases),
    bark: joinPhrases([bark.form, getHueName(bark.color)]),
  };
}

/** Words that are true of the whole tree, and so combine with any organ: "evergreen oak with prickly leaves". */
export function describeWholeTree(species: Species): string {
  return joinPhrases([
    species.commonName.split(' ').at(-1),
    getGenus(species),
    species.group,
    species.native ? 'native' : 'introduced',
    getStoredEntry(species.id).abundance,
    isEvergreen(species.id) && 'evergreen',
    getLeafRetention(species.id) !== 'evergreen' && 'deciduous',
    isPoisonous(species) && 'poisonous',
    species.toxicity === 'deadly' && 'deadly',
  ]);
}
