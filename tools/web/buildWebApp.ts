import { execFile } from 'node:child_process';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress } from 'node:zlib';
import { build } from 'esbuild';
import { getManifest } from 'workbox-build';

const SERVICE_WORKER_FILE_NAME = 'service-worker.js';
export const MOBILE_DIRECTORY = path.join(import.meta.dirname, '../../mobile');

/** Bundles the service worker, with Workbox and the list of files in `webDirectory`, into that directory. */
export async function buildServiceWorker(webDirectory: string): Promise<void> {
  const { manifestEntries, warnings } = await getManifest({
    globDirectory: webDirectory,
    globPatterns: ['**/*'],
    globIgnores: [
      SERVICE_WORKER_FILE_NAME,
      'metadata.json',
      '**/*.br',
      '**/@react-navigation/**',
      '**/species/*/!(*-small.*)',
    ],
    modifyURLPrefix: { '': '/' },
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}[.@]/,
    maximumFileSizeToCacheInBytes: 8 * 1024 * 1024,
  });
  // A warning means that a file was left out, so the app would not open offline.
  if (warnings.length > 0) throw new Error(`Incomplete precache manifest: ${warnings.join(' ')}`);

  await build({
    entryPoints: [path.join(MOBILE_DIRECTORY, 'serviceWorker/index.ts')],
    outfile: path.join(webDirectory, SERVICE_WORKER_FILE_NAME),
    bundle: true,
    minify: true,
    target: 'es2020',
    define: { BUILD_MANIFEST: JSON.stringify(manifestEntries) },
  });
}

/** Writes a Brotli copy of each script and font, which the server sends without compressing it again. */
async function compressFiles(webDirectory: string): Promise<void> {
  const files = (await readdir(webDirectory, { recursive: true })).filter((file) =>
    /[.-][0-9a-f]{32}\.(js|ttf)$/.test(file),
  );
  await Promise.all(
    files.map(async (file) => {
      const filePath = path.join(webDirectory, file);
      await writeFile(`${filePath}.br`, await promisify(brotliCompress)(await readFile(filePath)));
    }),
  );
}

/** Replaces `outputDirectory` with the production web build. */
export async function buildWebApp(outputDirectory: string): Promise<void> {
  await promisify(execFile)(
    'npx',
    ['expo', 'export', '--platform', 'web', '--output-dir', path.resolve(outputDirectory)],
    {
      cwd: MOBILE_DIRECTORY,
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      maxBuffer: 64 * 1024 * 1024,
    },
  );
  await buildServiceWorker(outputDirectory);
  await compressFiles(outputDirectory);
}
