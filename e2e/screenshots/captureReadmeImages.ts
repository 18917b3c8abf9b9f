import { addMinutes } from 'date-fns';

import { parseOptions, type Device } from './options';
import { PreviewBrowser } from './PreviewBrowser';
import { SceneDriver, type Scenes } from './SceneDriver';
import { START_TIME } from '../acceptance/support/constants';
import { TestServer } from '../acceptance/support/TestServer';

const DEMO_EMAIL = 'demo@tickerlight.test';
const IMAGE_DIRECTORY = 'docs/images';
/** Shortly after the seeded quotes, which would otherwise turn stale during the run. */
const CAPTURE_TIME = addMinutes(START_TIME, 1);
const DEVICE: Device = { viewport: { width: 390, height: 844 }, insets: { top: 16, bottom: 16 } };
const ROUNDED_CORNERS_CSS = `
  html, body { background: none !important; }
  #root { border-radius: 28px; overflow: hidden; }`;

const scenes: Scenes = {
  home: (app) => app.open(),
  ticker: async (app) => {
    await app.open('TickerDetail', { symbol: 'AAPL' });
    await app.press('6 months', 'radio');
    await app.press('MA50');
  },
  chat: async (app) => {
    await app.open('Thread', { symbol: 'TSLA' });
    await app.waitUntilSettled();
    await app.page.getByLabel('Question', { exact: true }).fill('Why is Tesla down today?');
    await app.press('Send');
  },
  screener: async (app) => {
    // Home's quotes supply the "Simulated prices" label.
    await app.open();
    await app.waitUntilSettled();
    await app.navigate('Tabs', { screen: 'Screener' });
    await app.page.getByLabel('Describe the stocks you want').fill('profitable tech near support');
    await app.press('Run screen');
  },
};

/** Captures the demo login during market hours, on a server that exists only for the run. */
async function main(): Promise<void> {
  const server = await TestServer.create();
  const preview = await PreviewBrowser.launch({ ...parseOptions(), apiUrl: server.apiUrl });
  try {
    await server.start({ createsDemoAccount: true });
    await captureImages(preview);
  } finally {
    await preview.browser.close();
    await server.stop();
  }
}

async function captureImages(preview: PreviewBrowser): Promise<void> {
  const page = await preview.openPage(DEVICE);
  await page.emulateMedia({ colorScheme: 'dark' });
  await page.clock.setSystemTime(CAPTURE_TIME);

  for (const [name, arrange] of Object.entries(scenes)) {
    const app = new SceneDriver(page, preview.urls);
    await app.signIn({ email: DEMO_EMAIL });
    await app.api.put('/dev/clock', { now: CAPTURE_TIME });
    await arrange(app);
    await app.waitUntilSettled();
    app.monitor.assertNoErrors();

    const path = `${IMAGE_DIRECTORY}/${name}.png`;
    await page.screenshot({ path, omitBackground: true, style: ROUNDED_CORNERS_CSS });
    await app.resetPage();
    console.log(path);
  }
}

void main();
