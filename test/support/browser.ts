import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';
import which from 'which';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

export const PHONE_CONTEXT_OPTIONS = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  isMobile: true,
  locale: 'en-GB',
  timezoneId: 'Europe/London',
  permissions: ['camera', 'geolocation'],
  geolocation: { latitude: 51.478712, longitude: -0.295634, accuracy: 8 },
} satisfies BrowserContextOptions;

function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (!executablePath)
    throw new Error(`None of ${CHROMIUM_COMMANDS.join(', ')} is on PATH; set CHROMIUM_PATH`);
  return executablePath;
}

/** `cameraFile` is a JPEG with the extension .mjpeg, which the browser's camera then shows. */
export function getLaunchOptions(cameraFile: string): LaunchOptions {
  return {
    executablePath: findChromium(),
    args: [
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-video-capture=${cameraFile}`,
      // No request leaves the machine.
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
      '--disable-gpu',
      '--disable-quic',
    ],
  };
}
