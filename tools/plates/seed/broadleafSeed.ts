import { mixColors, parseHexColor } from '../color.ts';
import { createFruitModel } from '../fruit/models.ts';
import type { Specimen } from '../fruit/specimen.ts';
import type { Scene } from '../scene/index.ts';
import { addArillateSeed, addShedSeed } from './appendages.ts';
import { addSeedBody } from './body.ts';
import { addSeedSection } from './section.ts';
import { SEGMENT_COUNT, type SeedPlateContent, type SeedView } from './view.ts';

function toDrySpecimen(specimen: Specimen): Specimen {
  const { fruit, seed } = specimen;
  if (!seed.dryFruitColor) return specimen;
  const color = parseHexColor(seed.dryFruitColor);
  const cluster = { ...fruit.cluster, stalkColor: seed.color };
  const dryFruit =
    fruit.kind === 'pairedSamara' ? { ...fruit, cluster, nutletColor: seed.color } : { ...fruit, cluster };
  return {
    ...specimen,
    fruit: dryFruit,
    color,
    flushColor: mixColors(color, parseHexColor(seed.color), 0.7),
  };
}

export function selectBroadleafContent(specimen: Specimen): SeedPlateContent {
  const { seed, fruit } = specimen;
  const { shellMm } = seed;
  const addSeed = (scene: Scene) => addShedSeed(scene, specimen, SEGMENT_COUNT);
  const { addDiaspore } = createFruitModel(toDrySpecimen(specimen));
  const face: SeedView = [
    { rotate: [-12, 0, 5], roll: seed.section === 'trigonous' && !seed.wing ? 18 : -8 },
    addSeed,
  ];
  const reverse: SeedView = [{ rotate: [8, 0, -14], roll: 165 }, addSeed];
  const edge: SeedView = [{ rotate: [0, 0, -5], roll: 76 }, addSeed];
  if (seed.plume) {
    const plumed: SeedView = [{ rotate: [0, 0, 22] }, addSeed];
    return {
      views: addDiaspore ? [plumed, [{ rotate: [0, 0, -8] }, addDiaspore]] : [plumed],
      caption: `A seed with and without its hairs${addDiaspore ? ', and an open capsule' : ''}.`,
      addDetail: (scene) =>
        scene.addGroup({ rotate: [0, 0, -8] }, () =>
          addSeedBody(scene, specimen, { segmentCount: SEGMENT_COUNT }),
        ),
    };
  }
  if (addDiaspore) {
    const diaspore: SeedView = [{ rotate: [0, 0, 6] }, addDiaspore];
    if (fruit.kind === 'birchCatkin')
      return {
        views: [diaspore, reverse, face],
        caption: 'A three-lobed catkin scale, and both sides of a winged seed.',
      };
    return {
      views: [diaspore, [{ rotate: [0, 0, -7], roll: 160 }, addDiaspore], face],
      caption: 'Both sides of the winged fruit as it falls, and the seed without the wing.',
    };
  }

  const subject = `The ${seed.kind === 'nutlet' ? 'seed' : seed.kind}`;
  const caption = `${subject} from different sides${shellMm ? ', and cut open' : ''}.`;
  if (seed.wing) {
    const oblique: SeedView = [
      { rotate: [-25, 0, 12], roll: seed.wing.form === 'fringed' ? 20 : 58 },
      addSeed,
    ];
    return { views: [face, reverse, oblique], caption };
  }
  if (seed.arilColor) {
    const addArillate = (scene: Scene) => addArillateSeed(scene, specimen);
    return {
      views: [[{ rotate: [0, 0, 10] }, addArillate], [edge[0], addArillate], face],
      caption: `${subject} from two sides in its fleshy coat, and without it.`,
    };
  }
  const section: SeedView | undefined = shellMm
    ? [{ rotate: [-6, 0, -4], roll: -16 }, (scene) => addSeedSection(scene, specimen, shellMm)]
    : undefined;
  if (seed.lengthMm > seed.widthMm * (section ? 2 : 1.4))
    return { views: [face, edge, section ?? reverse], caption };
  const base: SeedView = [{ rotate: [-62, 0, 35] }, addSeed];
  // The edge view of a round body would only repeat its face.
  if (seed.thicknessMm > seed.widthMm * 0.76 && seed.section === 'elliptic')
    return { views: [face, section ?? [{ rotate: [40, 0, -50] }, addSeed], base], caption };
  return { views: [face, edge, section ?? reverse, base], caption };
}
