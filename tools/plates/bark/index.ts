import { getPartTraits, type BarkTraits } from '@leafmark/domain/traits';
import type { PlateArtwork, PlateRenderer } from '../plate.ts';
import { createRandom, type Random } from '../random.ts';
import { addEpiphytes } from './epiphytes.ts';
import { createPlateSampler, createRidgeSampler } from './fissures.ts';
import { shadeSurface } from './lighting.ts';
import { addBlisters, addBranchScar, addLenticels, addSplits } from './marks.ts';
import { addRhytidome } from './rhytidome.ts';
import { addSecondStem } from './secondStem.ts';
import { addCurls, addPatches, addScales } from './shedding.ts';
import { addCrazing, addSkin, addStreaks, addWrinkles } from './skin.ts';
import { createSurface, isRough } from './surface.ts';
import { addThornClusters } from './thorns.ts';

const SECOND_STEM_CAPTIONS = {
  young: 'Left: a mature trunk. Right: the smooth bark of a young tree.',
  upper: 'Left: the foot of the trunk. Right: the upper trunk and branches.',
};

function renderStem(traits: BarkTraits, random: Random, sizePx: number): PlateArtwork {
  const surface = createSurface(traits, random, sizePx);
  addSkin(surface);
  if (!isRough(traits)) addCrazing(surface);
  if (traits.streaks) addStreaks(surface, traits.streaks);
  if (traits.wrinkles) addWrinkles(surface, traits.wrinkles);
  if (traits.patches) addPatches(surface, traits.patches);
  if (traits.ridges) addRhytidome(surface, createRidgeSampler(surface, traits.ridges));
  if (traits.plates) addRhytidome(surface, createPlateSampler(surface, traits.plates));
  if (traits.scales) addScales(surface, traits.scales);
  if (traits.lenticels) addLenticels(surface, traits.lenticels);
  if (traits.blisters) addBlisters(surface, traits.blisters);
  if (traits.curls) addCurls(surface, traits.curls);
  if (traits.splits) addSplits(surface, traits.splits);
  for (let scarIndex = 0; scarIndex < (traits.branchScarCount ?? 0); scarIndex++) addBranchScar(surface);
  addEpiphytes(surface);
  if (traits.thornLengthMm) addThornClusters(surface, traits.thornLengthMm);
  return { pixels: shadeSurface(surface), pxPerMm: surface.pxPerMm };
}

export const renderBarkPlate: PlateRenderer = ({ species, seed, sizePx }) => {
  const traits = getPartTraits(species.id, 'bark');
  const { secondStem, stemDiameterMm } = traits;
  const random = createRandom(species.id, 'bark', seed);
  const artwork = renderStem(traits, random, sizePx);
  if (!secondStem)
    return { ...artwork, caption: `The bark of a stem ${Math.round(stemDiameterMm / 10)} cm thick.` };
  addSecondStem(artwork.pixels, renderStem({ ...secondStem, stemDiameterMm }, random, sizePx).pixels, sizePx);
  return { ...artwork, caption: SECOND_STEM_CAPTIONS[secondStem.stage] };
};
