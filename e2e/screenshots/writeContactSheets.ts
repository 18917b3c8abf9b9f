import path from 'node:path';

import type { Browser } from 'playwright-core';

import type { Screenshot } from './captureScene';

const SCREENSHOTS_PER_SHEET = 5;

/** Writes each feature's `screenshots` side by side, by variant. Returns the files' paths. */
export async function writeContactSheets(
  browser: Browser,
  screenshots: Screenshot[],
  outputDirectory: string,
): Promise<string[]> {
  const page = await browser.newPage();
  const sheetPaths: string[] = [];

  for (const groupName of new Set(screenshots.map(getGroupName))) {
    const remaining = screenshots.filter((screenshot) => getGroupName(screenshot) === groupName);
    for (let sheetNumber = 1; remaining.length > 0; sheetNumber++) {
      const sheetPath = path.join(outputDirectory, 'sheets', `${groupName}.${sheetNumber}.png`);
      await page.setContent(renderSheet(remaining.splice(0, SCREENSHOTS_PER_SHEET)));
      await page.locator('main').screenshot({ path: sheetPath });
      sheetPaths.push(sheetPath);
    }
  }
  return sheetPaths;
}

function getGroupName({ scene, variant }: Screenshot): string {
  return `${scene.feature}.${variant}`;
}

function renderSheet(screenshots: Screenshot[]): string {
  const figures = screenshots.map(
    ({ scene, image }) => `
      <figure>
        <figcaption>${scene.name}</figcaption>
        <img srcset="data:image/png;base64,${image.toString('base64')} 2x">
      </figure>`,
  );
  return `
    <style>
      main { display: inline-flex; gap: 12px; padding: 12px; background: #94a3b8; }
      figure { margin: 0; font: bold 16px/28px sans-serif; }
    </style>
    <main>${figures.join('')}</main>`;
}
