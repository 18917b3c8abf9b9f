import { io } from 'socket.io-client';

import { appConfig } from '@/config';

import type { Message, Thread } from './threads';

const REJECTION_RETRY_DELAY_MS = 10_000;

export type LiveEventHandlers = {
  /** Called for the first connection and for each reconnection. */
  onConnect: () => void;
  /** Called when the server refuses or closes the connection. */
  onRejection: () => void;
  onMessageSaved: (message: Message) => void;
  onThreadChanged: (thread: Thread) => void;
  onInsightGraded: () => void;
};

/** Opens a Socket.IO connection for the session `token`. Returns the function that closes it. */
export function subscribeToLiveEvents(token: string, handlers: LiveEventHandlers): () => void {
  // Socket.IO would take a path in the URL for a namespace.
  const { origin, pathname } = new URL(`${appConfig.apiUrl}/socket.io`);
  const socket = io(origin, { path: pathname, transports: ['websocket'], auth: { token } });
  let retryTimeout: ReturnType<typeof setTimeout> | undefined;

  // Socket.IO reconnects by itself after a network failure, but not after a rejection.
  function handleRejection(): void {
    handlers.onRejection();
    retryTimeout = setTimeout(() => socket.connect(), REJECTION_RETRY_DELAY_MS);
  }

  socket.on('connect', handlers.onConnect);
  socket.on('connect_error', () => {
    if (!socket.active) handleRejection();
  });
  socket.on('disconnect', (reason) => {
    if (reason === 'io server disconnect') handleRejection();
  });
  socket.on('messageSaved', handlers.onMessageSaved);
  socket.on('threadChanged', handlers.onThreadChanged);
  socket.on('insightGraded', handlers.onInsightGraded);

  return () => {
    clearTimeout(retryTimeout);
    socket.disconnect();
  };
}
