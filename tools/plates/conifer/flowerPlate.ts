import { mixColors, parseHexColor, scaleColor, type Rgb } from '../color.ts';
import { lerp } from '../interpolation.ts';
import type { CaptionedArtwork, PlateRequest } from '../plate.ts';
import {
  createOutline,
  getDirection,
  getTangent,
  GOLDEN_ANGLE_DEGREES,
  renderWithInset,
  type Pose,
} from '../scene/index.ts';
import { addBackgroundFoliage, shortenFoliage } from './background.ts';
import { createAxis, growSpray } from './branching.ts';
import { addCone } from './cone.ts';

import { addRosette } from './needleGroups.ts';
import { addShoot } from './shoot.ts';
import { createSpecimen, type Specimen } from './specimen.ts';
import { addBudScales, addScalyBody, addStem, BUD_SCALE_COLOR } from './wood.ts';
import { addYoungCone } from './youngCone.ts';

const POLLEN_COLOR: Rgb = [0.9, 0.78, 0.36];
const NEW_SHOOT_COLOR: Rgb = [0.62, 0.7, 0.38];

function addPollenCone(specimen: Specimen, pose: Pose, sizeRatio = 1): void {
  const { pollenCone, foliage, cone } = specimen.traits;
  const lengthMm = pollenCone.lengthMm * sizeRatio * specimen.random.sampleRange(0.88, 1.1);
  const widthMm = pollenCone.widthMm * sizeRatio;
  const color = scaleColor(parseHexColor(pollenCone.color), specimen.random.sampleRange(1.02, 1.14));
  // The pine family has many minute pollen scales; the cypress family has a dozen or two.
  const isCoarse = foliage.attachment === 'decurrent' || foliage.attachment === 'jointed';
  const scalesAround = isCoarse ? (foliage.form === 'scale' ? 3 : 4) : 9;
  specimen.scene.addGroup(pose, () => {
    if (cone.form === 'spiny') {
      const catkin = {
        ...cone,
        shape: 'fusiform',
        color: pollenCone.color,
        unripeColor: pollenCone.color,
        scaleCount: 300,
      } as const;
      return addCone(specimen, { cone: catkin, lengthMm, widthMm, color, openness: 0 });
    }
    if (!isCoarse) addBudScales(specimen, widthMm * 0.66);
    specimen.scene.addGroup({ at: [0, isCoarse ? 0 : widthMm * 0.35, 0] }, () =>
      addScalyBody(specimen, {
        lengthMm,
        widthMm,
        scalesAround,
        color,
        getOutlineWidth: createOutline(0.45, 0.36, lengthMm > 3 * widthMm ? 0.36 : 0.46),
        scalesAlong: (0.5 * scalesAround * lengthMm) / widthMm,
        gapColor: scaleColor(mixColors(color, POLLEN_COLOR, isCoarse ? 0.1 : 0.45), 0.78),
        gloss: 0.08,
        segments: [36, 40],
      }),
    );
  });
}

function addCandle(specimen: Specimen, lengthMm: number): void {
  const widthMm = specimen.traits.shoot.diameterMm * 1.25;
  addScalyBody(specimen, {
    lengthMm,
    widthMm,
    getOutlineWidth: createOutline(0.6, 0.1, 0.3),
    scalesAround: 5,
    scalesAlong: (1.3 * lengthMm) / widthMm,
    color: NEW_SHOOT_COLOR,
    gapColor: BUD_SCALE_COLOR,
    gloss: 0.15,
    segments: [30, 90],
  });
}

function addPineCluster(specimen: Specimen): void {
  const { scene, traits } = specimen;
  const { pollenCone, shoot } = traits;
  const [minNeedleMm] = traits.foliage.lengthMm;
  const clusterMm = pollenCone.widthMm * (6 + minNeedleMm / 30);

  const foliage = {
    ...shortenFoliage(traits.foliage),
    posture: 'radial' as const,
    divergenceDeg: minNeedleMm > 60 ? 22 : 42,
    nodesPerCm: minNeedleMm > 60 ? 2.6 : 6,
  };
  const twigMm = 24 + 0.12 * minNeedleMm;
  // The old shoot leans away, which keeps its needles behind the cluster.
  scene.addGroup({ rotate: [-24, 0, 0] }, () =>
    addBackgroundFoliage(specimen, () =>
      addShoot(
        { ...specimen, traits: { ...traits, foliage, shoot: { ...shoot, bud: undefined } } },
        createAxis([0, -twigMm, 0], [0, 1, 0], twigMm + 1, [0, 0, 0]),
        0.2,
      ),
    ),
  );
  addCandle(specimen, clusterMm * 1.6 + pollenCone.lengthMm);
  const coneCount = Math.round((7 * clusterMm) / pollenCone.widthMm);
  for (let index = 0; index < coneCount; index++) {
    const fraction = index / coneCount;
    const toward = getDirection(
      lerp(80, 35, fraction) + specimen.random.sampleJitter(6),
      index * GOLDEN_ANGLE_DEGREES,
    );
    addPollenCone(
      specimen,
      {
        at: [
          toward[0] * shoot.diameterMm * 0.5,
          3 + fraction * clusterMm,
          toward[2] * shoot.diameterMm * 0.5,
        ],
        toward,
      },
      1 - 0.2 * fraction ** 3,
    );
  }
}

function addCatkins(specimen: Specimen): void {
  const { random, traits } = specimen;
  const twig = createAxis([0, 0, 0], [1, 0.25, 0], 62, [0, -0.4, 0]);
  addStem(specimen, { ...twig, diameterMm: traits.shoot.diameterMm * 1.3 });
  for (const start of [0.4, 0.66, 0.85, 1]) {
    const catkin = createAxis(
      twig.getCurvePoint(start),
      [2.4 * (start - 0.7), -0.35, 0.1],
      random.sampleRange(68, 92) - 22 * start,
      [0, -3.5, 0],
    );
    addStem(specimen, { ...catkin, diameterMm: 1 });
    const coneCount = Math.round((2.2 * catkin.lengthMm) / traits.pollenCone.lengthMm);
    for (let index = 0; index < coneCount; index++) {
      const t = lerp(0.12, 1, (traits.foliage.opposite ? index & ~1 : index) / coneCount);
      const azimuthDeg = traits.foliage.opposite
        ? (index >> 1) * 90 + index * 180 + 20
        : index * GOLDEN_ANGLE_DEGREES;
      addPollenCone(
        specimen,
        { at: catkin.getCurvePoint(t), toward: getDirection(random.sampleRange(112, 135), azimuthDeg) },
        1.1 - 0.3 * t * t,
      );
    }
  }
}

function addSpurCones(specimen: Specimen): void {
  const { scene, traits } = specimen;
  if (!traits.foliage.deciduous) {
    const twig = createAxis([0, 0, 0], [1, 0.2, 0], 1.7 * traits.pollenCone.lengthMm, [0, -0.1, 0]);
    addBackgroundFoliage(specimen, () => addShoot(specimen, twig));
    for (const t of [0.22, 0.52, 0.82])
      addPollenCone(specimen, { at: twig.getCurvePoint(t), toward: [(t - 0.5) * 0.5, 1, 0.5] });
    return;
  }
  // A larch flowers as its needles break, with the pollen cones beneath the twig.
  const twig = createAxis([0, 0, 0], [1, 0.9, 0], 58, [0.2, 0, 0]);
  addStem(specimen, { ...twig, diameterMm: traits.shoot.diameterMm });
  for (const t of [0.14, 0.32, 0.5, 0.68, 0.86])
    addPollenCone(specimen, {
      at: twig.getCurvePoint(t),
      toward: [specimen.random.sampleRange(0.2, 0.9), -1, 0.4],
    });
  for (const t of [0.24, 0.6, 0.97])
    scene.addGroup({ at: twig.getCurvePoint(t), toward: [t - 0.9, 1, 0.2] }, () =>
      addRosette(specimen, 0.36),
    );
}

function addFloweringSpray(specimen: Specimen): void {
  const { scene, traits, random } = specimen;
  const { pollenCone, foliage } = traits;
  const isAxillary = pollenCone.position === 'axillary';
  const spray = { ...specimen, traits: { ...traits, foliage: shortenFoliage(foliage) } };
  const axes = growSpray(
    spray,
    foliage.form === 'scale' ? 25 * foliage.widthMm : (isAxillary ? 30 : 50) + 3.2 * pollenCone.lengthMm,
  );
  // Pollen cones hang beneath a flat shoot, so that shoot is shown from below.
  const showsUnderside =
    isAxillary && foliage.form === 'flat' && foliage.posture !== 'radial' && foliage.attachment !== 'peg';
  scene.addGroup(
    { scale: [1, 1, foliage.form === 'scale' || foliage.form === 'awl' ? 1 : showsUnderside ? -0.5 : 0.45] },
    () => axes.forEach((axis) => addShoot(spray, axis)),
  );
  for (const axis of axes) {
    if (!isAxillary) {
      if (axes.length < 12 || random.next() < 0.7)
        addPollenCone(specimen, { at: axis.getCurvePoint(0.99), toward: getTangent(axis.getCurvePoint, 1) });
      continue;
    }
    const coneCount = Math.round(
      (axis.lengthMm * (foliage.attachment === 'peg' ? 0.36 : 1)) / pollenCone.widthMm,
    );
    for (let index = 0; index < coneCount; index++) {
      const t = lerp(0.96, foliage.form === 'awl' ? 0.7 : 0.3, index / coneCount);
      scene.addGroup({ at: axis.getCurvePoint(t), toward: getTangent(axis.getCurvePoint, t) }, () =>
        addPollenCone(specimen, {
          at: [0, 0, 1],
          toward: getDirection(random.sampleRange(48, 68), (index % 2 ? 1 : -1) * random.sampleRange(35, 70)),
        }),
      );
    }
  }
}

function addTerminalCluster(specimen: Specimen): void {
  const twig = createAxis([0, 0, 0], [1, -0.1, 0], 1.3 * specimen.traits.pollenCone.lengthMm, [0, -0.7, 0]);
  addShoot(specimen, twig);
  for (const x of [-0.55, 0.3, 1.6])
    addPollenCone(specimen, { at: twig.getCurvePoint(1), toward: [x, -1, 0.3] });
}

/** Shows the pollen cones on their shoot, with a young seed cone as the inset. */
export function renderConiferFlowerPlate(request: PlateRequest): CaptionedArtwork {
  const specimen = createSpecimen(request, 'pollen cones', 2);
  const { scene, traits } = specimen;
  const { position } = traits.pollenCone;
  if (position === 'catkin') addCatkins(specimen);
  else if (position === 'spur') addSpurCones(specimen);
  else if (traits.cone.form === 'spiny') addTerminalCluster(specimen);
  else
    scene.addGroup({ rotate: [0, 0, -25] }, () =>
      position === 'shootBase' ? addPineCluster(specimen) : addFloweringSpray(specimen),
    );
  const detail = createSpecimen(request, 'young cone', 3);
  addYoungCone(detail);
  const female = traits.cone.form === 'aril' ? 'a female flower' : 'a young female cone';
  const caption = `A shoot with male cones, which shed pollen. Beside it: ${female}.`;
  return { ...renderWithInset(scene, detail.scene, request.sizePx), caption };
}
