import { mixColors, parseHexColor, scaleColor } from '../color.ts';
import { getMidpoint } from '../interpolation.ts';
import type { CaptionedArtwork, PlateRequest } from '../plate.ts';
import {
  add,
  addFigure,
  getDirection,
  getLength,
  getTangent,
  renderPlate,
  scale,
  subtract,
  type Vec3,
} from '../scene/index.ts';
import { addBackgroundFoliage, shortenFoliage } from './background.ts';
import { createAxis, growSpray, isFeathery } from './branching.ts';
import { addCone } from './cone.ts';
import type { ConeSpec, ConeTraits } from './coneBody.ts';
import { addShoot } from './shoot.ts';
import { createSpecimen, type Specimen } from './specimen.ts';
import { addStem } from './wood.ts';

/** Cones shorter than this are shown in a group on their spray. */
const MAX_GROUPED_CONE_MM = 18;

function getRipeOpenness(cone: ConeTraits): number {
  if (cone.disintegrates) return 0.04;
  if (cone.form === 'peltate') return cone.scaleCount > 30 || cone.umbo === 'flat' ? 0.4 : 0.8;
  if (cone.form !== 'imbricate') return 1;
  if (cone.umbo === 'terminal') return 1.15;
  return cone.scaleCount > 100 ? 0.26 : 0.55;
}

export function createConeSpec({ traits: { cone }, random }: Specimen, isRipe: boolean): ConeSpec {
  const sizeRatio = random.sampleRange(0.95, 1.05) * (isRipe ? 1 : 0.86);
  return {
    cone,
    lengthMm: getMidpoint(cone.lengthMm) * sizeRatio,
    widthMm: cone.widthMm * sizeRatio,
    color: parseHexColor(isRipe ? cone.color : cone.unripeColor),
    openness: isRipe ? getRipeOpenness(cone) : 0,
  };
}

/** Adds a stalk from `start` and the cone on it, which leans to the viewer to clear the foliage. */
function addStalkedCone(specimen: Specimen, spec: ConeSpec, start: Vec3, toward: Vec3): void {
  const { cone, shoot } = specimen.traits;
  const stalk = createAxis(
    start,
    add(toward, [0, cone.stalkMm > spec.lengthMm ? 1.1 : 0, 0.7]),
    cone.stalkMm + 0.1 * spec.widthMm,
    scale(toward, 2),
  );
  const color = mixColors(parseHexColor(shoot.color), scaleColor(spec.color, 0.8), 0.5);
  addStem(specimen, {
    ...stalk,
    diameterMm: Math.min(0.18 * spec.widthMm, 0.5 + 0.085 * spec.widthMm),
    color,
  });
  specimen.scene.addGroup(
    {
      at: stalk.getCurvePoint(0.85),
      toward,
      roll: cone.oblique || cone.curved ? 0 : specimen.random.sampleRange(20, 70),
    },
    () => addCone(specimen, spec),
  );
}

function addConeGroup(specimen: Specimen): void {
  const { traits, random } = specimen;
  const coneMm = getMidpoint(traits.cone.lengthMm);
  const axes = growSpray(
    specimen,
    24 + 3.1 * coneMm + (traits.foliage.form === 'scale' ? 5 * traits.foliage.widthMm : 0),
  );
  addBackgroundFoliage(specimen, () => axes.forEach((axis) => addShoot(specimen, axis)));
  const centers: Vec3[] = [];
  for (let attempt = 0; attempt < 200 && centers.length < (traits.cone.widthMm > 9 ? 4 : 7); attempt++) {
    const axis = random.pickItem(axes.filter(({ order }) => order < 2));
    const t = random.sampleRange(0.22, 0.92);
    const outward = getDirection(
      traits.cone.carriage === 'erect' ? 50 : 125,
      (centers.length % 2 ? 1 : -1) * random.sampleRange(25, 60),
    );
    const toward = traits.cone.form === 'aril' ? outward : add(outward, getTangent(axis.getCurvePoint, t));
    const center = add(axis.getCurvePoint(t), [toward[0] * coneMm * 0.6, toward[1] * coneMm * 0.4, 0]);
    if (
      centers.some(
        (other) => getLength(subtract(other, center)) < 1.2 * Math.sqrt(coneMm * traits.cone.widthMm),
      )
    )
      continue;
    addStalkedCone(
      specimen,
      createConeSpec(specimen, centers.length % 3 !== 2),
      axis.getCurvePoint(t),
      toward,
    );
    centers.push(center);
  }
}

function addPineCones(specimen: Specimen): void {
  const { cone, foliage } = specimen.traits;
  const coneMm = getMidpoint(cone.lengthMm);
  const twig = createAxis([0, 0, 0], [1, 0.3, 0], 22 + 0.24 * coneMm, [0, -0.15, 0]);

  const sparseFoliage = {
    ...shortenFoliage(foliage),
    nodesPerCm: foliage.nodesPerCm * 0.9,
    divergenceDeg: 25,
  };
  addBackgroundFoliage(specimen, () =>
    addShoot({ ...specimen, traits: { ...specimen.traits, foliage: sparseFoliage } }, twig, 0.55),
  );
  const ripe = createConeSpec(specimen, true);
  // Large, oblique and prickly cones stay closed on the branch for years after they turn brown.
  const staysClosed = cone.form === 'umbonate' && (cone.oblique ?? coneMm > 100);
  const attached = staysClosed ? { ...ripe, openness: 0 } : createConeSpec(specimen, false);
  addStalkedCone(specimen, attached, twig.getCurvePoint(0.36), [
    cone.carriage === 'pendent' ? -0.16 : -0.3,
    -1,
    0.15,
  ]);
  addFigure(
    specimen.scene,
    (scene) =>
      scene.addGroup(
        { rotate: [cone.form === 'umbonate' ? 16 : 4, 0, cone.form === 'umbonate' ? -14 : 186] },
        () => addCone({ ...specimen, scene }, ripe),
      ),
    { side: [0.5, -0.6] },
  );
}

function addConePair(specimen: Specimen): void {
  const { cone, foliage, shoot } = specimen.traits;
  const direction = cone.carriage === 'erect' ? 1 : -1;
  const twigMm = Math.max(2.45 * cone.widthMm, 1.05 * getMidpoint(cone.lengthMm), 48);
  // Cones grow on stouter twigs than the leafy shoot that the traits describe.
  const traits = {
    ...specimen.traits,
    foliage: shortenFoliage(foliage),
    shoot: { ...shoot, diameterMm: Math.max(shoot.diameterMm, cone.disintegrates ? 0.11 * cone.widthMm : 0) },
  };
  const isBranched = foliage.form === 'scale' || foliage.form === 'awl';
  const axes = growSpray(specimen, twigMm).filter(({ order }) => isBranched || order === 0);
  const twig = axes[0]!;
  specimen.scene.addGroup({ rotate: [0, 0, -74] }, () => {
    addBackgroundFoliage(specimen, () => {
      if (!isFeathery(foliage)) return axes.forEach((axis) => addShoot({ ...specimen, traits }, axis));
      addStem(specimen, { ...twig, diameterMm: shoot.diameterMm * 1.2 });
      addShoot(
        { ...specimen, traits },
        createAxis(twig.getCurvePoint(0.12), [-0.75, 1, -0.4], twigMm, [0.3, 0, 0], 1),
      );
    });
    addStalkedCone(specimen, createConeSpec(specimen, true), twig.getCurvePoint(0.26), [
      -direction,
      0.26 * direction - 0.08,
      0.26,
    ]);
    addStalkedCone(
      specimen,
      createConeSpec(specimen, false),
      twig.getCurvePoint(isFeathery(foliage) ? 0.86 : 0.76),
      [-direction, 0.26 * direction + 0.08, 0.26],
    );
  });
}

function addTerminalCone(specimen: Specimen): void {
  const twig = createAxis([0, 0, 0], [0.6, 1, 0], 0.8 * specimen.traits.cone.widthMm, [-0.4, 0.3, 0]);
  addShoot(specimen, twig);
  addStalkedCone(specimen, createConeSpec(specimen, true), twig.getCurvePoint(0.9), [0.15, 1, 0.2]);
}

/** Returns the plate's caption. */
function addCones(specimen: Specimen): string {
  const { cone, foliage } = specimen.traits;
  if (cone.form === 'spiny') {
    addTerminalCone(specimen);
    return 'A female cone at the tip of a branch.';
  }
  if (foliage.attachment === 'sheath') {
    addPineCones(specimen);
    return 'A closed cone on its twig. Beside it: a ripe, open cone.';
  }
  if (getMidpoint(cone.lengthMm) < MAX_GROUPED_CONE_MM) {
    specimen.scene.addGroup({ rotate: [0, 0, -35] }, () => addConeGroup(specimen));
    return `A spray with ripe and unripe ${cone.form === 'aril' || cone.form === 'berry' ? 'fruit' : 'cones'}.`;
  }
  addConePair(specimen);
  return 'Left: a ripe cone. Right: an unripe one.';
}

export function renderConePlate(request: PlateRequest): CaptionedArtwork {
  const specimen = createSpecimen(request, 'cone', 2);
  const caption = addCones(specimen);
  return { ...renderPlate(specimen.scene, request.sizePx), caption };
}
