// jest-expo's fetch is a stub of a native module. With Node's, axios and expo/fetch make requests.
declare const nodeGlobals: Record<string, unknown>;

for (const [name, value] of Object.entries(nodeGlobals)) {
  Object.defineProperty(globalThis, name, { value, configurable: true, writable: true });
}

jest.mock('expo/fetch', () => ({
  fetch: (url: string, init: RequestInit) => globalThis.fetch(url, init),
}));
