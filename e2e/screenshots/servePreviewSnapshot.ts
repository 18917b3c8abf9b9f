import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import type { ServerUrls } from './SceneDriver';
import previewConfig from '../../dev/app.config';

type Resource = { status: number; contentType: string; body: Buffer };

/**
 * Starts a caching proxy of `previewUrl` whose bundle calls `apiUrl`. Metro then serializes the
 * bundle once rather than once per scene, and a file saved during the run does not affect it.
 */
export async function servePreviewSnapshot({ previewUrl, apiUrl }: ServerUrls) {
  const resources = new Map<string, Promise<Resource>>();

  function getResource(path: string): Promise<Resource> {
    const resource = resources.get(path) ?? fetchResource(`${previewUrl}${path}`, apiUrl);
    resources.set(path, resource);
    return resource;
  }

  await getResource('/');
  const server = createServer(async (request, response) => {
    const { status, contentType, body } = await getResource(request.url ?? '/');
    response.writeHead(status, { 'Content-Type': contentType, 'Cache-Control': 'max-age=86400' });
    response.end(body);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;
  return { url: `http://127.0.0.1:${port}`, close: () => server.close() };
}

async function fetchResource(url: string, apiUrl: string): Promise<Resource> {
  const response = await fetch(url).catch((cause) => {
    throw new Error(`The preview is unreachable at ${url}. Start it with: npm run dev`, { cause });
  });
  const contentType = response.headers.get('Content-Type') ?? 'text/plain';
  const body = contentType.includes('javascript')
    ? Buffer.from((await response.text()).replaceAll(previewConfig.extra?.settings.apiUrl, apiUrl))
    : Buffer.from(await response.arrayBuffer());
  return { status: response.status, contentType, body };
}
