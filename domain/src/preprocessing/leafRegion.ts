export interface RgbImage {
  data: Uint8Array;
  width: number;
  height: number;
}

/** Edges as fractions of the image's width and height. */
export interface Bounds {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

const FULL_FRAME: Bounds = { left: 0, top: 0, right: 1, bottom: 1 };
const MIN_EDGE_STRENGTH = 14;
/** An edge must be this many times stronger than the median gradient, which measures background texture. */
const TEXTURE_MULTIPLIER = 5;
/** Smaller components, relative to the largest, are dust or blemishes. */
const MIN_COMPONENT_RATIO = 0.08;
const MIN_COMPONENT_PIXELS = 8;
/** Above this median gradient the background is scenery, where the strongest edges need not be the leaf's. */
const MAX_BACKGROUND_TEXTURE = 7;

function computeGradients({ data, width, height }: RgbImage): Uint8Array {
  const gradients = new Uint8Array(width * height);
  const getDifference = (offset: number, stride: number) =>
    Math.abs((data[offset + stride] ?? 0) - (data[offset - stride] ?? 0));
  for (let y = 1; y < height - 1; y++) {
    for (let x = 1; x < width - 1; x++) {
      const index = y * width + x;
      let strongest = 0;
      for (let offset = index * 3; offset < index * 3 + 3; offset++) {
        strongest = Math.max(strongest, getDifference(offset, 3), getDifference(offset, width * 3));
      }
      gradients[index] = strongest;
    }
  }
  return gradients;
}

/** Returns the pixel indexes of each 8-connected component. Clears `mask`, whose border must be zero. */
function extractComponents(mask: Uint8Array, width: number): number[][] {
  const neighborOffsets = [-width - 1, -width, -width + 1, -1, 1, width - 1, width, width + 1];
  const components: number[][] = [];
  for (let seed = mask.indexOf(1); seed >= 0; seed = mask.indexOf(1, seed)) {
    const component = [seed];
    mask[seed] = 0;
    for (const index of component) {
      for (const offset of neighborOffsets) {
        if (!mask[index + offset]) continue;
        mask[index + offset] = 0;
        component.push(index + offset);
      }
    }
    components.push(component);
  }
  return components;
}

/** Bounds of whatever lies on a smooth background; the full frame for scenery or an empty image. */
export function findLeafBounds(thumbnail: RgbImage): Bounds {
  const { width, height } = thumbnail;
  const gradients = computeGradients(thumbnail);
  const texture = gradients.toSorted()[gradients.length >> 1] ?? 0;
  if (texture > MAX_BACKGROUND_TEXTURE) return FULL_FRAME;

  const threshold = Math.max(MIN_EDGE_STRENGTH, texture * TEXTURE_MULTIPLIER);
  const edgeMask = gradients.map((gradient) => Number(gradient >= threshold));
  const components = extractComponents(edgeMask, width);
  const largestSize = Math.max(0, ...components.map((component) => component.length));
  if (largestSize < MIN_COMPONENT_PIXELS) return FULL_FRAME;

  const indexes = components.filter(({ length }) => length >= largestSize * MIN_COMPONENT_RATIO).flat();
  const columns = indexes.map((index) => index % width);
  const rows = indexes.map((index) => Math.floor(index / width));
  return {
    left: Math.min(...columns) / width,
    top: Math.min(...rows) / height,
    right: (Math.max(...columns) + 1) / width,
    bottom: (Math.max(...rows) + 1) / height,
  };
}
