import { parseHexColor } from '../color.ts';
import type { Scene } from '../scene/index.ts';
import { getProfilePoint, type Profile } from './profile.ts';
import type { Specimen } from './specimen.ts';
import { createTissue } from './tissue.ts';

/** Adds a five-lobed persistent calyx that clasps `profile` from its base to v = `reach`. */
export function addBasalCup(
  scene: Scene,
  { fruit, noise }: Specimen,
  sampleProfile: Profile,
  reach: number,
): void {
  scene.addSurface({
    segments: [30, 5],
    isClosed: true,
    material: createTissue(noise, {
      color: parseHexColor(fruit.cluster.stalkColor),
      patchMm: fruit.widthMm * 0.3,
    }),
    getPoint: (u, v) => {
      const [x, y, z] = getProfilePoint(
        sampleProfile,
        u,
        v * reach * (1 - 0.3 * Math.abs(Math.sin(u * Math.PI * 5))),
      );
      return [x * 1.12, y - fruit.widthMm * (0.03 + 0.06 * (1 - v) ** 2), z * 1.12];
    },
  });
}
