import type { Locator } from '@playwright/test';
import { createSampleFind } from '../support/sampleFinds.ts';
import { seedBrowserFinds } from '../support/seedBrowserFinds.ts';
import { takePhoto } from './actions.ts';
import { expect, test } from './fixtures.ts';
import { expectImageLoaded } from './images.ts';

/** Fails if `locator` needs scrolling, or if the tab bar, a footer or a caption covers its lower edge. */
async function expectUncovered(locator: Locator) {
  const isUncovered = (element: Element) => {
    const { left, width, bottom } = element.getBoundingClientRect();
    return element.contains(document.elementFromPoint(left + width / 2, bottom - 2));
  };
  await expect.poll(() => locator.evaluate(isUncovered)).toBe(true);
}

test.describe('on a 320 × 568 screen', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  test('the parts of a species fit on one row of full-size touch targets', async ({ page }) => {
    for (const speciesId of ['quercus-robur', 'pinus-sylvestris']) {
      await page.goto(`/species/${speciesId}`);
      await expectUncovered(page.getByRole('radio', { name: 'Bark' }));
      const boxes = await Promise.all((await page.getByRole('radio').all()).map((tab) => tab.boundingBox()));
      expect(new Set(boxes.map((box) => box!.y)).size).toBe(1);
      expect(Math.min(...boxes.map((box) => box!.width))).toBeGreaterThanOrEqual(44);
    }
  });

  test('a question does not push "This is it" under the footer', async ({ page, fakeRecognizer }) => {
    fakeRecognizer.setResponse({
      candidates: [
        { speciesId: 'ilex-aquifolium', score: 0.42 },
        { speciesId: 'quercus-ilex', score: 0.3 },
      ],
    });
    await page.goto('/');
    await takePhoto(page);
    await expect(page.getByRole('button', { name: /^Answer one question/ })).toBeAttached();
    await expectUncovered(page.getByRole('button', { name: 'This is it: Holly' }));
  });

  test('the hint for another photo is below the header', async ({ page }) => {
    const [find] = await seedBrowserFinds(page, [{ status: 'pending', speciesId: undefined }]);
    await page.goto(`/add-photo/${find.id}/fruit`);
    const hint = (await page.getByText('Fill the frame with').locator('..').boundingBox())!;
    const header = (await page.getByRole('heading').locator('..').boundingBox())!;
    expect(hint.y).toBeGreaterThan(header.y + header.height);
  });

  test('the empty Collection shows its action', async ({ page }) => {
    await page.goto('/collection');
    await expectUncovered(page.getByRole('button', { name: 'Identify a tree' }));
  });

  test('the backup reminder leaves room for the first Find', async ({ page }) => {
    await seedBrowserFinds(page, [{}]);
    await page.goto('/collection');
    await expect(page.getByText('Keep them safe')).toBeVisible();
    await expectUncovered(page.getByTestId('find-row').getByText('English oak'));
  });

  test.describe('before the camera is allowed', () => {
    test.use({ permissions: [] });
    test.beforeEach(({ page }) =>
      page.addInitScript(() => {
        navigator.permissions.query = async () => Object.assign(new EventTarget(), { state: 'prompt' });
      }),
    );

    test('the first launch shows three plates, and both ways to start', async ({ page }) => {
      await page.goto('/');
      const plates = page.locator('img[src*="/species/"]');
      await expect(plates).toHaveCount(3);
      await expectImageLoaded(plates.first());
      await expectUncovered(page.getByRole('button', { name: 'Choose a photo' }));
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

test.describe('on a 1024 × 768 screen', () => {
  test.use({ viewport: { width: 1024, height: 768 } });

  test('both games can be started without scrolling', async ({ page }) => {
    await page.goto('/games');
    await expectUncovered(page.getByRole('button', { name: 'Play Match the part' }));
  });

  test('the caption does not cover a full-screen plate', async ({ page }) => {
    await page.goto('/species/quercus-robur');
    await page.getByRole('button', { name: 'Open full screen', exact: true }).click();
    await expectUncovered(page.getByTestId('zoomed-image'));
  });
});
