import fc from 'fast-check';
import { expect, it } from 'vitest';
import { limitLongEdge, mapFrameToPhoto } from './geometry.ts';

const viewfinder = {
  preview: { width: 400, height: 800 },
  frame: { width: 300, height: 400 },
  rotatesWithDevice: true,
};

it('allows for the part of a wider photo that the preview hides', () => {
  expect(mapFrameToPhoto(viewfinder, { width: 3000, height: 4000 })).toEqual({
    originX: 750,
    originY: 1000,
    width: 1500,
    height: 2000,
  });
});

it('rotates the frame when the phone reported landscape', () => {
  expect(mapFrameToPhoto(viewfinder, { width: 4000, height: 3000 })).toEqual({
    originX: 1000,
    originY: 750,
    width: 2000,
    height: 1500,
  });
});

it('does not rotate the frame for a landscape webcam', () => {
  expect(mapFrameToPhoto({ ...viewfinder, rotatesWithDevice: false }, { width: 640, height: 480 })).toEqual({
    originX: 230,
    originY: 120,
    width: 180,
    height: 240,
  });
});

it('always crops whole pixels inside the photo', () => {
  const length = fc.double({ min: 1, max: 2000, noNaN: true });
  const size = fc.record({ width: length, height: length });
  const pixelCount = fc.integer({ min: 1, max: 9000 });
  fc.assert(
    fc.property(
      fc.record({ preview: size, frame: size, rotatesWithDevice: fc.boolean() }),
      pixelCount,
      pixelCount,
      (anyViewfinder, width, height) => {
        const crop = mapFrameToPhoto(anyViewfinder, { width, height });
        expect(Object.values(crop).every((value) => Number.isInteger(value) && value >= 0)).toBe(true);
        expect(crop.width * crop.height).toBeGreaterThan(0);
        expect(crop.originX + crop.width).toBeLessThanOrEqual(width);
        expect(crop.originY + crop.height).toBeLessThanOrEqual(height);
      },
    ),
    { seed: 1 },
  );
});

it('limits the long edge without enlarging or collapsing the image', () => {
  expect(limitLongEdge({ width: 6000, height: 8000 }, 1024)).toEqual({ width: 768, height: 1024 });
  expect(limitLongEdge({ width: 20, height: 10 }, 1024)).toEqual({ width: 20, height: 10 });
  expect(limitLongEdge({ width: 9000, height: 1 }, 1024)).toEqual({ width: 1024, height: 1 });
});
