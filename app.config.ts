import type { ConfigContext, ExpoConfig } from 'expo/config';

import type { AppSettings } from './src/config';

/** Adds the deployment's settings, from the environment or `.env`, to app.json. */
export default function createConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  const settings: AppSettings = {
    apiUrl: readHttpsUrl('API_URL').replace(/\/+$/, ''),
    termsUrl: readHttpsUrl('TERMS_URL'),
    privacyUrl: readHttpsUrl('PRIVACY_URL'),
    googleIosClientId: readRequiredSetting('GOOGLE_IOS_CLIENT_ID'),
    googleAndroidClientId: readRequiredSetting('GOOGLE_ANDROID_CLIENT_ID'),
    bugsnagApiKey: readSetting('BUGSNAG_API_KEY'),
  };
  return {
    ...config,
    android: { ...config.android, googleServicesFile: readSetting('GOOGLE_SERVICES_FILE') },
    extra: { settings },
  };
}

/** Returns undefined for a setting that is unset or blank. */
function readSetting(name: string): string | undefined {
  return process.env[name]?.trim() || undefined;
}

function readRequiredSetting(name: string): string {
  const value = readSetting(name);
  if (value === undefined) throw new Error(`Missing required setting: ${name}`);
  return value;
}

/** Release builds of both platforms refuse cleartext HTTP. */
function readHttpsUrl(name: string): string {
  const url = readRequiredSetting(name);
  if (!url.startsWith('https://')) throw new Error(`${name} must start with https://: ${url}`);
  return url;
}
