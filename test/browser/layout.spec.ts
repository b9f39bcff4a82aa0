import { createSampleFind } from '../support/sampleFinds.ts';
import { seedBrowserFinds } from '../support/seedBrowserFinds.ts';
import { expect, test } from './fixtures.ts';
import { expectImageLoaded } from './images.ts';

test.describe('on a 320 × 568 screen', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  test('the parts of a species fit on one row of full-size touch targets', async ({ page }) => {
    for (const speciesId of ['quercus-robur', 'pinus-sylvestris']) {
      await page.goto(`/species/${speciesId}`);
      await expect(page.getByRole('radio', { name: 'Bark' })).toBeVisible();
      const boxes = await Promise.all((await page.getByRole('radio').all()).map((tab) => tab.boundingBox()));
      expect(new Set(boxes.map((box) => box!.y)).size).toBe(1);
      expect(Math.min(...boxes.map((box) => box!.width))).toBeGreaterThanOrEqual(44);
    }
  });

  test.describe('before the camera is allowed', () => {
    test.use({ permissions: [] });
    test.beforeEach(({ page }) =>
      page.addInitScript(() => {
        navigator.permissions.query = async () => Object.assign(new EventTarget(), { state: 'prompt' });
      }),
    );

    test('the first launch shows three plates, and Continue above the tabs', async ({ page }) => {
      await page.goto('/');
      const plates = page.locator('img[src*="/species/"]');
      await expect(plates).toHaveCount(3);
      await expectImageLoaded(plates.first());
      const button = (await page.getByRole('button', { name: 'Continue' }).boundingBox())!;
      const tabBar = (await page.getByRole('tablist').boundingBox())!;
      expect(button.y + button.height).toBeLessThan(tabBar.y);
    });

    test('a photo for a saved Find offers the gallery, and not the tree key', async ({ page }) => {
      await seedBrowserFinds(page, [{}]);
      await page.goto(`/photo/${createSampleFind().id}`);
      await expect(page.getByRole('heading', { name: 'Photograph this tree' })).toBeVisible();
      await expect(page.getByRole('button', { name: 'Choose a photo' })).toBeVisible();
      await expect(page.getByRole('button', { name: /tree key/ })).toHaveCount(0);
    });
  });
});
