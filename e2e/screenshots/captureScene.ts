import path from 'node:path';

import type { Browser, Page } from 'playwright-core';

import type { Scene } from './loadScenes';
import { DEVICES, type Options, type Size } from './options';
import { SceneDriver } from './SceneDriver';

export type Screenshot = { scene: Scene; variant: string; image: Buffer };

const ACTION_TIMEOUT_MS = 20_000;
/** The first page load waits for Metro to bundle the app. */
const NAVIGATION_TIMEOUT_MS = 180_000;
/** Chromium's own log of the failed requests that error and offline scenes cause. */
const NETWORK_LOG_PATTERN =
  /^WebSocket connection to|^Failed to load resource.*(status of|ERR_INTERNET_DISCONNECTED)/;

/** Captures `scene` at `size` in each theme. Throws if the scene fails or the app logs an error. */
export async function captureScene(
  browser: Browser,
  scene: Scene,
  size: Size,
  options: Options,
): Promise<Screenshot[]> {
  const page = await openPage(browser, size, options);
  const errors = collectErrors(page);
  const pathPrefix = path.join(options.outputDirectory, scene.feature, scene.name);
  const screenshots: Screenshot[] = [];

  try {
    const driver = new SceneDriver(page, options);
    await scene.arrange(driver);
    for (const theme of options.themes) {
      const variant = `${theme}-${size}`;
      await page.emulateMedia({ colorScheme: theme });
      await driver.waitUntilSettled();
      const image = await page.screenshot({ path: `${pathPrefix}.${variant}.png` });
      screenshots.push({ scene, variant, image });
    }
  } catch (error) {
    errors.push(String(error));
    await page.screenshot({ path: `${pathPrefix}.failed.png` });
  } finally {
    await page.unrouteAll({ behavior: 'ignoreErrors' });
    await page.close();
  }

  if (errors.length > 0) throw new Error(errors.join('\n'));
  return screenshots;
}

async function openPage(browser: Browser, size: Size, options: Options): Promise<Page> {
  const { viewport, insets } = DEVICES[size];
  const page = await browser.newPage({
    viewport,
    deviceScaleFactor: 2,
    colorScheme: options.themes[0],
    locale: 'en-US',
    timezoneId: 'America/New_York',
  });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  page.setDefaultNavigationTimeout(NAVIGATION_TIMEOUT_MS);

  const devToolsSession = await page.context().newCDPSession(page);
  await devToolsSession.send('Emulation.setSafeAreaInsetsOverride', { insets });
  // Without Metro's sockets, saving a file cannot reload the page in the middle of a scene.
  const previewHost = new URL(options.previewUrl).host;
  await page.routeWebSocket(
    (url) => url.host === previewHost,
    () => {},
  );
  return page;
}

function collectErrors(page: Page): string[] {
  const errors: string[] = [];
  page.on('pageerror', (error) => errors.push(`Uncaught ${error}`));
  page.on('console', (message) => {
    if (message.type() === 'error' && !NETWORK_LOG_PATTERN.test(message.text())) {
      errors.push(`console.error: ${message.text()}`);
    }
  });
  return errors;
}
