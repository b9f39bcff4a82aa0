import type { ConiferTraits } from '@leafmark/domain/traits';
import { getMidpoint } from '../interpolation.ts';
import type { CaptionedArtwork, PlateArtwork, PlateRequest } from '../plate.ts';
import { addFigure, getDirection, renderPlate, renderScene, renderWithInset, scale } from '../scene/index.ts';
import { createAxis, growSpray, isFeathery } from './branching.ts';
import { addNeedle, pickLeafColor } from './needle.ts';
import { addBundle, addRosette } from './needleGroups.ts';
import { addAttachedNeedle, addShoot } from './shoot.ts';
import { createSpecimen, type Specimen } from './specimen.ts';
import { addStem } from './wood.ts';

function getSprayLengthMm({ foliage }: ConiferTraits): number {
  const leafMm = getMidpoint(foliage.lengthMm);
  if (foliage.form === 'scale') return 34 + (foliage.pectinate ? 29 : 38) * foliage.widthMm;
  if (foliage.form === 'triangular') return 7.5 * leafMm;
  if (foliage.attachment === 'sheath') return 95 + 0.4 * leafMm;
  if (isFeathery(foliage)) return 45 + 5.8 * leafMm;
  if (foliage.attachment === 'decurrent' || foliage.attachment === 'jointed') return 85 + 2.6 * leafMm;
  return foliage.lengthMm[0] < 10 ? 8 * leafMm : 28 + 4.4 * leafMm;
}

function addSpray(specimen: Specimen, lengthRatio: number): void {
  const { attachment, posture } = specimen.traits.foliage;
  const isPine = attachment === 'sheath';
  const tiltDeg = posture === 'drooping' ? (isPine ? -72 : -115) : posture === 'flatSprays' ? -10 : -32;
  specimen.scene.addGroup({ rotate: [0, 0, tiltDeg] }, () => {
    for (const axis of growSpray(specimen, getSprayLengthMm(specimen.traits) * lengthRatio)) {
      addShoot(specimen, axis, isPine ? 0.22 : undefined);
    }
  });
}

/** Adds a piece of shoot with three needles, which shows their attachment, tips and undersides. */
function addNeedleDetail(specimen: Specimen): void {
  const { foliage, shoot } = specimen.traits;
  const lengthMm = Math.min(getMidpoint(foliage.lengthMm), 1.25 * foliage.lengthMm[0] + 4);
  const axis = createAxis([0, 0, 0], [0, 1, 0], lengthMm * 0.62, [0, 0, 0]);
  addStem(specimen, { ...axis, diameterMm: shoot.diameterMm * 0.85 });
  for (const [index, polarDeg] of [76, 60, 44].entries()) {
    const [x, , z] = scale(getDirection(90, 55), shoot.diameterMm * 0.4);
    specimen.scene.addGroup(
      {
        at: [x, axis.lengthMm * (0.2 + 0.27 * index), z],
        toward: getDirection(polarDeg, 78),
        facing: [-0.2, 0.2, index === 2 ? 1 : -1],
      },
      () =>
        addAttachedNeedle(specimen, { lengthMm, immaturity: 0.2, sweep: specimen.random.sampleJitter(0.05) }),
    );
  }
}

/** Shows whether needles are opposite or alternate, which separates dawn redwood from swamp cypress. */
function addArrangementDetail(specimen: Specimen): void {
  const { foliage, shoot } = specimen.traits;
  const [lengthMm] = foliage.lengthMm;
  const axis = createAxis([0, 0, 0], [0, 1, 0], 7.5 * foliage.widthMm, [0, 0, 0]);
  addStem(specimen, { ...axis, diameterMm: shoot.diameterMm * 0.4, color: pickLeafColor(specimen, 1) });
  for (let index = 0; index < 6; index++) {
    const at = axis.getCurvePoint(0.15 + 0.135 * (foliage.opposite ? index & ~1 : index));
    const toward = getDirection(foliage.divergenceDeg, index % 2 ? 90 : -90);
    specimen.scene.addGroup({ at, toward }, () =>
      addNeedle(specimen, { lengthMm, immaturity: 0.2, sweep: specimen.random.sampleJitter(0.04) }),
    );
  }
}

/** Returns the detail's description for the caption. */
function addFoliageDetail(specimen: Specimen): string {
  const { scene } = specimen;
  const { form, attachment, widthMm, lengthMm } = specimen.traits.foliage;
  if (form === 'scale') {
    scene.addGroup({ roll: 180 }, () =>
      growSpray(specimen, widthMm * 8.2).forEach((axis) => addShoot(specimen, axis)),
    );
    return 'the underside of a shoot tip';
  }
  if (form === 'triangular') {
    addNeedle(specimen, { lengthMm: getMidpoint(lengthMm), immaturity: 0.3 });
    return 'one leaf';
  }
  if (form === 'awl' || attachment === 'jointed') {
    scene.addGroup({ rotate: [form === 'awl' ? 0 : 35, 0, -15] }, () =>
      addShoot(specimen, createAxis([0, 0, 0], [0, 1, 0], 15, [0, 0, 0])),
    );
    return 'the tip of a shoot';
  }
  if (attachment === 'spur') {
    addStem(specimen, {
      ...createAxis([-7, -1, 0], [1, 0.15, 0], 14, [0, 0, 0]),
      diameterMm: specimen.traits.shoot.diameterMm,
    });
    addRosette(specimen, 0.85);
    return 'one rosette of needles';
  }
  if (isFeathery(specimen.traits.foliage)) {
    addArrangementDetail(specimen);
    return 'how the needles are set along the shoot';
  }
  addNeedleDetail(specimen);
  return 'three needles on the twig, the lower two showing their undersides';
}

export function renderNeedlePlate(request: PlateRequest): CaptionedArtwork {
  const specimen = createSpecimen(request, 'spray', 2);
  addSpray(specimen, 1);
  const { attachment, lengthMm, posture } = specimen.traits.foliage;
  if (attachment === 'sheath') {
    addFigure(specimen.scene, (scene) =>
      scene.addGroup({ rotate: [0, 0, posture === 'drooping' ? 180 : -62] }, () =>
        addBundle({ ...specimen, scene, meshDetail: 2 }, getMidpoint(lengthMm), 0.3, 11),
      ),
    );
    return {
      ...renderPlate(specimen.scene, request.sizePx),
      caption: 'A shoot. Beside it: one bundle of needles.',
    };
  }
  const detail = createSpecimen(request, 'detail', 5);
  const caption = `A spray. Beside it: ${addFoliageDetail(detail)}.`;
  return { ...renderWithInset(specimen.scene, detail.scene, request.sizePx, 0.48), caption };
}

/** Renders one spray alone, with a size and viewpoint that vary with the seed, for training images. */
export function renderConiferFoliage(request: PlateRequest): PlateArtwork {
  const specimen = createSpecimen(request, 'foliage', 1);
  const { random, scene } = specimen;
  const rollDeg = (random.next() < 0.25 ? 180 : 0) + random.sampleJitter(30);
  scene.addGroup({ roll: rollDeg, rotate: [random.sampleRange(-15, 40), 0, 0] }, () =>
    addSpray(specimen, random.sampleRange(0.65, 1.4)),
  );
  return renderScene(scene, { sizePx: request.sizePx, margin: 0.01 });
}
