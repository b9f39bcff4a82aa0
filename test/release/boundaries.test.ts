import { execFile } from 'node:child_process';
import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { build } from 'esbuild';
import { expect, it, onTestFinished } from 'vitest';

const ROOT_DIRECTORY = path.join(import.meta.dirname, '../..');
const EXPORT_TIMEOUT_MS = 20 * 60_000;
// The Hermes compiler has no Linux build for Arm.
const BYTECODE_FLAGS = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];

const DEFERRED_SOURCE_PATTERN =
  /\/(zod|@reduxjs|react-native-(reanimated|gesture-handler)|domain\/(data|src\/catalogue))\//;

function findDevelopmentFiles(sources: string[]) {
  return sources.filter(
    (source) => !source.includes('node_modules') && /(^|\/)(dev|test|tools)\/|\.test\./.test(source),
  );
}

it.each(['server/src/main.ts', 'server/src/recognition/inferenceWorker.ts', 'mobile/serviceWorker/index.ts'])(
  '%s loads nothing from dev/, test/ or tools/',
  async (entryPoint) => {
    const { metafile } = await build({
      absWorkingDir: ROOT_DIRECTORY,
      entryPoints: [entryPoint],
      bundle: true,
      platform: 'node',
      format: 'esm',
      external: ['sharp', 'onnxruntime-node'],
      metafile: true,
      write: false,
      logLevel: 'silent',
    });
    const sources = Object.keys(metafile.inputs);
    expect(sources).toContain(entryPoint);
    expect(findDevelopmentFiles(sources)).toEqual([]);
  },
);

it(
  'the iOS, Android and web bundles hold nothing from dev/, test/ or tools/, and the first web download no store',
  async () => {
    const outputDirectory = await mkdtemp(path.join(os.tmpdir(), 'leafmark-bundles-'));
    onTestFinished(() => rm(outputDirectory, { recursive: true }));
    await promisify(execFile)(
      'npx',
      ['expo', 'export', '--source-maps', ...BYTECODE_FLAGS, '--output-dir', outputDirectory],
      {
        cwd: path.join(ROOT_DIRECTORY, 'mobile'),
        env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
        maxBuffer: Infinity,
      },
    );

    const mapFiles = (await readdir(outputDirectory, { recursive: true })).filter((file) =>
      /\.(js|hbc)\.map$/.test(file),
    );
    const sourceMaps = await Promise.all(
      mapFiles.map((file) => readFile(path.join(outputDirectory, file), 'utf8')),
    );
    const sources = sourceMaps.flatMap((text) => JSON.parse(text).sources);
    expect(sources.filter((source) => source.endsWith('/createApp.tsx'))).toHaveLength(3);
    expect(findDevelopmentFiles(sources)).toEqual([]);

    const html = await readFile(path.join(outputDirectory, 'index.html'), 'utf8');
    const firstSources = [...html.matchAll(/<script src="\/([^"]+)"/g)].flatMap(
      ([, file]) => JSON.parse(sourceMaps[mapFiles.indexOf(`${file}.map`)]).sources,
    );
    expect(firstSources).toContainEqual(expect.stringMatching(/IdentifyScreen/));
    expect(firstSources.filter((source) => DEFERRED_SOURCE_PATTERN.test(source))).toEqual([]);
  },
  EXPORT_TIMEOUT_MS,
);
