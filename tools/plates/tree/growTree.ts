import type { TreeForm } from '@leafmark/domain/traits/habit';
import { clamp, lerp } from '../interpolation.ts';
import type { Random } from '../random.ts';
import { addScaled, getDirection, normalize, scale, type Vec3 } from '../scene/vector.ts';
import { getAxisX, getTreeSize } from './crown.ts';
import { growForkingCrown } from './forkingCrown.ts';
import { sampleDirection, Skeleton, UP, type TreeNode, type TwigSite } from './skeleton.ts';
import { growWhorledCrown } from './whorledCrown.ts';

export interface TreeModel {
  form: TreeForm;
  nodes: TreeNode[];
  /** The segments that bear leaves. */
  leafSites: TwigSite[];
}

function growStems(skeleton: Skeleton, form: TreeForm): TreeNode[] {
  const { random } = skeleton;
  const { heightM, spreadM, trunk, branches } = form;
  const isSingle = trunk.stemCount === 1;
  return Array.from({ length: trunk.stemCount }, (_, index) => {
    const outward = scale(
      getDirection(90, 80 + index * 137.5),
      isSingle ? 0 : Math.sqrt((index + 1) / trunk.stemCount),
    );
    const y = heightM * trunk.endsAt * (isSingle ? 1 : random.sampleRange(0.8, 1.1));
    const root = skeleton.addNode(scale(outward, trunk.diameterM * (0.2 + 0.07 * trunk.stemCount)));
    const target = addScaled([getAxisX(form, y), y, 0], outward, spreadM * 0.42 * trunk.endsAt);
    return skeleton.addBranch(root, target, {
      baseTropism: 0,
      tipTropism: 0.5,
      tortuosity: branches.tortuosity * (isSingle ? 0.2 : 0.5),
      segmentLengthM: heightM / 90,
    });
  }).flat();
}

function growTwig(
  skeleton: Skeleton,
  origin: TreeNode,
  heading: Vec3,
  twigs: TreeForm['twigs'],
  sizeM: number,
): TreeNode[] {
  const lengthM = twigs.lengthM * skeleton.random.sampleRange(0.4, 1.4);
  const segmentCount = Math.round(clamp((90 * lengthM) / sizeM, 2, 8));
  const minY = sizeM * skeleton.random.sampleRange(0.01, 0.07);
  const nodes: TreeNode[] = [];
  for (let node = origin, direction = heading; nodes.length < segmentCount && node.position[1] > minY;) {
    direction = normalize(addScaled(direction, UP, twigs.tropism / segmentCount));
    node = skeleton.addNode(addScaled(node.position, direction, lengthM / segmentCount), node);
    nodes.push(node);
  }
  return nodes;
}

function growSprouts(skeleton: Skeleton, stems: TreeNode[], form: TreeForm): TwigSite[] {
  const { random } = skeleton;
  const origins = stems.filter(({ position }) => position[1] < form.heightM * 0.09);
  return Array.from({ length: 700 }, () => {
    const heading = getDirection(random.sampleRange(75, 115), random.sampleJitter(180));
    const level = random.next() ** 2;
    const sprout = { ...form.twigs, lengthM: form.trunk.diameterM * lerp(1.7, 0.6, level), tropism: 0.8 };
    return growTwig(
      skeleton,
      origins[Math.floor(level * origins.length)]!,
      heading,
      sprout,
      form.trunk.diameterM * 3,
    );
  }).flatMap((twig) => twig.map((node) => ({ node, massCenter: origins[0]!.position })).slice(-2));
}

export function growTree(form: TreeForm, random: Random): TreeModel {
  const { twigs, trunk, branches } = form;
  const skeleton = new Skeleton(random);
  const sizeM = getTreeSize(form);
  const stems = growStems(skeleton, form);
  const sites = (form.architecture === 'whorled' ? growWhorledCrown : growForkingCrown)(
    skeleton,
    stems,
    form,
  );
  if (form.foliage.posture === 'rosette') {
    skeleton.assignRadii(trunk.diameterM / 2, trunk.diameterM / 2.2 / Math.sqrt(sites.length));
    return { form, nodes: skeleton.nodes, leafSites: sites };
  }

  // Long twigs are fewer, which keeps a weeping crown from filling in.
  const twigCount = lerp(2500, 13000, twigs.density) * Math.min(1, (0.035 * sizeM) / twigs.lengthM) ** 0.7;
  const leafSites = form.architecture === 'whorled' ? [...sites] : [];
  for (let index = 0; index < twigCount; index++) {
    const { node: origin, massCenter } = random.pickItem(sites);
    const heading = normalize(
      addScaled(origin.direction, sampleDirection(random), 0.65 + branches.tortuosity * 0.6),
    );
    for (const node of growTwig(skeleton, origin, heading, twigs, sizeM))
      leafSites.push({ node, massCenter });
  }
  if (trunk.sprouts) leafSites.push(...growSprouts(skeleton, stems, form));
  skeleton.assignRadii(trunk.diameterM / 2, sizeM * lerp(0.0005, 0.00015, twigs.density ** 0.7));
  return { form, nodes: skeleton.nodes, leafSites };
}
