import {
  getPartTraits,
  getSpeciesTraits,
  type BarkTraits,
  type ConiferTraits,
  type FruitTraits,
} from '../traits/index.ts';

/** What a picture of a fruit, cone or bark shows at a glance. */
export interface Appearance {
  /** In a walker's words. It never names a tree. */
  form: string;
  /** Forms that share a group are easily mistaken for each other. */
  groups: string[];
  color: string;
}

type FormEntry = [form: string, ...groups: string[]];

const FRUIT_FORMS: Record<FruitTraits['kind'] | ConiferTraits['cone']['form'], FormEntry> = {
  berry: ['Fleshy', 'fleshy'],
  drupe: ['Fleshy', 'fleshy'],
  pome: ['Fleshy', 'fleshy'],
  fig: ['Fleshy', 'fleshy'],
  fleshySeed: ['Fleshy', 'fleshy'],
  aril: ['A fleshy cup', 'fleshy'],
  mulberry: ['Like a blackberry', 'aggregate'],
  walnut: ['A nut in a smooth husk', 'fleshy', 'husk'],
  conker: ['A glossy seed in a thick husk', 'husk'],
  burr: ['Nuts in a very spiny husk', 'husk', 'ball'],
  mast: ['Three-sided nuts in a husk', 'husk'],
  acorn: ['A nut in a scaly cup', 'acorn'],
  hazelnut: ['A nut in a leafy husk', 'leafyNut'],
  bractedNutlet: ['Nutlets on leafy wings', 'leafyNut', 'winged'],
  limeNut: ['Nutlets under a long wing', 'bract'],
  pairedSamara: ['Paired wings', 'pairedWings'],
  samara: ['Single wings', 'winged'],
  wingedNut: ['A string of winged nuts', 'winged'],
  birchCatkin: ['A scaly catkin', 'catkin', 'smallCone'],
  downCapsule: ['Capsules of fluffy seeds', 'catkin'],
  pod: ['A pod', 'pod'],
  beakedCapsule: ['A pointed capsule', 'capsule'],
  bladderCapsule: ['A papery lantern', 'capsule'],
  gumnut: ['A woody, urn-shaped capsule', 'capsule'],
  hornedCapsule: ['A three-horned capsule', 'capsule'],
  lobedCapsule: ['A four-lobed capsule', 'capsule'],
  acheneBall: ['A bristly ball', 'ball'],
  capsuleBall: ['A spiky ball', 'ball'],
  follicleCone: ['A knobbly spike', 'spike'],
  samaraCone: ['An upright spike of wings', 'spike'],
  alderCone: ['A small, woody cone', 'smallCone', 'thinScales'],
  imbricate: ['A cone with thin scales', 'thinScales', 'largeCone'],
  umbonate: ['A cone with thick, woody scales', 'largeCone'],
  peltate: ['A rounded cone with shield-shaped scales', 'smallCone'],
  valvate: ['A small cone with few scales', 'smallCone'],
  spiny: ['A huge, spiny cone', 'ball'],
};

/** Sumach's drupes are dry. */
const BRISTLY_DRUPE_FORM: FormEntry = ['A furry spike', 'spike'];

const BARK_FORMS: Record<BarkTraits['pattern'], FormEntry> = {
  smooth: ['Smooth', 'smooth'],
  fluted: ['Smooth and fluted', 'smooth'],
  wrinkled: ['Wrinkled', 'smooth'],
  banded: ['Banded', 'smooth', 'lenticels'],
  diamonds: ['Pitted with diamonds', 'smooth', 'lenticels'],
  papery: ['Papery', 'lenticels'],
  patchwork: ['Flaking in patches', 'shedding'],
  interlacing: ['Criss-crossing ridges', 'ridged'],
  furrowed: ['Furrowed', 'ridged', 'cracked'],
  spiral: ['Spiralling ridges', 'ridged'],
  corky: ['Corky ridges', 'ridged', 'cracked'],
  blocky: ['Cracked into blocks', 'cracked'],
  plated: ['Broad plates', 'cracked', 'shedding'],
  scaly: ['Scaly', 'cracked', 'shedding'],
  shaggy: ['Shaggy', 'ridged', 'shedding'],
  fibrous: ['Stringy', 'ridged'],
};

/** A conifer's fruit is its cone. */
export function getFruitAppearance(speciesId: string): Appearance & { lengthMm: number } {
  const { conifer, fruit } = getSpeciesTraits(speciesId);
  const cone = conifer?.cone;
  const { kind, color, lengthMm } = cone
    ? { kind: cone.form, color: cone.color, lengthMm: (cone.lengthMm[0] + cone.lengthMm[1]) / 2 }
    : getPartTraits(speciesId, 'fruit');
  const [form, ...groups] =
    fruit?.kind === 'drupe' && fruit.skin === 'bristly' ? BRISTLY_DRUPE_FORM : FRUIT_FORMS[kind];
  return { form, groups, color, lengthMm };
}

export function getBarkAppearance(speciesId: string): Appearance {
  const { pattern, color } = getPartTraits(speciesId, 'bark');
  const [form, ...groups] = BARK_FORMS[pattern];
  return { form, groups, color };
}

export function areFormsDistinct(first: Appearance, second: Appearance): boolean {
  return !first.groups.some((group) => second.groups.includes(group));
}

export function getSizeRatio(firstSize: number, secondSize: number): number {
  return Math.max(firstSize / secondSize, secondSize / firstSize);
}
