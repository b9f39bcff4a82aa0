import { describe, expect, it } from 'vitest';
import {
  addBlade,
  addEllipsoid,
  addFigure,
  measureBounds,
  renderScene,
  renderWithInset,
  Scene,
} from './index.ts';

const SIZE_PX = 100;
const RED = { color: [0.8, 0.1, 0.1] };
const BLUE = { color: [0.1, 0.1, 0.8] };
const SQUARE = { lengthMm: 20, widthMm: 20, outline: () => 1 };

function getPixel({ pixels }, column, row) {
  const [red, green, blue, alpha] = pixels.slice((row * SIZE_PX + column) * 4);
  return { red, green, blue, alpha };
}

function createSphereScene(radius, material = RED) {
  const scene = new Scene();
  addEllipsoid(scene, { radius, material, segments: [48, 48] });
  return scene;
}

function countPixels({ pixels }, predicate) {
  let pixelCount = 0;
  for (let offset = 0; offset < pixels.length; offset += 4) {
    if (pixels[offset + 3] > 127 && predicate(pixels[offset], pixels[offset + 2])) pixelCount++;
  }
  return pixelCount;
}

describe('renderScene', () => {
  it('reports the scale at which it draws', () => {
    const image = renderScene(createSphereScene(10), { sizePx: SIZE_PX });
    const radiusPx = Math.sqrt(countPixels(image, () => true) / Math.PI);
    expect(radiusPx / image.pxPerMm).toBeCloseTo(10, 0);
    expect(getPixel(image, 2, 2).alpha).toBe(0);
  });

  it('lights from the upper left', () => {
    const image = renderScene(createSphereScene(10), { sizePx: SIZE_PX });
    expect(getPixel(image, 32, 32).red).toBeGreaterThan(getPixel(image, 68, 68).red + 40);
  });

  it.each([
    [20, true],
    [-20, false],
  ])('depth-tests a sphere at z = %d', (z, isVisible) => {
    const scene = createSphereScene(10);
    addEllipsoid(scene, { center: [0, 0, z], radius: 3, material: BLUE });
    const { red, blue } = getPixel(renderScene(scene, { sizePx: SIZE_PX }), 50, 50);
    expect(blue > red).toBe(isVisible);
  });

  it('casts a shadow down and to the right', () => {
    const scene = new Scene();
    addBlade(scene, { ...SQUARE, material: RED });
    addEllipsoid(scene, { center: [0, 10, 3], radius: 2.5, material: BLUE });
    const image = renderScene(scene, { sizePx: SIZE_PX });
    expect(getPixel(image, 60, 61).red).toBeLessThan(getPixel(image, 39, 38).red - 10);
  });

  it.each([
    [{}, false],
    [{ roll: 180 }, true],
    [{ scale: [-1, 1, 1] }, false],
  ])('identifies the visible face under pose %j', (pose, expectedIsBack) => {
    const scene = new Scene();
    const material = { color: ({ isBack }) => (isBack ? BLUE : RED).color };
    scene.addGroup(pose, () => addBlade(scene, { ...SQUARE, material }));
    const { red, blue } = getPixel(renderScene(scene, { sizePx: SIZE_PX }), 50, 50);
    expect(blue > red).toBe(expectedIsBack);
  });

  it('rejects an empty scene and non-finite geometry', () => {
    expect(() => renderScene(new Scene(), { sizePx: SIZE_PX })).toThrow('no visible geometry');
    expect(() => createSphereScene(NaN)).toThrow('not finite');
  });
});

describe('layout', () => {
  it('excludes masked parts from the bounds', () => {
    const scene = new Scene();
    addBlade(scene, { ...SQUARE, material: { ...RED, isCovered: (_u, v) => v <= 0.5 } });
    expect(measureBounds(scene).max[1]).toBeCloseTo(10);
  });

  it('places a figure beside the subject without overlap', () => {
    const [x, y] = addFigure(createSphereScene(10), (figure) =>
      addEllipsoid(figure, { radius: 4, material: BLUE }),
    );
    expect(Math.hypot(x, y)).toBeGreaterThan(14);
    expect(Math.hypot(x, y)).toBeLessThan(18);
  });

  it('reports the scale of a magnified inset', () => {
    const artwork = renderWithInset(createSphereScene(50), createSphereScene(2, BLUE), 300);
    const radiusPx = Math.sqrt(countPixels(artwork, (red, blue) => blue > red) / Math.PI);
    expect(radiusPx / artwork.insetScales[0].pxPerMm).toBeCloseTo(2, 1);
  });

  it('draws a large detail at the main scale', () => {
    expect(renderWithInset(createSphereScene(10), createSphereScene(6), SIZE_PX).insetScales).toEqual([]);
  });
});
