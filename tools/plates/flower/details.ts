import type { FlowerTraits } from '@leafmark/domain/traits';
import { addTube, measureBounds, measureExtent, Scene } from '../scene/index.ts';
import type { TwigContext } from '../twig/context.ts';
import type { ScaledFigure } from '../twig/figures.ts';
import { addCatkin } from './catkin.ts';
import { CATKIN_FLORET_BUILDERS } from './catkinFlorets.ts';
import { addCluster } from './cluster.ts';
import { addFloret, getFloretSize, getFloretWidth } from './floret.ts';
import type { Inflorescence } from './spray.ts';
import { addSyconium } from './syconium.ts';
import { createTissueMaterial } from './tissue.ts';

/** A floret wider than this fraction of the spray needs no magnifying. */
const MAX_MAGNIFIED_FRACTION = 0.17;

function addDetail(context: TwigContext, inflorescence: Inflorescence): void {
  const { scene } = context;
  if (inflorescence.type === 'catkin') {
    if (inflorescence.structure === 'scaly') {
      const lengthMm = Math.min(inflorescence.lengthMm, inflorescence.widthMm * 3.2);
      addCatkin(
        context,
        { ...inflorescence, lengthMm, peduncleMm: 2, posture: 'erect' },
        { position: [0, 0, 0], direction: [0.2, 1, 0] },
        2,
      );
    } else {
      scene.addGroup({ rotate: [12, 0, -10], roll: inflorescence.structure === 'fringed' ? 110 : 150 }, () =>
        CATKIN_FLORET_BUILDERS[inflorescence.structure](context, inflorescence, 2),
      );
    }
    return;
  }
  if (inflorescence.type === 'head') {
    const head = { ...inflorescence, peduncleMm: inflorescence.widthMm * 0.7, bracts: undefined };
    return addCluster(context, head, { position: [0, 0, 0], direction: [0.3, -1, 0] }, head.widthMm * 4);
  }
  const { floret, pedicelMm, stalkColor } = inflorescence;
  if (floret.form === 'syconium') return addSyconium(context, floret, 'section');
  const isFlat = floret.petals && floret.petals.angleDeg > 60;
  const toward =
    floret.form === 'pea' || floret.form === 'bilateral'
      ? ([-0.6, floret.corollaTube ? -0.15 : 0, 1] as const)
      : ([-0.3, 0.75, isFlat ? 1 : 0.3] as const);
  scene.addGroup(
    { toward: floret.corollaTube?.shape === 'urn' ? [-0.2, -1, 0.5] : toward, facing: [0, 1, 0] },
    () => {
      addFloret(context, floret, 2);
      const stalkMm = Math.min(pedicelMm + 0.5, getFloretWidth(floret) * 0.7);
      addTube(scene, {
        path: [
          [0, 0.1, 0],
          [0, -stalkMm / 2, 0],
          [0, -stalkMm, -stalkMm * 0.2],
        ],
        radius: floret.calyx.widthMm * 0.11,
        material: createTissueMaterial(context, stalkColor),
      });
    },
  );
}

function needsDetail(inflorescence: Inflorescence, sprayMm: number): boolean {
  if (inflorescence.type === 'catkin')
    return inflorescence.structure !== 'scaly' || inflorescence.sex === 'female';
  if (inflorescence.type === 'head') return inflorescence.widthMm < sprayMm * MAX_MAGNIFIED_FRACTION * 0.7;
  return (
    inflorescence.floret.form === 'syconium' ||
    getFloretSize(inflorescence.floret) < sprayMm * MAX_MAGNIFIED_FRACTION
  );
}

function describeDetail(inflorescence: Inflorescence): string {
  const prefix = inflorescence.sex === 'bisexual' ? 'one' : `a ${inflorescence.sex}`;
  if (inflorescence.type === 'catkin')
    return inflorescence.structure === 'scaly' ? `${inflorescence.sex} flowers` : `${prefix} flower`;
  if (inflorescence.type === 'head') return `${prefix} flower head`;
  return inflorescence.floret.form === 'syconium'
    ? 'a fig cut open to show the flowers inside'
    : `${prefix} flower`;
}

/** A magnified floret of each sex that is too small to make out on a spray of `sprayMm`. */
export function createDetailFigures(
  context: TwigContext,
  flower: FlowerTraits,
  sprayMm: number,
): (ScaledFigure & { description: string })[] {
  const subjects = flower.inflorescences.filter((inflorescence) => needsDetail(inflorescence, sprayMm));
  if (flower.sexuality === 'dioecious' && subjects.length > 1) {
    // The sexes are of like size, so they share a scale, male on the left as with the sprays.
    const buildFigure = (pair: Scene) => {
      for (const subject of subjects) {
        const scene = new Scene();
        addDetail({ ...context, scene }, subject);
        const rightMm = pair.meshes.length > 0 ? measureBounds(pair).max[0] + measureExtent(pair) * 0.2 : 0;
        pair.mergeScene(scene, [rightMm - measureBounds(scene).min[0], 0, 0]);
      }
    };
    return [
      {
        buildFigure,
        maxSize: [0.4, 0.21],
        side: [1, -1],
        description: subjects.map(describeDetail).join(' beside '),
      },
    ];
  }
  const size = subjects.length > 1 ? 0.2 : 0.3;
  return subjects.map((subject) => ({
    buildFigure: (scene) => addDetail({ ...context, scene }, subject),
    maxSize: [size, size],
    side: [1, -1],
    description: describeDetail(subject),
  }));
}
