import AsyncStorage from '@react-native-async-storage/async-storage';

import { useAuthStore, type Session } from '@/store/authStore';
import { useEditQueueStore } from '@/store/editQueueStore';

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
    // The iOS keychain outlives an uninstall: a token without a userId is from an earlier install.
    useAuthStore.setState({ session: token && userId ? { token, userId } : null });
  } finally {
    useAuthStore.setState({ isRestored: true });
  }
}

/** Stores `session` and signs in. Edits that another user queued are discarded first. */
export async function startSession(tokenStorage: TokenStorage, session: Session): Promise<void> {
  if ((await AsyncStorage.getItem(USER_ID_KEY)) !== session.userId) {
    await clearUserData();
    await AsyncStorage.setItem(USER_ID_KEY, session.userId);
  }
  await tokenStorage.setToken(session.token);
  useAuthStore.setState({ session });
}

/** Signs out on this device. Queued edits remain for the same user's next session. */
export async function endSession(tokenStorage: TokenStorage): Promise<void> {
  useAuthStore.setState({ session: null });
  await tokenStorage.removeToken();
}

/** Removes the queued edits and everything else that the app stored for its user. */
export async function clearUserData(): Promise<void> {
  useEditQueueStore.setState({ edits: [] });
  await AsyncStorage.multiRemove(await AsyncStorage.getAllKeys());
}
