import { readFile, writeFile } from 'node:fs/promises';
import sharp from 'sharp';
import { loadLeafPlate } from '../support/leafPhotos.ts';
import { createXmpPacket } from '../support/xmpPacket.ts';
import {
  confirmFirstCandidate,
  importPhoto,
  openTab,
  pressButton,
  takePhoto,
  waitForCameraPreview,
} from './actions.ts';
import { expect, test } from './fixtures.ts';

/** The marked image at orientation 6, with the tagged leaf's tags. It is a file because sharp cannot encode HEVC. */
const HEIC_PATH = new URL('../fixtures/rotated.heic', import.meta.url);

const createImage = (width, height, background, noise?) =>
  sharp({ create: { width, height, channels: 3, background, ...(noise && { noise }) } });

/** Imports the file and returns the JPEG that the server received. */
async function uploadPhoto(page, fakeRecognizer, buffer, mimeType?) {
  await importPhoto(page, buffer, mimeType);
  await expect(page.getByTestId('candidate').first()).toBeVisible();
  await pressButton(page, 'Retake');
  return fakeRecognizer.requests.at(-1).photo;
}

async function readPixel(photo, left, top) {
  return [...(await sharp(photo).extract({ left, top, width: 1, height: 1 }).raw().toBuffer())];
}

/** White, with a black square in the top left corner of the stored pixels. */
function createMarkedImage(orientation, format) {
  return createImage(40, 40, 'black')
    .extend({ right: 120, bottom: 40, background: 'white' })
    .withMetadata({ orientation })
    .toFormat(format)
    .toBuffer();
}

function readPattern(file) {
  return sharp(file)
    .autoOrient()
    .resize({ width: 4, height: 4, fit: 'inside' })
    .threshold()
    .raw()
    .toBuffer({ resolveWithObject: true });
}

/** The browser gives no MIME type to a file with no extension. */
async function importUntypedFile(page, bytes) {
  const filePath = test.info().outputPath('photo');
  await writeFile(filePath, bytes);
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, 'Choose a photo'),
  ]);
  await fileChooser.setFiles(filePath);
}

test.beforeEach(({ page }) => page.goto('/'));

test('every kind of picture is uploaded as a JPEG within the limits', async ({ page, fakeRecognizer }) => {
  const leaf = () => loadLeafPlate('quercus-robur').resize(600);
  const cases = [
    [leaf().png(), 'image/png', [600, 600]],
    [leaf().webp(), 'image/webp', [600, 600]],
    [leaf().toColorspace('b-w').jpeg(), 'image/jpeg', [600, 600]],
    [createImage(3, 2, 'green').png(), 'image/png', [3, 2]],
    [createImage(8000, 6000, 'green').jpeg(), 'image/jpeg', [1024, 768]],
    [
      createImage(1024, 1024, 'grey', { type: 'gaussian', mean: 128, sigma: 200 }).png(),
      'image/png',
      [1024, 1024],
    ],
  ] as const;

  for (const [image, mimeType, [width, height]] of cases) {
    const photo = await uploadPhoto(page, fakeRecognizer, await image.toBuffer(), mimeType);
    expect(await sharp(photo).metadata()).toMatchObject({ format: 'jpeg', width, height });
    expect(photo.length).toBeLessThanOrEqual(400 * 1024);
  }
});

test('transparent pixels become white', async ({ page, fakeRecognizer }) => {
  const png = await createImage(64, 64, 'black').ensureAlpha(0).png().toBuffer();
  expect(await readPixel(await uploadPhoto(page, fakeRecognizer, png, 'image/png'), 5, 5)).toEqual([
    255, 255, 255,
  ]);
});

for (const format of ['jpeg', 'webp', 'png'] as const) {
  test(`all eight EXIF orientations of a ${format} arrive upright`, async ({ page, fakeRecognizer }) => {
    for (let orientation = 1; orientation <= 8; orientation += 1) {
      const original = await createMarkedImage(orientation, format);
      const photo = await uploadPhoto(page, fakeRecognizer, original, `image/${format}`);
      expect(await readPattern(photo), `orientation ${orientation}`).toEqual(await readPattern(original));
    }
  });
}

const createTaggedLeaf = (IFD2, latitudeReference = 'N', longitudeReference = 'W') =>
  loadLeafPlate('quercus-robur').withExif({
    IFD2,
    IFD3: {
      GPSLatitudeRef: latitudeReference,
      GPSLatitude: '55/1 55/1 2922/100',
      GPSLongitudeRef: longitudeReference,
      GPSLongitude: '3/1 17/1 4125/100',
    },
  });
const XMP_PACKET = createXmpPacket({
  'xmp:ModifyDate': '2025-01-01T09:00:00Z',
  'photoshop:DateCreated': '2024-07-02T00:30:00+01:00',
  'exif:GPSLatitude': '55,55.487N',
  'exif:GPSLongitude': '3,17.6875W',
});
const TAGGED_FILES = {
  'a JPEG': () => createTaggedLeaf({ DateTimeOriginal: '2024:07:02 00:30:00' }).jpeg().toBuffer(),
  'a JPEG with irregular tags': () =>
    createTaggedLeaf({ DateTimeDigitized: '2024/07/02 00:30' }, 'n', 'w').jpeg().toBuffer(),
  'a JPEG with only XMP': () => loadLeafPlate('quercus-robur').withXmp(XMP_PACKET).jpeg().toBuffer(),
  'a PNG with only XMP': () => loadLeafPlate('quercus-robur').withXmp(XMP_PACKET).png().toBuffer(),
  'a HEIC file': () => readFile(HEIC_PATH),
};

for (const [description, createFile] of Object.entries(TAGGED_FILES)) {
  test(`${description} keeps its own day and position, and is uploaded without them`, async ({
    page,
    fakeRecognizer,
  }) => {
    await importUntypedFile(page, await createFile());
    await confirmFirstCandidate(page);

    await expect(page.getByText(/\b2 Jul(y)? 2024/)).toBeVisible();
    await expect(page.getByText(/NT 191\d* 709/)).toBeVisible();
    const { exif, xmp } = await sharp(fakeRecognizer.requests[0].photo).metadata();
    expect([exif, xmp]).toEqual([undefined, undefined]);
  });
}

test('a rotated HEIC file arrives upright, and no other file loads its decoder', async ({
  page,
  fakeRecognizer,
}) => {
  const workerUrls: string[] = [];
  page.on('worker', (worker) => workerUrls.push(worker.url()));
  const equivalentJpeg = await createMarkedImage(6, 'jpeg');
  await uploadPhoto(page, fakeRecognizer, equivalentJpeg);
  expect(workerUrls).toEqual([]);

  const photo = await uploadPhoto(page, fakeRecognizer, await readFile(HEIC_PATH), 'image/heic');
  expect(await readPattern(photo)).toEqual(await readPattern(equivalentJpeg));
  expect(workerUrls).toEqual([expect.stringContaining('heic')]);
});

for (const mimeType of ['text/plain', 'image/jpeg']) {
  test(`a file that is no image gets a plain message (${mimeType})`, async ({ page, fakeRecognizer }) => {
    await importPhoto(page, Buffer.from('shopping list'), mimeType);
    await expect(page.getByRole('alert')).toContainText('That file isn’t a photo');
    expect(fakeRecognizer.requests).toEqual([]);
  });
}

test('a shutter press before the camera’s first frame waits for it, and takes no black photo', async ({
  page,
  fakeRecognizer,
}) => {
  await page.addInitScript(() => {
    const { set } = Object.getOwnPropertyDescriptor(HTMLMediaElement.prototype, 'srcObject')!;
    Object.defineProperty(HTMLMediaElement.prototype, 'srcObject', {
      set(stream) {
        addEventListener('startvideo', () => set!.call(this, stream));
      },
    });
  });
  await page.reload();
  await takePhoto(page);
  await expect(page.getByRole('button', { name: 'Take photo' })).toBeDisabled();
  await page.evaluate(() => dispatchEvent(new Event('startvideo')));
  await expect(page.getByTestId('candidate').first()).toBeVisible();
  const { channels } = await sharp(fakeRecognizer.requests[0].photo).stats();
  expect(channels[1].mean).toBeGreaterThan(100);
});

test('the preview is live again after another tab, and the photo is cropped to the frame', async ({
  page,
  fakeRecognizer,
}) => {
  await waitForCameraPreview(page);
  await openTab(page, 'Guide');
  await expect(page.locator('video')).toHaveCount(0);
  await openTab(page, 'Identify');
  await waitForCameraPreview(page);

  const frame = (await page.getByTestId('placement-frame').boundingBox())!;
  const scale = await page
    .locator('video')
    .evaluate((video: HTMLVideoElement) =>
      Math.min(video.videoWidth / video.clientWidth, video.videoHeight / video.clientHeight),
    );
  await takePhoto(page);
  await expect(page.getByTestId('candidate').first()).toBeVisible();

  expect(await sharp(fakeRecognizer.requests[0].photo).metadata()).toMatchObject({
    width: Math.round(frame.width * scale),
    height: Math.round(frame.height * scale),
  });
});
