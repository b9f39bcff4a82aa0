import type { LeafTraits } from '@leafmark/domain/traits';
import type { Specimen } from './blade.ts';
import type { LeafFace } from './bladeRaster.ts';
import { createLeaf } from './createLeaf.ts';
import { getSilhouette, type LeafModel } from './leafModel.ts';
import { getBounds, ORIGIN, type Point } from './polyline.ts';
import { createScaleDetail } from './scaleShoot.ts';
import { SECOND_FORM_DESCRIPTIONS, SECOND_FORMS } from './secondForms.ts';
import { createShoot } from './shoot.ts';

export interface PlateFigure {
  model: LeafModel;
  traits: LeafTraits;
  face: LeafFace;
  heading: number;
  /** Size relative to the first figure. */
  scale: number;
  /** Position within the plate, from (0, 0) at the lower left to (1, 1) at the upper right. */
  alignment: Point;
  /** The figure is magnified or reduced by `scale`, and so needs its own scale bar. */
  isInset?: boolean;
}

export interface PlateContent {
  /** Front to back. */
  figures: PlateFigure[];
  /** Fraction of the later figures' area that may be hidden. */
  maxOverlap: number;
  caption: string;
}

const WEEPING_SPECIES_IDS = ['pyrus-salicifolia', 'salix-sepulcralis'];

function hasDiagnosticUnderside(traits: LeafTraits): boolean {
  if (traits.underside === 'glaucous') return !traits.otherForms.underside?.includes('green');
  if (traits.underside !== 'green') return true;
  // The limes are separated by the hairs beneath.
  return !traits.lobes && !traits.leaflets && (traits.rustyHair || traits.venation === 'palmate');
}

function getHeightMm(model: LeafModel): number {
  return getBounds(getSilhouette(model)).height;
}

function createDetail(leaf: LeafModel, secondForm: Specimen): LeafModel {
  if (secondForm.traits.division === 'bipinnate') return createLeaf(secondForm);
  if (secondForm.traits.outline === 'scale') return createScaleDetail(secondForm);
  return { blades: [{ ...leaf.blades[2]!, origin: ORIGIN, heading: 0 }], stalks: [], glands: [] };
}

/** Leaflets and scale leaves are small beside the whole figure, so a detail shows their shape and teeth. */
function selectDetailContent(main: PlateFigure, secondForm: Specimen): PlateContent {
  const model = createDetail(main.model, secondForm);
  const relativeHeight =
    secondForm.traits.division === 'bipinnate' ? 0.72 : 0.68 - main.traits.widthRatio * 0.48;
  const scale = (relativeHeight * getHeightMm(main.model)) / getHeightMm(model);
  const face = main.traits.underside === 'green' ? 'upper' : 'underside';
  const leaflet = face === 'upper' ? 'one leaflet' : 'the underside of one leaflet';
  return {
    figures: [
      { ...main, heading: 0.46 },
      { ...main, model, face, scale, heading: 0.3, alignment: { x: 1, y: 0 }, isInset: true },
    ],
    maxOverlap: 0,
    caption:
      main.traits.outline === 'scale'
        ? 'A leafy spray. Bottom right, close up: its tiny leaves.'
        : `One whole leaf. Bottom right: ${SECOND_FORM_DESCRIPTIONS[secondForm.speciesId] ?? leaflet}.`,
  };
}

/** Narrow and tiny leaves are told apart largely by how they sit on the twig. */
function selectShootContent(main: PlateFigure, underside: PlateFigure, secondForm: Specimen): PlateContent {
  const { traits } = secondForm;
  const isRosette = traits.arrangement === 'rosette';
  const model = createShoot(secondForm, traits.widthRatio > 1 ? 8 : 10);
  const relativeHeight = isRosette ? 0.85 : main.traits.widthRatio > 0.5 ? 1.5 : 1;
  const scale = (relativeHeight * getHeightMm(main.model)) / getHeightMm(model);
  const shoot = {
    ...main,
    model,
    traits,
    scale,
    heading: WEEPING_SPECIES_IDS.includes(secondForm.speciesId) ? Math.PI : 0.05,
    alignment: { x: 1, y: 0.3 },
    isInset: true,
  };
  const leaf = { ...main, heading: -0.04, alignment: { x: 0, y: 0.4 } };
  const shootCaption = `Right: ${SECOND_FORM_DESCRIPTIONS[secondForm.speciesId] ?? 'how the leaves grow on the shoot'}.`;
  if (isRosette || traits.widthRatio > 0.28)
    return { figures: [leaf, shoot], maxOverlap: 0, caption: `Left: one leaf. ${shootCaption}` };
  return {
    figures: [leaf, { ...underside, heading: 0.04, scale: 0.86, alignment: { x: 0.29, y: 0.1 } }, shoot],
    maxOverlap: 0.01,
    caption: `Left: the upper side of a leaf. Middle: the underside. ${shootCaption}`,
  };
}

export function selectPlateContent(specimen: Specimen): PlateContent {
  const { traits, speciesId } = specimen;
  const main: PlateFigure = {
    model: createLeaf(specimen),
    traits,
    face: 'upper',
    heading: 0.42,
    scale: 1,
    alignment: { x: 0, y: 1 },
  };
  const secondForm = { ...specimen, traits: { ...traits, ...SECOND_FORMS[speciesId] } };
  if (traits.division === 'pinnate' || traits.outline === 'scale')
    return selectDetailContent(main, secondForm);
  const needsShoot = traits.widthRatio <= 0.3 || traits.lengthMm[1] < 30;
  if (!needsShoot && !hasDiagnosticUnderside(traits) && !(speciesId in SECOND_FORMS)) {
    return {
      figures: [{ ...main, heading: traits.widthRatio < 0.5 && !traits.leaflets ? 0.66 : 0.42 }],
      maxOverlap: 0,
      caption: 'The upper side of one leaf.',
    };
  }

  const underside: PlateFigure = {
    ...main,
    model: createLeaf(specimen),
    face: 'underside',
    scale: traits.widthRatio < 0.7 && !traits.leaflets ? 0.8 : 0.7,
    alignment: { x: 1, y: 0 },
  };
  if (needsShoot) return selectShootContent(main, underside, secondForm);
  const figures = [{ ...main, heading: traits.widthRatio > 0.8 ? 0.08 : -0.1 }, underside];
  let caption = 'Left: the upper side of a leaf. Bottom right: the underside.';
  if (speciesId in SECOND_FORMS) {
    caption += ` Top right: ${SECOND_FORM_DESCRIPTIONS[speciesId]}.`;
    figures.push({
      ...main,
      model: createLeaf(secondForm),
      traits: secondForm.traits,
      heading: 0.7,
      scale: 0.75,
      alignment: { x: 0.8, y: 1 },
    });
  }
  return { figures, caption, maxOverlap: traits.lobes || traits.leaflets || figures.length > 2 ? 0.16 : 0.3 };
}
