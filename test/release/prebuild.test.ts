import { execFile } from 'node:child_process';
import { cp, mkdir, mkdtemp, readFile, rm } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { expect, it, onTestFinished } from 'vitest';

const ROOT_DIRECTORY = path.join(import.meta.dirname, '../..');

it(
  'prebuild writes the scene life cycle, the storage limit and only the permissions in use',
  { timeout: 600_000 },
  async () => {
    // A copy, so that a developer's own native projects are left alone.
    await mkdir(path.join(ROOT_DIRECTORY, '.cache'), { recursive: true });
    const projectDirectory = await mkdtemp(path.join(ROOT_DIRECTORY, '.cache/prebuild-'));
    onTestFinished(() => rm(projectDirectory, { recursive: true }));
    for (const file of ['package.json', 'app.config.ts', 'assets/brand'])
      await cp(path.join(ROOT_DIRECTORY, 'mobile', file), path.join(projectDirectory, file), {
        recursive: true,
      });
    await promisify(execFile)('npx', ['expo', 'prebuild', '--no-install'], {
      cwd: projectDirectory,
      env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    });
    const readOutput = (file: string) => readFile(path.join(projectDirectory, file), 'utf8');

    const infoPlist = await readOutput('ios/Leafmark/Info.plist');
    expect(infoPlist).toMatch(/UIApplicationSceneManifest[^]*UISceneDelegateClassName/);
    expect(infoPlist).not.toMatch(/NSMicrophone|NSLocationAlways|NSFaceID/);
    expect(await readOutput('android/gradle.properties')).toContain('AsyncStorage_db_size_in_MB=200');
    const manifest = await readOutput('android/app/src/main/AndroidManifest.xml');
    const permissions = [
      ...manifest.matchAll(/<uses-permission android:name="android\.permission\.(\w+)"\s*\/>/g),
    ];
    expect(permissions.map(([, name]) => name).sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'CAMERA',
      'INTERNET',
      'VIBRATE',
    ]);
  },
);
