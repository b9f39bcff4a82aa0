import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

const MOBILE_DIRECTORY = path.join(import.meta.dirname, '../../mobile');

/** Writes the production web build to `outputDirectory`. */
export async function exportWebApp(outputDirectory: string): Promise<void> {
  await promisify(execFile)('npx', ['expo', 'export', '--platform', 'web', '--output-dir', outputDirectory], {
    cwd: MOBILE_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    maxBuffer: 64 * 1024 * 1024,
  });
}
