import sharp from 'sharp';
import { createLogger } from '../../server/src/logger.ts';
import { createOnnxRecognizer, type Recognizer } from '../../server/src/recognition/index.ts';
import { CAMERA_SPECIES, loadLeafPlate } from '../support/leafPhotos.ts';
import { confirmFirstCandidate, importPhoto, openTab, pressButton, takePhoto } from './actions.ts';
import { expect, test as base } from './fixtures.ts';

const test = base.extend<object, { onnxRecognizer: Recognizer }>({
  onnxRecognizer: [
    async ({}, use) => {
      const recognizer = await createOnnxRecognizer({ logger: createLogger('error'), builtInOnly: true });
      await use(recognizer);
      await recognizer.close();
    },
    { scope: 'worker' },
  ],
  recognizer: ({ onnxRecognizer }, use) => use(onnxRecognizer),
});

const NON_LEAF_DRAWINGS = {
  'a mug': `<rect width="600" height="600" fill="#d9d2c4"/><rect y="400" width="600" height="200" fill="#8a5f3c"/>
    <path d="M390 240c130-20 130 170 0 150" fill="none" stroke="#2b5d9b" stroke-width="30"/>
    <path d="M170 190v240c0 60 230 60 230 0V190z" fill="#2f68ad"/>
    <ellipse cx="285" cy="190" rx="110" ry="34" fill="#4a2c17" stroke="#f4f4f0" stroke-width="10"/>`,
  'blank paper': '<rect width="600" height="600" fill="#f3f1ea"/>',
  'a black frame': '<rect width="600" height="600" fill="#020202"/>',
};

async function readScores(page) {
  const candidates = page.getByTestId('candidate');
  await expect(candidates.first()).toBeVisible();
  return (await candidates.getByText(/^\d+%$/).allInnerTexts()).map((text) => parseInt(text));
}

test('acceptance 4: a captured leaf gets ranked candidates, and "This is it" saves an identified Find', async ({
  page,
}) => {
  await page.goto('/');
  await expect(page.getByText('Place one leaf inside the frame on a plain background')).toBeVisible();
  await takePhoto(page);

  const scores = await readScores(page);
  expect(scores.length).toBeLessThanOrEqual(5);
  expect(scores[0]).toBeGreaterThanOrEqual(30);
  expect(scores).toEqual(scores.toSorted((first, second) => second - first));
  await expect(page.getByTestId('candidate').first()).toContainText(CAMERA_SPECIES.commonName);

  await confirmFirstCandidate(page);
  await page.goto('/collection');
  await expect(page.getByText('1 of 156 species')).toBeVisible();
  await expect(page.getByText(CAMERA_SPECIES.commonName)).toBeVisible();
});

test('acceptance 5: with the camera denied, Identify explains why and a gallery photo reaches Results', async ({
  page,
  context,
}) => {
  await context.clearPermissions();
  // Granting a list denies everything outside it.
  await context.grantPermissions([]);
  await page.goto('/');
  await openTab(page, 'Identify');
  await expect(page.getByText('Leafmark needs the camera')).toBeVisible();

  await importPhoto(page, await loadLeafPlate('ginkgo-biloba').jpeg().toBuffer());
  await expect(page.getByTestId('candidate').first()).toContainText('Ginkgo biloba');
});

test('acceptance 12: a non-leaf photo gets the low-confidence message', async ({ page }) => {
  await page.goto('/');
  for (const [subject, shapes] of Object.entries(NON_LEAF_DRAWINGS)) {
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="600" height="600">${shapes}</svg>`;
    await importPhoto(page, await sharp(Buffer.from(svg)).jpeg().toBuffer());

    await expect(page.getByText('Low confidence, try another leaf'), subject).toBeVisible({
      timeout: 60_000,
    });
    await expect(page.getByTestId('candidate').getByText(/^([3-9]\d|100)%$/), subject).toHaveCount(0);
    await pressButton(page, 'Retake');
  }
});
