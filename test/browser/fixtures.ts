import { expect, test as base, type BrowserContext, type Page } from '@playwright/test';
import { RECOGNIZER_WORKER_PATH } from '../../mobile/workers/paths.ts';
import type { Recognizer } from '../../server/src/recognition/recognizer.ts';
import { createFakeRecognizer, type FakeRecognizer } from '../fakes/fakeRecognizer.ts';
import { getLaunchOptions } from '../support/browser.ts';
import { startTestServer, type TestServer } from '../support/startTestServer.ts';

const PERMITTED_HOST = /^(127\.0\.0\.1|(content\.)?eol\.org|)$/;

interface Fixtures {
  fakeRecognizer: FakeRecognizer;
  /** What the server runs: the fake, unless a test file overrides it. */
  recognizer: Recognizer;
  /** Overrides variables of the server's configuration. */
  serverEnvironment: NodeJS.ProcessEnv;
  server: TestServer;
  /** By default the model's Worker does not load, so that only the server answers. */
  hasDeviceModel: boolean;
  /** A page with its own storage, on the same server. */
  otherDevice: Page;
}

/** Not `context.route`, which disables the HTTP cache and would fail the service worker's install. */
function blockDeviceModel(context: BrowserContext) {
  return context.addInitScript((workerPath) => {
    window.Worker = new Proxy(Worker, {
      construct(target, [url, options]) {
        if (String(url).endsWith(workerPath)) throw new Error('This test has no device model');
        return new target(url, options);
      },
    });
  }, RECOGNIZER_WORKER_PATH);
}

/** Tabs are mounted in the background, so these queries would match what no user sees. `getByRole` already skips it. */
export function ignoreHiddenElements(context: BrowserContext): void {
  context.on('page', (page) => {
    for (const method of ['getByText', 'getByTestId', 'getByLabel'] as const) {
      const query = page[method].bind(page);
      page[method] = (...parameters) => query(...parameters).filter({ visible: true });
    }
  });
}

/** Appends uncaught errors and requests to other hosts to `faults`. */
export function recordFaults(context: BrowserContext, faults: string[]): void {
  context.on('weberror', (webError) => faults.push(String(webError.error().stack)));
  context.on('request', (request) => {
    if (!PERMITTED_HOST.test(new URL(request.url()).hostname)) faults.push(`request to ${request.url()}`);
  });
}

/** Each test gets the production web build on a real server with its own database and mail inbox. */
export const test = base.extend<Fixtures>({
  launchOptions: [({}, use) => use(getLaunchOptions(process.env.TEST_CAMERA_FILE!)), { scope: 'worker' }],
  fakeRecognizer: ({}, use) => use(createFakeRecognizer()),
  recognizer: ({ fakeRecognizer }, use) => use(fakeRecognizer),
  serverEnvironment: [{}, { option: true }],
  server: async ({ recognizer, serverEnvironment: environment }, use) => {
    const server = await startTestServer({
      recognizer,
      environment,
      webDirectory: process.env.TEST_WEB_DIRECTORY,
    });
    await use(server);
    await server.close();
  },
  hasDeviceModel: [false, { option: true }],
  baseURL: ({ server }, use) => use(server.url),
  otherDevice: async ({ browser }, use) => {
    const context = await browser.newContext();
    await blockDeviceModel(context);
    ignoreHiddenElements(context);
    await use(await context.newPage());
    await context.close();
  },
  // Every test also proves that nothing throws and that no other host is contacted.
  context: async ({ context, hasDeviceModel }, use) => {
    if (!hasDeviceModel) await blockDeviceModel(context);
    ignoreHiddenElements(context);
    const faults: string[] = [];
    recordFaults(context, faults);
    await use(context);
    expect(faults).toEqual([]);
  },
});

export { expect };
