import * as SecureStore from 'expo-secure-store';

import type { TokenStorage } from './TokenStorage';

const TOKEN_KEY = 'tickerlight.sessionToken';

// Readable when iOS launches the app while the device is locked, and never restored to another device.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Stores the token in the iOS keychain, or encrypted with the Android keystore. */
export const secureTokenStorage: TokenStorage = {
  getToken: () => SecureStore.getItemAsync(TOKEN_KEY, options),
  setToken: (token) => SecureStore.setItemAsync(TOKEN_KEY, token, options),
  removeToken: () => SecureStore.deleteItemAsync(TOKEN_KEY, options),
};
