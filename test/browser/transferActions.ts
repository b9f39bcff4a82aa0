import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { pressButton } from './actions.ts';

interface TransferFile {
  name: string;
  buffer: Buffer;
}

export async function downloadFile(page: Page, buttonName: RegExp): Promise<TransferFile> {
  const [download] = await Promise.all([page.waitForEvent('download'), pressButton(page, buttonName)]);
  return { name: download.suggestedFilename(), buffer: await readFile(await download.path()) };
}

/** Starts on Settings. */
export const saveBackup = (page: Page) => downloadFile(page, /^Save a backup\./);

/** Starts on Settings. */
export async function restoreBackup(page: Page, file: TransferFile) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, /^Restore a backup/),
  ]);
  await fileChooser.setFiles({ ...file, mimeType: 'application/zip' });
}
