import { mixColors, parseHexColor } from '../color.ts';
import { createFruitModel } from '../fruit/models.ts';
import { createSpecimen, type Specimen } from '../fruit/specimen.ts';

import type { PlateRenderer } from '../plate.ts';
import { createRandom } from '../random.ts';
import { addFigure, renderPlate, renderWithInset, Scene, type Pose } from '../scene/index.ts';
import { addArillateSeed, addShedSeed } from './appendages.ts';
import { addSeedBody } from './body.ts';
import { addSeedSection } from './section.ts';

type View = readonly [pose: Pose, addPart: (scene: Scene) => void];

const SEGMENT_COUNT = 96;

/** Each view's preferred side of the views before it: a row, or reading order on a square. */
const VIEW_SIDES = [
  [0, 0],
  [1, 0],
  [-0.4, -1],
  [1, -1],
] as const;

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

function selectViews(specimen: Specimen): View[] {
  const { seed, fruit } = specimen;
  const { shellMm } = seed;
  const addSeed = (scene: Scene) => addShedSeed(scene, specimen, SEGMENT_COUNT);
  const { addDiaspore } = createFruitModel(toDrySpecimen(specimen));
  const face: View = [
    { rotate: [-12, 0, 5], roll: seed.section === 'trigonous' && !seed.wing ? 18 : -8 },
    addSeed,
  ];
  const reverse: View = [{ rotate: [8, 0, -14], roll: 165 }, addSeed];
  const edge: View = [{ rotate: [0, 0, -5], roll: 76 }, addSeed];
  if (seed.plume) {
    const plumed: View = [{ rotate: [0, 0, 22] }, addSeed];
    return addDiaspore ? [plumed, [{ rotate: [0, 0, -8] }, addDiaspore]] : [plumed];
  }
  if (addDiaspore) {
    const second: View =
      fruit.kind === 'birchCatkin' ? reverse : [{ rotate: [0, 0, -7], roll: 160 }, addDiaspore];
    return [[{ rotate: [0, 0, 6] }, addDiaspore], second, face];
  }

  if (seed.wing)
    return [face, reverse, [{ rotate: [-25, 0, 12], roll: seed.wing.form === 'fringed' ? 20 : 58 }, addSeed]];
  if (seed.arilColor) {
    const addArillate = (scene: Scene) => addArillateSeed(scene, specimen);
    return [[{ rotate: [0, 0, 10] }, addArillate], [edge[0], addArillate], face];
  }
  const section: View | undefined = shellMm
    ? [{ rotate: [-6, 0, -4], roll: -16 }, (scene) => addSeedSection(scene, specimen, shellMm)]
    : undefined;
  if (seed.lengthMm > seed.widthMm * (section ? 2 : 1.4)) return [face, edge, section ?? reverse];
  const base: View = [{ rotate: [-62, 0, 35] }, addSeed];
  // The edge view of a round body would only repeat its face.
  if (seed.thicknessMm > seed.widthMm * 0.76 && seed.section === 'elliptic')
    return [face, section ?? [{ rotate: [40, 0, -50] }, addSeed], base];
  return [face, edge, section ?? reverse, base];
}

export const renderSeedPlate: PlateRenderer = ({ species, seed, sizePx }) => {
  const specimen = createSpecimen(species.id, createRandom(species.id, 'seed', seed));
  const scene = new Scene();
  selectViews(specimen).forEach(([pose, addPart], index) => {
    const tilt: Pose = { rotate: [0, 0, specimen.random.jitter(7)] };
    addFigure(scene, (figure) => figure.addGroup(tilt, () => figure.addGroup(pose, () => addPart(figure))), {
      side: VIEW_SIDES[index],
      gap: index === 1 ? 0.13 : 0.07,
    });
  });
  if (!specimen.seed.plume) return renderPlate(scene, sizePx);
  const detail = new Scene();
  detail.addGroup({ rotate: [0, 0, -8] }, () =>
    addSeedBody(detail, specimen, { segmentCount: SEGMENT_COUNT }),
  );
  return renderWithInset(scene, detail, sizePx, 0.46);
};
