import { readdirSync } from 'node:fs';
import path from 'node:path';

import type { Scenes } from './SceneDriver';

export type Scene = { feature: string; name: string; arrange: Scenes[string] };

const SCENE_DIRECTORY = path.join(__dirname, 'scenes');

/** Loads the scenes whose `feature/name` starts with one of `prefixes`, or all without any. */
export async function loadScenes(prefixes: string[]): Promise<Scene[]> {
  const scenes = (await Promise.all(readdirSync(SCENE_DIRECTORY).map(loadSceneFile))).flat();
  if (prefixes.length === 0) return scenes;
  return scenes.filter(({ feature, name }) =>
    prefixes.some((prefix) => `${feature}/${name}`.startsWith(prefix)),
  );
}

async function loadSceneFile(fileName: string): Promise<Scene[]> {
  const { scenes }: { scenes: Scenes } = await import(path.join(SCENE_DIRECTORY, fileName));
  const feature = path.parse(fileName).name;
  return Object.entries(scenes).map(([name, arrange]) => ({ feature, name, arrange }));
}
