import { mkdtemp, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { buildWebApp } from '../../tools/web/buildWebApp.ts';
import { writeCameraFile } from '../support/leafPhotos.ts';

/** Set TEST_WEB_DIRECTORY to reuse a web build. */
export default async function setUpBrowserTests() {
  const directory = await mkdtemp(path.join(os.tmpdir(), 'leafmark-browser-'));
  process.env.TEST_CAMERA_FILE = path.join(directory, 'camera.mjpeg');
  await writeCameraFile(process.env.TEST_CAMERA_FILE);
  if (!process.env.TEST_WEB_DIRECTORY) {
    process.env.TEST_WEB_DIRECTORY = path.join(directory, 'web');
    await buildWebApp(process.env.TEST_WEB_DIRECTORY);
  }
  return () => rm(directory, { recursive: true });
}
