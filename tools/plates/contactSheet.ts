import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp, { type OverlayOptions, type Sharp } from 'sharp';
import { renderLabel } from './label.ts';

const MAX_SHEET_WIDTH_PX = 2000;
const MAX_ROW_COUNT = 4;
const CAPTION_HEIGHT_PX = 22;

export interface SheetCell {
  image: Sharp;
  caption: string;
}

async function writePage(
  cells: SheetCell[],
  cellSizePx: number,
  columnCount: number,
  filePath: string,
): Promise<void> {
  const rowHeight = cellSizePx + CAPTION_HEIGHT_PX;
  const raw = { width: cellSizePx, height: cellSizePx, channels: 4 } as const;
  const overlays: OverlayOptions[] = [];
  for (const [index, { image, caption }] of cells.entries()) {
    const left = (index % columnCount) * cellSizePx;
    const top = Math.floor(index / columnCount) * rowHeight;
    const pixels = await image.clone().resize(cellSizePx, cellSizePx).ensureAlpha().raw().toBuffer();
    overlays.push(
      { input: pixels, raw, left, top },
      { input: (await renderLabel(caption, 14)).png, left: left + 4, top: top + cellSizePx + 3 },
    );
  }
  const width = Math.min(cells.length, columnCount) * cellSizePx;
  const height = Math.ceil(cells.length / columnCount) * rowHeight;
  await sharp({ create: { width, height, channels: 3, background: '#FFFFFF' } })
    .composite(overlays)
    .toFile(filePath);
}

/** Writes as many pages as the cells need (sheet.png, sheet-2.png, ...) and returns their paths. */
export async function writeContactSheets(
  cells: SheetCell[],
  cellSizePx: number,
  filePath: string,
): Promise<string[]> {
  const columnCount = Math.max(1, Math.floor(MAX_SHEET_WIDTH_PX / cellSizePx));
  const pageSize = columnCount * Math.min(columnCount, MAX_ROW_COUNT);
  const { dir, name, ext } = path.parse(path.resolve(filePath));
  await mkdir(dir, { recursive: true });
  const pagePaths: string[] = [];
  for (let start = 0; start < cells.length; start += pageSize) {
    const pagePath = path.join(dir, start === 0 ? name + ext : `${name}-${pagePaths.length + 1}${ext}`);
    await writePage(cells.slice(start, start + pageSize), cellSizePx, columnCount, pagePath);
    pagePaths.push(pagePath);
  }
  return pagePaths;
}
