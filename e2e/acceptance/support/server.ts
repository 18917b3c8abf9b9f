import { randomInt } from 'node:crypto';

import { appConfig } from '@/config';

import { INGEST_TOKEN, PREVIOUS_TRADING_DATE } from './constants';
import {
  createHttpClient,
  createTestUser,
  type TestUserOptions,
} from '../../support/createTestUser';

type Email = { to: string; subject: string; body: string };
type Push = { pushToken: string; title: string; body: string };

const developmentApi = createHttpClient(`${appConfig.apiUrl}/dev`);
const ingestApi = createHttpClient(`${appConfig.apiUrl}/ingest`, INGEST_TOKEN);

/** Creates a user, by default on the free tier. Pass it to `launchApp` as the `session`. */
export function createUser(options?: TestUserOptions) {
  return createTestUser(appConfig.apiUrl, options);
}

/** Sets the clocks of the API, the worker and the app, which run on from `now`. */
export async function setClock(now: string) {
  await developmentApi.put('/clock', { now });
  jest.setSystemTime(new Date(now));
}

/** Enqueues the periodic task whose function is called `name`. Does not wait for the worker. */
export async function enqueuePeriodicTask(name: string) {
  await developmentApi.post(`/tasks/${name}`);
}

export async function listEmails(recipient: string) {
  const { data } = await developmentApi.get<{ items: Email[] }>('/emails');
  return data.items.filter(({ to }) => to === recipient);
}

export async function listPushes(pushToken: string) {
  const { data } = await developmentApi.get<{ items: Push[] }>('/pushes');
  return data.items.filter((push) => push.pushToken === pushToken);
}

/** Posts `items` to `/ingest/<kind>`, and fails if any is rejected. */
export async function ingestRecords(kind: string, items: object[]) {
  const { data } = await ingestApi.post(`/${kind}`, { items });
  expect(data.rejected).toEqual([]);
}

/** Ingests a quote. One whose `asOf` is exactly the close, 4:00 PM ET, is the closing quote. */
export async function setPrice(symbol: string, price: number, asOf = new Date().toISOString()) {
  await ingestRecords('quotes', [{ symbol, price, volume: 1_000_000, asOf }]);
}

/** Lists a stock that no other check uses, closed and trading at `price`. Returns its symbol. */
export async function createStock(price: number) {
  const letters = Array.from({ length: 5 }, () => 'ABCDEFGHIJKLMNOPQRSTUVWXYZ'[randomInt(26)]);
  const symbol = letters.join('');
  const candle = { t: PREVIOUS_TRADING_DATE, o: price, h: price, l: price, c: price, v: 1_000_000 };

  await ingestRecords('listings', [{ symbol, name: 'Example Industries', exchange: 'NASDAQ' }]);
  await ingestRecords('candles', [{ symbol, ...candle }]);
  await setPrice(symbol, price);
  return symbol;
}
