import { expect, type Locator } from '@playwright/test';

/** Waits until the first image that `images` matches has been decoded. */
export async function expectImageLoaded(images: Locator) {
  await expect
    .poll(() => images.first().evaluate((image: HTMLImageElement) => image.naturalWidth))
    .toBeGreaterThan(0);
}
