import type { Species, SpeciesPart } from '@leafmark/domain/catalogue';
import type { CaptionedArtwork, PlateRenderer, PlateRequest } from './plate.ts';

type RendererLoader = () => Promise<PlateRenderer>;

const loadBarkRenderer: RendererLoader = async () => (await import('./bark/index.ts')).renderBarkPlate;
const loadSeedRenderer: RendererLoader = async () => (await import('./seed/index.ts')).renderSeedPlate;
const loadTreeRenderer: RendererLoader = async () => (await import('./tree/index.ts')).renderTreePlate;

// Imports are lazy so that rendering one part loads only that part's code and traits.
const RENDERER_LOADERS: Record<Species['group'], Partial<Record<SpeciesPart, RendererLoader>>> = {
  broadleaf: {
    leaf: async () => (await import('./leaf/index.ts')).renderLeafPlate,
    flower: async () => (await import('./flower/index.ts')).renderFlowerPlate,
    fruit: async () => (await import('./fruit/index.ts')).renderFruitPlate,
    petiole: async () => (await import('./twig/index.ts')).renderTwigPlate,
    seed: loadSeedRenderer,
    bark: loadBarkRenderer,
    tree: loadTreeRenderer,
  },
  conifer: {
    needle: async () => (await import('./conifer/index.ts')).renderNeedlePlate,
    cone: async () => (await import('./conifer/index.ts')).renderConePlate,
    flower: async () => (await import('./conifer/index.ts')).renderConiferFlowerPlate,
    seed: loadSeedRenderer,
    bark: loadBarkRenderer,
    tree: loadTreeRenderer,
  },
};

export async function renderArtwork(part: SpeciesPart, request: PlateRequest): Promise<CaptionedArtwork> {
  const loadRenderer = RENDERER_LOADERS[request.species.group][part];
  if (!loadRenderer) throw new RangeError(`species "${request.species.id}" has no part "${part}"`);
  return (await loadRenderer())(request);
}
