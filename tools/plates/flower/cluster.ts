import type { FloretTraits, FlowerClusterTraits } from '@leafmark/domain/traits';
import { clamp, lerp } from '../interpolation.ts';
import {
  add,
  addEllipsoid,
  addScaled,
  addForkingStalk,
  addStalkFork,
  addTube,
  lerpVectors,
  normalize,
  type Vec3,
  type Attachment,
} from '../scene/index.ts';
import type { TwigContext } from '../twig/context.ts';
import { LAYOUTS, separateSites, type FloretSite } from './architecture.ts';
import { addBracts } from './bracts.ts';
import { createFlowerBranching, getStalkRadius, type StalkStyle } from './branching.ts';
import { addFloret, addFloretBud, getFloretSize, getFloretWidth } from './floret.ts';
import type { DetailLevel } from './petal.ts';
import { createRachis } from './stalk.ts';
import { createTissueMaterial } from './tissue.ts';

const MARGINAL_FLORET_COUNT = 13;
/** Florets later than this in the opening order are still in bud. */
const OPEN_FRACTION = 0.84;

function getDetailLevel(floret: FloretTraits, figureMm: number): DetailLevel {
  const fraction = getFloretSize(floret) / figureMm;
  return fraction > 0.085 ? 2 : fraction > 0.04 || !floret.petals ? 1 : 0;
}

/** Turns showy florets toward the viewer, as an illustrator poses them. Goblets stay nearly upright. */
function poseSite(site: FloretSite, { form, petals, corollaTube }: FloretTraits): void {
  if (corollaTube?.shape === 'urn') site.direction = normalize(add(site.direction, [0, -1.6, 0.4]));
  else if (form === 'pea' || form === 'bilateral')
    site.direction = normalize([site.direction[0], site.direction[1] * 0.4, site.direction[2] + 0.3]);
  else if (petals && petals.curveDeg > 60)
    site.direction = normalize(add(site.direction, [0, 0.6, petals.angleDeg > 60 ? 0.7 : 0.2]));
  else if (petals && petals.angleDeg > 60)
    site.direction = normalize(
      add(site.direction, [0, 0, petals.widthMm >= 18 ? 1.4 : petals.lengthMm > 5 ? 0.75 : 0.4]),
    );
}

/** Moves the outermost sites out to form a rim, and the others in. */
function takeMarginalSites(sites: readonly FloretSite[]): Set<FloretSite> {
  const marginalSites = new Set(sites.slice(-MARGINAL_FLORET_COUNT));
  const { position: center, direction } = sites[0]!;
  for (const site of sites) {
    const isMarginal = marginalSites.has(site);
    site.position = addScaled(
      lerpVectors(center, site.position, isMarginal ? 1.02 : 0.66),
      direction,
      isMarginal ? 9 : 0,
    );
    if (isMarginal) site.direction = normalize(add(site.direction, direction));
  }
  return marginalSites;
}

/** Adds an inflorescence other than a catkin. `figureMm`, the size of the whole figure, sets the level of detail. */
export function addCluster(
  context: TwigContext,
  cluster: FlowerClusterTraits,
  attachment: Attachment,
  figureMm: number,
): void {
  const { scene, random } = context;
  const { type, floret, budColor, marginalFloret } = cluster;
  const isElongated = type === 'raceme' || type === 'panicle';
  const rachisMm = Math.max(0.5, cluster.peduncleMm + (isElongated ? cluster.lengthMm * 0.9 : 0));
  const getRachisPoint = createRachis(attachment, rachisMm, cluster.posture);
  const groups = LAYOUTS[type]({
    cluster,
    getRachisPoint,
    peduncleEnd: cluster.peduncleMm / rachisMm,
    random,
  });
  const sites = groups.flatMap((group) => group.sites);
  if (floret.petals && cluster.pedicelMm > 1) separateSites(sites, getFloretWidth(floret) * 0.72);
  for (const site of sites) poseSite(site, floret);
  const marginalSites = marginalFloret ? takeMarginalSites(sites) : undefined;

  const style: StalkStyle = {
    material: createTissueMaterial(context, cluster.stalkColor),
    pedicelRadiusMm: clamp(
      floret.calyx.widthMm * (type === 'solitary' && floret.petals ? 0.24 : 0.1),
      0.13,
      5,
    ),
  };
  const radiusMm = Math.max(getStalkRadius(style, type === 'head' ? 12 : sites.length), rachisMm * 0.006);
  addTube(scene, {
    path: getRachisPoint,
    radius: (t) => radiusMm * lerp(1.1, isElongated ? 0.35 : 0.9, t),
    segments: [10, 30],
    material: style.material,
  });
  if (cluster.bracts) addBracts(context, cluster.bracts, getRachisPoint);
  const branching = createFlowerBranching(scene, style);
  for (const { origin, sites: groupSites } of groups) {
    const start = { position: origin, direction: attachment.direction };
    if (type === 'head')
      addEllipsoid(scene, { center: origin, radius: cluster.widthMm * 0.22, material: style.material });
    else if (type === 'panicle') addForkingStalk(branching, start, groupSites);
    else if (type === 'corymb' || type === 'cyme') addStalkFork(branching, start, groupSites);
    else for (const site of groupSites) branching.addPedicel(start, site);
  }

  const up: Vec3 = [0, 1, 0];
  for (const site of sites) {
    const siteFloret = marginalFloret && marginalSites?.has(site) ? marginalFloret : floret;
    const detail = getDetailLevel(siteFloret, figureMm);
    const isBud = budColor && siteFloret === floret && sites.length > 1 && site.openingOrder > OPEN_FRACTION;
    const roll = random.sampleJitter(floret.form === 'radial' ? 180 : 14);
    scene.addGroup(
      { at: site.position, toward: site.direction, facing: up, roll, scale: random.sampleRange(0.9, 1.06) },
      () =>
        isBud ? addFloretBud(context, floret, budColor, detail) : addFloret(context, siteFloret, detail),
    );
  }
}
