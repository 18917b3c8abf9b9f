import type { ConfigContext } from 'expo/config';

import createConfig from '../app.config';

const REQUIRED_SETTINGS = {
  API_URL: 'https://api.tickerlight.test/',
  TERMS_URL: 'https://tickerlight.test/terms',
  PRIVACY_URL: 'https://tickerlight.test/privacy',
  GOOGLE_IOS_CLIENT_ID: 'ios-client-id',
  GOOGLE_ANDROID_CLIENT_ID: 'android-client-id',
};

function readSettings(overrides: Record<string, string> = {}) {
  const environment = jest.replaceProperty(process, 'env', {
    ...process.env,
    ...REQUIRED_SETTINGS,
    ...overrides,
  });
  try {
    return createConfig({ config: {} } as ConfigContext).extra?.settings;
  } finally {
    environment.restore();
  }
}

describe('the production config', () => {
  test.each(Object.keys(REQUIRED_SETTINGS))('stops with the name of a missing %s', (name) => {
    expect(() => readSettings({ [name]: '' })).toThrow(`Missing required setting: ${name}`);
  });

  test('refuses an API URL without TLS', () => {
    expect(() => readSettings({ API_URL: 'http://api.tickerlight.test' })).toThrow(
      'API_URL must start with https://',
    );
  });

  test('removes the trailing slash of the API URL', () => {
    expect(readSettings().apiUrl).toBe('https://api.tickerlight.test');
  });

  test('treats a blank Bugsnag key as unset', () => {
    expect(readSettings({ BUGSNAG_API_KEY: ' ' }).bugsnagApiKey).toBeUndefined();
  });
});
