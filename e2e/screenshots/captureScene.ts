import path from 'node:path';

import type { Page } from 'playwright-core';

import type { Scene } from './loadScenes';
import type { Options, Size } from './options';
import { SceneDriver } from './SceneDriver';

export type Screenshot = { scene: Scene; variant: string; image: Buffer };

/** Captures `scene` on `page` in each theme. Throws if the scene fails or the app logs an error. */
export async function captureScene(
  page: Page,
  scene: Scene,
  size: Size,
  options: Options,
): Promise<Screenshot[]> {
  const driver = new SceneDriver(page, options);
  const pathPrefix = path.join(options.outputDirectory, scene.feature, scene.name);
  const screenshots: Screenshot[] = [];

  try {
    await page.emulateMedia({ colorScheme: options.themes[0] });
    await scene.arrange(driver);
    for (const theme of options.themes) {
      const variant = `${theme}-${size}`;
      await page.emulateMedia({ colorScheme: theme });
      await driver.waitUntilSettled();
      const image = await page.screenshot({ path: `${pathPrefix}.${variant}.png` });
      screenshots.push({ scene, variant, image });
    }
  } catch (error) {
    driver.monitor.recordError(String(error));
    await page.screenshot({ path: `${pathPrefix}.failed.png` });
  } finally {
    await driver.resetPage();
  }

  driver.monitor.assertNoErrors();
  return screenshots;
}
