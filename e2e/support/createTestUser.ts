import { randomUUID } from 'node:crypto';

import axios, { type AxiosInstance } from 'axios';

import type { Schemas } from '@/services/api/types';

export type TestUserOptions = { email?: string; entitlement?: Schemas['Entitlement'] };

export type TestUser = Schemas['TokenResponse'] & {
  email: string;
  /** Calls the API as this user, bypassing the app. */
  api: AxiosInstance;
};

export function createUniqueEmail(): string {
  return `user-${randomUUID().slice(0, 8)}@tickerlight.test`;
}

/** Signs in through the development server's test logins, by default as a new free user. */
export async function createTestUser(
  apiUrl: string,
  options: TestUserOptions = {},
): Promise<TestUser> {
  const { email = createUniqueEmail(), entitlement = 'free' } = options;
  const { data } = await createHttpClient(apiUrl).post('/dev/logins', { email, entitlement });
  return { ...data, email, api: createHttpClient(apiUrl, data.token) };
}

/** Returns a client whose errors name the request and quote the response. */
export function createHttpClient(baseURL: string, token?: string): AxiosInstance {
  const client = axios.create({ baseURL, headers: { Authorization: token && `Bearer ${token}` } });
  client.interceptors.response.use(undefined, ({ config, message, response }) => {
    const request = `${config.method.toUpperCase()} ${baseURL}${config.url}`;
    throw new Error(`${request}: ${message} ${JSON.stringify(response?.data ?? '')}`);
  });
  return client;
}
