import { act } from '@testing-library/react-native';

type ConnectionListener = (state: { isConnected: boolean }) => void;

const listeners = new Set<ConnectionListener>();
let offlineFetchSpy: jest.SpyInstance | undefined;

/** Replaces `NetInfo.addEventListener`, which also reports the current state at once. */
export function subscribeToConnection(listener: ConnectionListener) {
  listeners.add(listener);
  listener({ isConnected: !offlineFetchSpy });
  return () => listeners.delete(listener);
}

/** Replaces `NetInfo.refresh`. */
export async function reportConnection() {
  listeners.forEach((listener) => listener({ isConnected: !offlineFetchSpy }));
}

/** Turns airplane mode on: NetInfo reports no connection, and every request fails. */
export async function goOffline() {
  offlineFetchSpy = jest
    .spyOn(globalThis, 'fetch')
    .mockRejectedValue(new TypeError('fetch failed'));
  await act(reportConnection);
}

/** Turns airplane mode off. The app is online once its probe of the API has succeeded. */
export async function goOnline() {
  resetConnection();
  await act(reportConnection);
}

export function resetConnection() {
  offlineFetchSpy?.mockRestore();
  offlineFetchSpy = undefined;
}
