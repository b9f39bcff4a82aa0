import { mixColors, parseHexColor, scaleColor } from '../../color.ts';
import { lerp, smoothstep } from '../../interpolation.ts';
import { add, addFigure, addLathe, normalize, type Material, type Scene } from '../../scene/index.ts';
import { addSeedBody } from '../../seed/body.ts';
import { getProfilePoint, type Profile } from '../profile.ts';
import type { FruitModel, Specimen } from '../specimen.ts';
import { addSpine, createJitter } from '../spine.ts';
import { addStalkStub } from '../stalks.ts';
import { createGradient, createTissue } from '../tissue.ts';

const CUP_WALL_MM = 1.1;
const SCALE_TIP_COLOR = parseHexColor('#6a4428');
const CUP_LINING_COLOR = parseHexColor('#c4a474');
const SCALE_ROW_SPACING_MM = 1.25;

function addCupScales(scene: Scene, { fruit, random }: Specimen<'acorn'>, sampleProfile: Profile): void {
  const cupColor = parseHexColor(fruit.cupColor);
  const rowCount = Math.round((Math.hypot(...sampleProfile(1)) * 1.15) / SCALE_ROW_SPACING_MM);
  const reliefMm = fruit.cupScales === 'knobbly' ? 0.75 : 0.36;
  const getScaleColor = createGradient(cupColor, mixColors(cupColor, SCALE_TIP_COLOR, 0.75), 0.55, 1);
  const material: Material = {
    color: (point) => scaleColor(getScaleColor(point), 1.1 - 0.25 * Math.abs(point.u * 2 - 1) ** 2),
    velvet: 0.25,
    contour: 0.45,
  };
  const mossMaterial: Material = {
    color: createGradient(cupColor, mixColors(cupColor, CUP_LINING_COLOR, 0.8)),
    velvet: 0.3,
  };
  for (let row = 1; row < rowCount; row++) {
    const rowV = (row / rowCount) ** 0.9;
    const scaleCount = Math.round(lerp(9, 30, smoothstep(0, 0.8, rowV)));
    for (let column = 0; column < scaleCount; column++) {
      const centerU = (column + (row % 2) / 2 + random.sampleJitter(0.12)) / scaleCount;
      if (fruit.cupScales === 'mossy') {
        const start = getProfilePoint(sampleProfile, centerU, rowV);
        const direction = add(normalize([start[0], 0, start[2]]), [0, lerp(-0.5, 1.2, rowV), 0]);
        addSpine(scene, {
          start,
          direction,
          lengthMm: random.sampleRange(3.4, 5.6),
          radiusMm: 0.55,
          taperExponent: 0.7,
          curl: add([0, rowV > 0.85 ? 0.1 : -0.65, 0], createJitter(random, 0.5)),
          material: mossMaterial,
        });
        continue;
      }
      scene.addSurface({
        segments: [4, 5],
        material,
        getPoint: (u, v) => {
          const cupV = Math.min(1, rowV + ((v - 0.4) * 2) / rowCount);
          const [x, y, z] = getProfilePoint(
            sampleProfile,
            centerU + ((u - 0.5) * 1.3 * (1 - v ** 2.2)) / scaleCount,
            cupV,
          );
          const liftMm = reliefMm * (Math.sin(u * Math.PI) * Math.sin(v * Math.PI) + v * 0.7);
          const factor = 1 + liftMm / sampleProfile(1)[0];
          return [x * factor, y - liftMm * (1 - cupV), z * factor];
        },
      });
    }
  }
}

function addCup(scene: Scene, specimen: Specimen<'acorn'>): void {
  const { fruit, noise } = specimen;
  const depthMm = fruit.lengthMm * fruit.cupCoverage + CUP_WALL_MM;
  const radiusMm = fruit.widthMm * (fruit.cupCoverage < 0.25 ? 0.46 : 0.48) + CUP_WALL_MM * 0.7;
  const sampleProfile: Profile = (v) => [
    radiusMm * Math.sin((v * Math.PI) / 2) ** 0.75,
    depthMm * (1 - Math.cos((v * Math.PI) / 2)),
  ];
  addLathe(scene, {
    profile: sampleProfile,
    material: { color: scaleColor(parseHexColor(fruit.cupColor), 0.75) },
  });
  addLathe(scene, {
    profile: (v) => {
      const [radius, y] = sampleProfile(Math.min(1, v / 0.9));
      return [
        radius * lerp(1 - CUP_WALL_MM / radiusMm, 1.02, smoothstep(0.88, 1, v)),
        lerp(CUP_WALL_MM, depthMm + 0.15, y / depthMm),
      ];
    },
    segments: [40, 24],
    material: {
      ...createTissue(noise, { color: CUP_LINING_COLOR, patchMm: 5 }),
      color: createGradient(
        scaleColor(CUP_LINING_COLOR, 1.14),
        scaleColor(CUP_LINING_COLOR, 0.82),
        0.24,
        0.3,
      ),
    },
  });
  addCupScales(scene, specimen, sampleProfile);
}

export function createAcornModel(specimen: Specimen<'acorn'>): FruitModel {
  const { color, flushColor, random } = specimen;
  const addAcorn = (scene: Scene, ripeness: number) => {
    addCup(scene, specimen);
    const nutColor = mixColors(color, flushColor, ripeness);
    scene.addGroup({ at: [0, CUP_WALL_MM * 1.2, 0] }, () =>
      addSeedBody(scene, specimen, {
        segmentCount: 48,
        color: mixColors(nutColor, [0.8, 0.76, 0.42], 0.22),
        tipColor: mixColors(nutColor, flushColor, 0.35),
      }),
    );
  };
  return {
    addFruit: (scene, index) => addAcorn(scene, index % 3 === 1 ? 0.7 : random.sampleRange(0, 0.2)),
    collisionRadiusMm: specimen.fruit.widthMm * (specimen.fruit.cupScales === 'mossy' ? 0.88 : 0.64),
    addDetail: (scene) => {
      scene.addGroup({ rotate: [8, 0, 8] }, () => {
        addAcorn(scene, 1);
        addStalkStub(scene, specimen);
      });
      addFigure(scene, (figure) => figure.addGroup({ rotate: [32, 0, -16] }, () => addCup(figure, specimen)));
    },
  };
}
