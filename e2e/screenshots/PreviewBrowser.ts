import { chromium, type Browser, type Page } from 'playwright-core';

import type { Device, Options } from './options';
import type { ServerUrls } from './SceneDriver';
import { servePreviewSnapshot } from './servePreviewSnapshot';

const ACTION_TIMEOUT_MS = 20_000;
/** The first page load waits for Metro to bundle the app. */
const NAVIGATION_TIMEOUT_MS = 180_000;

/** Chromium, and the snapshot of the development preview that its pages load. */
export class PreviewBrowser {
  static async launch(options: Options): Promise<PreviewBrowser> {
    const snapshot = await servePreviewSnapshot(options);
    const browser = await chromium.launch({
      executablePath: options.chromiumPath,
      args: ['--disable-gpu', '--font-render-hinting=none'],
    });
    browser.on('disconnected', snapshot.close);
    return new PreviewBrowser(browser, { previewUrl: snapshot.url, apiUrl: options.apiUrl });
  }

  private constructor(
    readonly browser: Browser,
    readonly urls: ServerUrls,
  ) {}

  /** Scenes share a page, because a new one would compile the whole bundle again. */
  async openPage({ viewport, insets }: Device): Promise<Page> {
    const page = await this.browser.newPage({
      viewport,
      deviceScaleFactor: 2,
      locale: 'en-US',
      timezoneId: 'America/New_York',
    });
    page.setDefaultTimeout(ACTION_TIMEOUT_MS);
    page.setDefaultNavigationTimeout(NAVIGATION_TIMEOUT_MS);

    const devToolsSession = await page.context().newCDPSession(page);
    await devToolsSession.send('Emulation.setSafeAreaInsetsOverride', { insets });
    // The snapshot has none of Metro's sockets, and Expo reports a failure to connect to them.
    const previewHost = new URL(this.urls.previewUrl).host;
    await page.routeWebSocket(
      (url) => url.host === previewHost,
      () => {},
    );
    return page;
  }
}
