import { expect, test as base, type Page } from '@playwright/test';
import type { Recognizer } from '../../server/src/recognition/recognizer.ts';
import { createFakeRecognizer, type FakeRecognizer } from '../fakes/fakeRecognizer.ts';
import { getLaunchOptions } from '../support/browser.ts';
import { startTestServer, type TestServer } from '../support/startTestServer.ts';

const PERMITTED_HOST = /^(127\.0\.0\.1|(content\.)?eol\.org|)$/;

interface Fixtures {
  fakeRecognizer: FakeRecognizer;
  /** What the server runs: the fake, unless a test file overrides it. */
  recognizer: Recognizer;
  server: TestServer;
  /** A page with its own storage, on the same server. */
  otherDevice: Page;
}

/** Each test gets the production web build on a real server with its own database and mail inbox. */
export const test = base.extend<Fixtures>({
  launchOptions: [({}, use) => use(getLaunchOptions(process.env.TEST_CAMERA_FILE!)), { scope: 'worker' }],
  fakeRecognizer: ({}, use) => use(createFakeRecognizer()),
  recognizer: ({ fakeRecognizer }, use) => use(fakeRecognizer),
  server: async ({ recognizer }, use) => {
    const server = await startTestServer({ recognizer, webDirectory: process.env.TEST_WEB_DIRECTORY });
    await use(server);
    await server.close();
  },
  baseURL: ({ server }, use) => use(server.url),
  otherDevice: async ({ browser }, use) => {
    const context = await browser.newContext();
    await use(await context.newPage());
    await context.close();
  },
  // Every test also proves that nothing throws and that no other host is contacted.
  context: async ({ context }, use) => {
    const faults: string[] = [];
    context.on('weberror', (webError) => faults.push(String(webError.error().stack)));
    context.on('request', (request) => {
      if (!PERMITTED_HOST.test(new URL(request.url()).hostname)) faults.push(`request to ${request.url()}`);
    });
    await use(context);
    expect(faults).toEqual([]);
  },
});

export { expect };
