// Bundles mobile/workers, whose libraries Metro cannot bundle, with the server's built-in model.
import { createHash } from 'node:crypto';
import { mkdir, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { build, type BuildOptions } from 'esbuild';
import {
  HEIC_WORKER_PATH,
  PHONE_RUNTIME_DIRECTORY,
  PHONE_RUNTIME_PATH,
  RECOGNIZER_WORKER_PATH,
  WEB_MODEL_DIRECTORY,
} from '../../mobile/workers/paths.ts';

const SOURCE_DIRECTORY = path.join(import.meta.dirname, '../../mobile/workers');
const MODEL_DIRECTORY = path.join(import.meta.dirname, '../../server/models/built-in');
const MODEL_SOURCE_PATHS = {
  runtime: createRequire(SOURCE_DIRECTORY).resolve('onnxruntime-web/ort-wasm-simd-threaded.wasm'),
  encoder: path.join(MODEL_DIRECTORY, 'encoder.onnx'),
  head: path.join(MODEL_DIRECTORY, 'head.onnx'),
};
/** Bounds the temporary strings that the WebView holds while it decodes a file. */
const CHUNK_BYTE_COUNT = 3 * 2 ** 19;

/** Content by path, relative to the output directory. */
type OutputFiles = Map<string, Uint8Array>;

function readModelFiles() {
  return Promise.all(
    Object.entries(MODEL_SOURCE_PATHS).map(async ([name, sourcePath]) => {
      const bytes = await readFile(sourcePath);
      const hash = createHash('md5').update(bytes).digest('hex');
      return { name, bytes, fileName: `${name}.${hash}${path.extname(sourcePath)}` };
    }),
  );
}

async function defineModel(modelFiles: Awaited<ReturnType<typeof readModelFiles>>, pathPrefix: string) {
  const entries = modelFiles.map(({ name, bytes, fileName }) => [
    name,
    { path: pathPrefix + fileName, byteCount: bytes.length },
  ]);
  return {
    MODEL_FILES: JSON.stringify(Object.fromEntries(entries)),
    MODEL_MANIFEST: await readFile(path.join(MODEL_DIRECTORY, 'model.json'), 'utf8'),
    // A classic script has no `import.meta`, and a `file://` page cannot load a module.
    'import.meta.url': 'location.href',
  };
}

async function bundleScript(entryPath: string, options: BuildOptions): Promise<Uint8Array> {
  const { outputFiles } = await build({
    ...options,
    entryPoints: [path.join(SOURCE_DIRECTORY, entryPath)],
    bundle: true,
    minify: true,
    target: 'es2020',
    loader: { '.wasm': 'binary' },
    logLevel: 'error',
    write: false,
  });
  return outputFiles[0]!.contents;
}

/**
 * Deletes the other files of `hashedDirectory`. Leaves an unchanged file alone, because the Android and iOS
 * builds may run at once and each copies this output.
 */
async function syncFiles(outputDirectory: string, files: OutputFiles, hashedDirectory: string) {
  await mkdir(path.join(outputDirectory, hashedDirectory), { recursive: true });
  for (const fileName of await readdir(path.join(outputDirectory, hashedDirectory))) {
    const relativePath = `${hashedDirectory}/${fileName}`;
    if (!files.has(relativePath)) await rm(path.join(outputDirectory, relativePath), { force: true });
  }
  for (const [relativePath, bytes] of files) {
    const filePath = path.join(outputDirectory, relativePath);
    const existingBytes = await readFile(filePath).catch(() => undefined);
    if (!existingBytes?.equals(bytes)) await writeFile(filePath, bytes);
  }
}

/** The constants that the web app's Worker and service worker are bundled with. */
export async function defineWebModel() {
  return defineModel(await readModelFiles(), `/${WEB_MODEL_DIRECTORY}/`);
}

/** Writes the web app's Workers and the model under `siteDirectory`. */
export async function buildWebWorkers(siteDirectory: string): Promise<void> {
  const define = await defineWebModel();
  const files: OutputFiles = new Map([
    [RECOGNIZER_WORKER_PATH, await bundleScript('recognizer/webWorker.ts', { define })],
    // libheif requires these modules only under Node.
    [
      HEIC_WORKER_PATH,
      await bundleScript('heicDecoder.ts', { external: ['node:*', 'fs', 'path', 'crypto'] }),
    ],
  ]);
  for (const { fileName, bytes } of await readModelFiles())
    files.set(`${WEB_MODEL_DIRECTORY}/${fileName}`, bytes);
  await syncFiles(siteDirectory, files, WEB_MODEL_DIRECTORY);
}

/** Writes the WebView's scripts under `publicDirectory`, which Expo embeds beside a DOM component. */
export async function buildPhoneRuntime(publicDirectory: string): Promise<void> {
  const modelFiles = await readModelFiles();
  const define = await defineModel(modelFiles, '');
  const files: OutputFiles = new Map([
    [
      PHONE_RUNTIME_PATH,
      await bundleScript('recognizer/phoneRuntime.ts', { define, globalName: 'phoneRuntime' }),
    ],
  ]);
  for (const { fileName, bytes } of modelFiles) {
    for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTE_COUNT) {
      const base64 = bytes.toString('base64', offset, offset + CHUNK_BYTE_COUNT);
      const script = Buffer.from(`phoneRuntime.receiveChunk("${base64}");`);
      files.set(`${PHONE_RUNTIME_DIRECTORY}/${fileName}.${offset}.js`, script);
    }
  }
  await syncFiles(publicDirectory, files, PHONE_RUNTIME_DIRECTORY);
}
