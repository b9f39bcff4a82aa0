import { add, scale, type Vec3 } from './vector.ts';

/** One end of a stalk, and the stalk's direction there. */
export interface Attachment {
  position: Vec3;
  direction: Vec3;
}

/** How the stalks of a flower or fruit cluster fork. */
export interface StalkBranching<Tip extends Attachment> {
  /** Divides the tips among the stalks that leave a fork. */
  partitionTips: (tips: readonly Tip[]) => Tip[][];
  /** Adds the stalk that `tips` share, and returns its far end. */
  addSharedStalk: (start: Attachment, tips: readonly Tip[]) => Attachment;
  addPedicel: (start: Attachment, tip: Tip) => void;
}

export const getCentroid = (tips: readonly Attachment[]): Vec3 =>
  scale(tips.map(({ position }) => position).reduce(add), 1 / tips.length);

/** Joins `start` to every tip by one stalk that forks repeatedly. */
export function addForkingStalk<Tip extends Attachment>(
  branching: StalkBranching<Tip>,
  start: Attachment,
  tips: readonly Tip[],
): void {
  if (tips.length === 1) branching.addPedicel(start, tips[0]!);
  else addStalkFork(branching, branching.addSharedStalk(start, tips), tips);
}

/** Joins `start` to every tip by several forking stalks that leave `start` itself. */
export function addStalkFork<Tip extends Attachment>(
  branching: StalkBranching<Tip>,
  start: Attachment,
  tips: readonly Tip[],
): void {
  for (const group of branching.partitionTips(tips)) addForkingStalk(branching, start, group);
}
