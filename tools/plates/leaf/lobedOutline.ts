import { createNoise } from '../noise.ts';
import type { Random } from '../random.ts';
import lobedOutlines from './lobedOutlines.json';
import { MARGIN_SPACING, type HalfOutline } from './outline.ts';
import {
  findNearestIndex,
  getDistance,
  getHeading,
  mixPoints,
  movePoint,
  resamplePolyline,
  sampleBezier,
  type Point,
} from './polyline.ts';

/**
 * Right halves of the blades that a width and a base and apex type cannot describe, as spline nodes
 * "x,y" from base to apex in percent of the length. Suffixes: `!` corner, `^` drawn-out point,
 * `P` end of a primary vein, `v` end of a secondary vein.
 */
const NODES_BY_SPECIES: Record<string, string> = lobedOutlines;

interface OutlineNode extends Point {
  flags: string;
}

export function hasLobedOutline(speciesId: string): boolean {
  return speciesId in NODES_BY_SPECIES;
}

function parseNodes(speciesId: string): OutlineNode[] {
  return [...NODES_BY_SPECIES[speciesId]!.matchAll(/([\d.]+),([-\d.]+)(\S*)/g)].map(([, x, y, flags]) => ({
    x: Number(x) / 100,
    y: Number(y) / 100,
    flags: flags!,
  }));
}

/** The Bézier control point of `nodes[index]` on the side of the neighbour at `index + direction`. */
function getControlPoint(nodes: OutlineNode[], index: number, direction: 1 | -1): Point {
  const node = nodes[index]!;
  const neighbor = nodes[index + direction]!;
  const opposite = nodes[index - direction] ?? { x: -neighbor.x, y: neighbor.y };
  const length = getDistance(node, neighbor);
  if (node.flags.includes('!')) return mixPoints(node, neighbor, 0.15);
  const forward = movePoint(node, getHeading(node, neighbor), 1);
  const backward = movePoint(node, getHeading(node, opposite), 1);
  if (node.flags.includes('^')) {
    return movePoint(node, getHeading(node, mixPoints(forward, backward, 0.36)), length * 0.4);
  }
  return movePoint(node, getHeading(backward, forward), length * 0.36);
}

/** Makes the sinuses shallower (`exponent` below 1) or deeper, and leaves the lobe tips nearly in position. */
function scaleSinuses(nodes: OutlineNode[], exponent: number): OutlineNode[] {
  const isPalmate = nodes.some(({ flags }) => flags.includes('P'));
  const halfWidth = Math.max(...nodes.map(({ x }) => x));
  return nodes.map(({ x, y, flags }) => {
    const factor = Math.max(0.25, isPalmate ? Math.hypot(x, y) : x / halfWidth) ** (exponent - 1);
    return { x: x * factor, y: isPalmate ? y * factor : y, flags };
  });
}

interface LobeVariation {
  /** Shift of the lobes along the midrib, so that those of the two halves alternate. */
  stagger: number;
  sinusExponent: number;
  variation: number;
}

export function createLobedOutline(
  speciesId: string,
  { stagger, sinusExponent, variation }: LobeVariation,
  random: Random,
): HalfOutline {
  const noise = createNoise(random);
  const nodes = scaleSinuses(parseNodes(speciesId), sinusExponent).map(({ x, y, flags }) => {
    const amplitude = variation * Math.min(0.022, x * 0.09);
    return {
      x: x + amplitude * noise.sample2D(x * 2.2, y * 2.2),
      y:
        y + amplitude * noise.sample2D(x * 2.2 + 9, y * 2.2) + stagger * Math.sin(Math.PI * y) * Math.sign(x),
      flags,
    };
  });
  const margin = resamplePolyline(
    nodes
      .slice(1)
      .flatMap((node, index) =>
        sampleBezier(
          nodes[index]!,
          getControlPoint(nodes, index, 1),
          getControlPoint(nodes, index + 1, -1),
          node,
        ),
      ),
    MARGIN_SPACING,
  );
  const findIndices = (pattern: RegExp) =>
    nodes.filter(({ flags }) => pattern.test(flags)).map((node) => findNearestIndex(margin, node));
  return {
    margin,
    primaryEnds: findIndices(/P/),
    secondaryEnds: findIndices(/v/),
    corners: findIndices(/[!^]/),
  };
}
