import { chromium, type Browser } from 'playwright-core';

import { captureScene, type Screenshot } from './captureScene';
import { loadScenes, type Scene } from './loadScenes';
import { parseOptions, type Options } from './options';
import { writeContactSheets } from './writeContactSheets';

async function main(): Promise<void> {
  const options = parseOptions();
  const scenes = await loadScenes(options.scenePrefixes);
  if (scenes.length === 0) throw new Error(`No scene starts with: ${options.scenePrefixes}`);

  const browser = await chromium.launch({
    executablePath: options.chromiumPath,
    args: ['--disable-gpu'],
  });
  try {
    const screenshots = await captureScenes(browser, scenes, options);
    if (options.writesContactSheets) {
      const sheetPaths = await writeContactSheets(browser, screenshots, options.outputDirectory);
      console.log(sheetPaths.join('\n'));
    }
  } finally {
    await browser.close();
  }
}

/** A failed scene sets the exit code and does not stop the others. */
async function captureScenes(
  browser: Browser,
  scenes: Scene[],
  options: Options,
): Promise<Screenshot[]> {
  const screenshots: Screenshot[] = [];
  for (const scene of scenes) {
    for (const size of options.sizes) {
      const label = `${scene.feature}/${scene.name} (${size})`;
      try {
        screenshots.push(...(await captureScene(browser, scene, size, options)));
        console.log(`ok      ${label}`);
      } catch (error) {
        process.exitCode = 1;
        console.error(`FAILED  ${label}\n${error}`);
      }
    }
  }
  return screenshots;
}

void main();
