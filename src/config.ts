import Constants from 'expo-constants';

/** The deployment's settings, which the Expo config carries in `extra.settings`. */
export type AppSettings = {
  /** The API's base URL, without a trailing slash. */
  apiUrl: string;
  termsUrl: string;
  privacyUrl: string;
  googleIosClientId: string;
  googleAndroidClientId: string;
  bugsnagApiKey?: string;
};

const { expoConfig } = Constants;

export const appConfig = {
  ...(expoConfig?.extra?.settings as AppSettings),
  version: expoConfig?.version ?? '',
  iosBundleIdentifier: expoConfig?.ios?.bundleIdentifier ?? '',
  androidPackage: expoConfig?.android?.package ?? '',
};
