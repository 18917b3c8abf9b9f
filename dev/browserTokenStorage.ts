import type { TokenStorage } from '@/services/tokenStorage/TokenStorage';

const TOKEN_KEY = 'tickerlight.sessionToken';

/** Keeps the token for the lifetime of the preview's tab: browsers have no expo-secure-store. */
export const browserTokenStorage: TokenStorage = {
  getToken: () => Promise.resolve(sessionStorage.getItem(TOKEN_KEY)),
  setToken: (token) => Promise.resolve(sessionStorage.setItem(TOKEN_KEY, token)),
  removeToken: () => Promise.resolve(sessionStorage.removeItem(TOKEN_KEY)),
};
