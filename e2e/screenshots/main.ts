import { captureScene, type Screenshot } from './captureScene';
import { loadScenes, type Scene } from './loadScenes';
import { DEVICES, parseOptions, type Options, type Size } from './options';
import { PreviewBrowser } from './PreviewBrowser';
import { writeContactSheets } from './writeContactSheets';

async function main(): Promise<void> {
  const options = parseOptions();
  const scenes = await loadScenes(options.scenePrefixes);
  if (scenes.length === 0) throw new Error(`No scene starts with: ${options.scenePrefixes}`);

  const preview = await PreviewBrowser.launch(options);
  try {
    const screenshotsBySize = await Promise.all(
      options.sizes.map((size) => captureScenes(preview, scenes, size, options)),
    );
    if (options.writesContactSheets) {
      const screenshots = screenshotsBySize.flat();
      const paths = await writeContactSheets(preview.browser, screenshots, options.outputDirectory);
      console.log(paths.join('\n'));
    }
  } finally {
    await preview.browser.close();
  }
}

/** A failed scene sets the exit code and does not stop the others. */
async function captureScenes(
  preview: PreviewBrowser,
  scenes: Scene[],
  size: Size,
  options: Options,
): Promise<Screenshot[]> {
  const sceneOptions = { ...options, ...preview.urls };
  const screenshotsByScene: Screenshot[][] = [];
  // The pages share this iterator, so each scene is captured once.
  const remainingScenes = scenes.entries();

  async function captureRemainingScenes(): Promise<void> {
    const page = await preview.openPage(DEVICES[size]);
    for (const [index, scene] of remainingScenes) {
      const label = `${scene.feature}/${scene.name} (${size})`;
      try {
        screenshotsByScene[index] = await captureScene(page, scene, size, sceneOptions);
        console.log(`ok      ${label}`);
      } catch (error) {
        process.exitCode = 1;
        console.error(`FAILED  ${label}\n${error}`);
      }
    }
    await page.close();
  }

  await Promise.all(Array.from({ length: options.pageCountPerSize }, captureRemainingScenes));
  return screenshotsByScene.flat();
}

void main();
