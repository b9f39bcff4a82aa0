import { execFile } from 'node:child_process';
import { EventEmitter, once } from 'node:events';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import type { IdentifyReply } from '@leafmark/domain/api';
import type { Page } from '@playwright/test';
import type { RuntimeMessage } from '../../mobile/services/recognizer/protocol.ts';
import { MOBILE_DIRECTORY } from '../../tools/web/buildWebApp.ts';

const PAGE_PROPS = { names: ['onMessage'], props: {} };

/** The map is a DOM component too, and the pages' names are hashes of the checkout's path. */
async function findRuntimePage(pageDirectory: string): Promise<string> {
  for (const name of await readdir(pageDirectory)) {
    if (!/^[0-9a-f]{32}\.html$/.test(name)) continue;
    const pagePath = path.join(pageDirectory, name);
    const [, scriptPath = ''] = /<script src="([^"]+)"/.exec(await readFile(pagePath, 'utf8')) ?? [];
    const script = await readFile(path.join(pageDirectory, scriptPath), 'utf8');
    if (script.includes('phoneRuntime.startModel')) return pagePath;
  }
  throw new Error(`${pageDirectory} holds no DOM component that starts the model`);
}

/** Bundles the app as Xcode's release build does, and returns the path of the WebView's page. */
export async function exportRuntimePage(outputDirectory: string): Promise<string> {
  const outputFlags = [
    '--bundle-output',
    path.join(outputDirectory, 'main.jsbundle'),
    '--assets-dest',
    outputDirectory,
  ];
  await promisify(execFile)(
    'npx',
    ['expo', 'export:embed', '--platform', 'ios', '--dev', 'false', ...outputFlags],
    {
      cwd: MOBILE_DIRECTORY,
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      maxBuffer: Infinity,
    },
  );
  return findRuntimePage(path.join(outputDirectory, 'www.bundle'));
}

/** Opens the page from `file://` behind a stand-in for the WebView's bridge, and waits for the model. */
export async function openRuntimePage(page: Page, pagePath: string) {
  const events = new EventEmitter();
  await page.exposeFunction('postToApp', async (text: string) => {
    const { type, data } = JSON.parse(text) as { type: string; data: { args: [RuntimeMessage] } };
    if (type === '$$dom_ready') {
      const eventOptions = JSON.stringify({ detail: { type: '$$props', data: PAGE_PROPS } });
      await page.evaluate(`dispatchEvent(new CustomEvent('$$dom_event', ${eventOptions}))`);
    } else if (type === '$$native_action') {
      const [message] = data.args;
      if ('reason' in message) events.emit('error', new Error(`${message.type}: ${message.reason}`));
      else events.emit(message.type, message);
    }
  });
  const injectedObject = JSON.stringify({ EXPO_DOM_HOST_OS: 'ios', initialProps: PAGE_PROPS });
  await page.addInitScript(`window.ReactNativeWebView = {
    postMessage: (text) => void postToApp(text),
    injectedObjectJson: () => JSON.stringify(${injectedObject}),
  }`);
  await Promise.all([once(events, 'readyOffline'), page.goto(pathToFileURL(pagePath).href)]);

  return async function identifyPhoto(photo: Buffer): Promise<IdentifyReply> {
    const [[message]] = await Promise.all([
      once(events, 'reply') as Promise<[{ reply: IdentifyReply }]>,
      page.evaluate(`_domRefProxy.identifyPhoto("${photo.toString('base64')}")`),
    ]);
    return message.reply;
  };
}

/** The largest difference between the two replies' scores for one species. */
export function getMaxScoreDifference(first: IdentifyReply, second: IdentifyReply): number {
  const speciesIds = Object.keys({ ...first.scores, ...second.scores });
  return Math.max(
    ...speciesIds.map((id) => Math.abs((first.scores?.[id] ?? NaN) - (second.scores?.[id] ?? NaN))),
  );
}
