import { EventEmitter } from 'node:events';

import { act } from '@testing-library/react-native';

let latestSocket: FakeSocket | undefined;

/** Replaces a socket.io-client socket in unit tests. */
class FakeSocket extends EventEmitter {
  /** The socket's manager. */
  readonly io = new EventEmitter();
  connected: boolean;

  constructor(
    readonly url: string,
    readonly options: Record<string, unknown>,
  ) {
    super();
    this.connected = options.autoConnect !== false;
  }

  connect() {
    this.connected = true;
    return this;
  }

  disconnect() {
    this.connected = false;
    return this;
  }

  /** Delivers an event from the server. */
  receive(event: string, payload?: unknown) {
    act(() => {
      this.emit(event, payload);
    });
  }
}

export function createFakeSocket(url: string, options: Record<string, unknown> = {}) {
  latestSocket = new FakeSocket(url, options);
  return latestSocket;
}

/** Returns the socket that the app created last. */
export function getFakeSocket() {
  if (!latestSocket) throw new Error('The app has not created a socket');
  return latestSocket;
}
