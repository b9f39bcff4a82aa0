import type { FruitTraits } from '@leafmark/domain/traits';
import { getFleshyDetailViews } from './kinds/fleshy.ts';

type DryFruitKind = Exclude<FruitTraits, { skin: string }>['kind'];

/** What each model's `addDetail` draws. */
const DETAIL_DESCRIPTIONS: Record<DryFruitKind, string> = {
  acheneBall: 'a seed ball cut in half',
  acorn: 'a ripe acorn and an empty cup',
  alderCone: 'a green cone and an old, open one',
  beakedCapsule: 'a capsule that has split open',
  birchCatkin: 'one scale of the catkin and a winged seed',
  bladderCapsule: 'one wall of the bladder, with a seed',
  bractedNutlet: 'one nut on its leafy wing',
  burr: 'a husk that has split open',
  capsuleBall: 'an old, dry seed ball',
  conker: 'a husk that has split open',
  downCapsule: 'a closed capsule and an open one',
  follicleCone: 'a seed with and without its fleshy coat',
  gumnut: 'a capsule from the side and from above',
  hazelnut: 'a ripe nut in its husk',
  hornedCapsule: 'a capsule that has split open',
  limeNut: 'one fruit from the side and from the end',
  lobedCapsule: 'a capsule that has split open',
  mast: 'a husk that has split open',
  mulberry: 'one fruit',
  pairedSamara: 'one pair of winged seeds',
  pod: 'a pod opened to show the seeds',
  samara: 'one winged seed',
  samaraCone: 'the remains of a cone in winter',
  wingedNut: 'one winged nut',
};

function describeDetail(fruit: FruitTraits): string {
  if (!('skin' in fruit)) return DETAIL_DESCRIPTIONS[fruit.kind];
  const { hasWholeView, hasSection } = getFleshyDetailViews(fruit);
  if (!hasSection) return 'one fruit';
  return hasWholeView ? 'one fruit, whole and cut in half' : 'one fruit cut in half';
}

export function describeFruitPlate(fruit: FruitTraits): string {
  return `A shoot in fruit. Beside it: ${describeDetail(fruit)}.`;
}
