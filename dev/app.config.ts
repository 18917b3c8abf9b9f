import type { ExpoConfig } from 'expo/config';

import { expo } from '../app.json';
import type { AppSettings } from '../src/config';

const settings: AppSettings = {
  apiUrl: `http://${process.env.API_HOST ?? '127.0.0.1'}:${process.env.API_PORT ?? 8000}`,
  termsUrl: 'https://example.com/terms',
  privacyUrl: 'https://example.com/privacy',
  googleIosClientId: '',
  googleAndroidClientId: '',
};

// Native projects are generated from the root config. This one only serves JavaScript.
const config: ExpoConfig = {
  name: expo.name,
  slug: expo.slug,
  version: expo.version,
  scheme: expo.scheme,
  platforms: ['ios', 'android', 'web'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: expo.ios.bundleIdentifier },
  android: { package: expo.android.package },
  extra: { settings },
};

export default config;
