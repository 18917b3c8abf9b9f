import AsyncStorage from '@react-native-async-storage/async-storage';

import type { TokenStorage } from '@/services/tokenStorage/TokenStorage';

const TOKEN_KEY = 'tickerlight.sessionToken';

/** Stores the token unencrypted in the browser preview, which has no expo-secure-store. */
export const browserTokenStorage: TokenStorage = {
  getToken: () => AsyncStorage.getItem(TOKEN_KEY),
  setToken: (token) => AsyncStorage.setItem(TOKEN_KEY, token),
  removeToken: () => AsyncStorage.removeItem(TOKEN_KEY),
};
