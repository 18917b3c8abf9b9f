import AsyncStorage from '@react-native-async-storage/async-storage';

import { useAuthStore, type Session } from '@/store/authStore';
import { useEditQueueStore } from '@/store/editQueueStore';

import { ApiError } from './api/ApiError';
import { revokeSession } from './api/auth';
import type { TokenStorage } from './tokenStorage/TokenStorage';

/** Holds the id of the user who owns the data on this device. */
export const USER_ID_KEY = 'tickerlight.userId';

/** Loads the stored session and its queued edits. Makes no request, so it works offline. */
export async function restoreSession(tokenStorage: TokenStorage): Promise<void> {
  try {
    const [token, userId] = await Promise.all([
      tokenStorage.getToken(),
      AsyncStorage.getItem(USER_ID_KEY),
      useEditQueueStore.persist.rehydrate(),
    ]);
    // A token without a userId is left from a sign-out, or by an earlier install in the iOS keychain.
    useAuthStore.setState({ session: token && userId ? { token, userId } : null });
  } finally {
    useAuthStore.setState({ isRestored: true });
  }
}

/** Stores `session` and signs in. Edits that another user queued are discarded first. */
export async function startSession(tokenStorage: TokenStorage, session: Session): Promise<void> {
  if ((await AsyncStorage.getItem(USER_ID_KEY)) !== session.userId) await clearUserData();
  // The token is first: with a userId, an earlier user's unrevoked token would be restored.
  await tokenStorage.setToken(session.token);
  await AsyncStorage.setItem(USER_ID_KEY, session.userId);
  useAuthStore.setState({ session, isExpired: false });
}

/** Ends a session that the server refused. Queued edits remain for the same user's next one. */
export async function expireSession(tokenStorage: TokenStorage): Promise<void> {
  useAuthStore.setState({ session: null, isExpired: true });
  await tokenStorage.removeToken();
}

/** Signs out at once, also offline. The token stays stored for `revokeStoredToken`. */
export async function endSession(): Promise<void> {
  await clearUserData();
  // A 401 can precede the response to DELETE /account, and does not mean that the session expired.
  useAuthStore.setState({ session: null, isExpired: false });
}

/** Revokes the token of an ended session, which stops its pushes, and then removes it. */
export async function revokeStoredToken(tokenStorage: TokenStorage): Promise<void> {
  const token = await tokenStorage.getToken();
  if (token === null) return;

  try {
    await revokeSession(token);
  } catch (error) {
    const isAlreadyRevoked = error instanceof ApiError && error.status === 401;
    if (!isAlreadyRevoked) return;
  }
  // A sign-in may have stored a new token during the request.
  if ((await tokenStorage.getToken()) === token) await tokenStorage.removeToken();
}

/** Removes the queued edits and everything else that the app stored for its user. */
async function clearUserData(): Promise<void> {
  useEditQueueStore.setState({ edits: [] });
  await AsyncStorage.multiRemove(await AsyncStorage.getAllKeys());
}
