import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { Browser, Page } from '@playwright/test';

const SHEET_WIDTH = 2100;
const ROW_COUNT = 2;
const GAP = 24;

export interface Screenshot {
  label: string;
  image: Buffer;
}

/** Renders screenshots in a grid, and writes the grid to outputPath. */
export async function writeGrid(
  browser: Browser,
  screenshots: Screenshot[],
  columnCount: number,
  outputPath: string,
) {
  const figures = screenshots.map(
    ({ label, image }) =>
      `<div>${label}<img src="data:image/png;base64,${image.toString('base64')}"></div>`,
  );
  const page = await browser.newPage({
    viewport: { width: SHEET_WIDTH, height: 800 },
    isMobile: false,
  });
  await page.setContent(`
    <style>
      body { margin: 0; font: bold 18px/30px sans-serif; }
      main { display: inline-grid; grid-template-columns: repeat(${columnCount}, auto); gap: ${GAP}px; padding: ${GAP}px; background: #DFE6F1; }
      img { display: block; max-width: 100%; border-radius: 24px; }
    </style>
    <main>${figures.join('')}</main>`);
  await page.locator('main').screenshot({ path: outputPath });
  await page.close();
}

/** Collects the screenshots of one scene. */
export class ContactSheet {
  private readonly screenshots: Screenshot[] = [];

  constructor(private readonly page: Page) {}

  async add(label: string): Promise<Buffer> {
    const image = await this.page.screenshot();
    this.screenshots.push({ label, image });
    return image;
  }

  /** Writes each screenshot to <basePath>/, and the sheets to <basePath>-<number>.png. */
  async write(basePath: string) {
    await mkdir(basePath, { recursive: true });
    for (const { label, image } of this.screenshots) {
      await writeFile(path.join(basePath, `${label}.png`), image);
    }
    const columnCount = Math.max(
      2,
      Math.floor(SHEET_WIDTH / (this.page.viewportSize()!.width + GAP)),
    );
    const sheetSize = columnCount * ROW_COUNT;
    for (let start = 0; start < this.screenshots.length; start += sheetSize) {
      const screenshots = this.screenshots.slice(start, start + sheetSize);
      await writeGrid(
        this.page.context().browser()!,
        screenshots,
        Math.min(columnCount, screenshots.length),
        `${basePath}-${start / sheetSize + 1}.png`,
      );
    }
  }
}
