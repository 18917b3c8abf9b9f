import { http, HttpResponse, type PathParams } from 'msw';
import { setupServer } from 'msw/native';

import { appConfig } from '@/config';

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

type RecordedRequest = {
  path: string;
  params: PathParams;
  query: Record<string, string>;
  headers: Record<string, string>;
  /** The JSON body; empty if the request has none. */
  body: Record<string, unknown>;
};

/** A JSON body, or a function that returns or resolves to one. Without a body, the status is 204. */
type Reply = ((request: RecordedRequest) => unknown) | object | null;

const stalledResponders: ((response: Response) => void)[] = [];

/** Intercepts every request. A route of the API that no test has mocked gives 404. */
export const mockServer = setupServer(
  http.all(`${appConfig.apiUrl}/*`, ({ request }) => {
    const message = `No mock for ${request.method} ${new URL(request.url).pathname}`;
    return HttpResponse.json({ code: 'notFound', message }, { status: 404 });
  }),
);

/** Each function returns the requests that its mock receives. The latest mock of a route wins. */
export const mockApi = {
  get: createJsonMock('get'),
  post: createJsonMock('post'),
  put: createJsonMock('put'),
  patch: createJsonMock('patch'),
  delete: createJsonMock('delete'),

  /** Responds with `status` and the API's error body. */
  fail: (method: Method, path: string, status = 500, error: object = {}) =>
    mockRoute(method, path, () =>
      HttpResponse.json({ code: 'failed', message: 'The request failed.', ...error }, { status }),
    ),

  /** Does not respond during the test. */
  stall: (method: Method, path: string) =>
    mockRoute(method, path, () => new Promise((respond) => stalledResponders.push(respond))),

  /** Fails without a response. */
  disconnect: (method: Method, path: string) => mockRoute(method, path, () => HttpResponse.error()),

  /** Responds with whatever `respond` returns, for sequences and bodies that are not JSON. */
  respond: mockRoute,

  stream: mockStream,
};

/** Ends the stalled requests and open streams, whose timeouts would keep the process alive. */
export function failStalledRequests() {
  stalledResponders
    .splice(0)
    .forEach((respond) => respond(new HttpResponse(null, { status: 500 })));
}

function mockRoute(
  method: Method,
  path: string,
  respond: (request: RecordedRequest) => Response | Promise<Response>,
) {
  const requests: RecordedRequest[] = [];
  mockServer.use(
    http[method](appConfig.apiUrl + path, async ({ request, params }) => {
      const recordedRequest = await recordRequest(request, params);
      requests.push(recordedRequest);
      return respond(recordedRequest);
    }),
  );
  return requests;
}

async function recordRequest(request: Request, params: PathParams): Promise<RecordedRequest> {
  const url = new URL(request.url);
  return {
    path: url.pathname,
    params,
    query: Object.fromEntries(url.searchParams),
    headers: Object.fromEntries(request.headers),
    body: JSON.parse((await request.text()) || '{}'),
  };
}

function createJsonMock(method: Method) {
  return (path: string, reply?: Reply) =>
    mockRoute(method, path, async (request) => {
      const body = typeof reply === 'function' ? await reply(request) : reply;
      return body === undefined ? new HttpResponse(null, { status: 204 }) : HttpResponse.json(body);
    });
}

/** Responds to one POST with an NDJSON stream that the test writes. */
function mockStream(path: string) {
  let controller: ReadableStreamDefaultController<Uint8Array>;
  const body = new ReadableStream<Uint8Array>({
    start: (streamController) => {
      controller = streamController;
    },
  });
  const abort = () => controller.error(new TypeError('terminated'));
  stalledResponders.push(abort);

  return {
    requests: mockRoute('post', path, () => new HttpResponse(body)),
    write: (bytes: Uint8Array) => controller.enqueue(bytes),
    emit: (event: object) =>
      controller.enqueue(new TextEncoder().encode(`${JSON.stringify(event)}\n`)),
    close: () => controller.close(),
    /** Breaks the connection in the middle of the response. */
    abort,
  };
}
