import { randomInt, randomUUID } from 'node:crypto';

import { waitFor } from '@testing-library/react-native';

import { appConfig } from '@/config';
import type { Quote } from '@/services/api/market';

import { INGEST_TOKEN, PREVIOUS_TRADING_DATE } from './constants';
import {
  createHttpClient,
  createTestUser,
  type TestUser,
  type TestUserOptions,
} from '../../support/createTestUser';

type Email = { to: string; subject: string; body: string };
type Push = { pushToken: string; title: string; body: string };

/** Five of these spell neither a word nor a seeded symbol. */
const CONSONANTS = 'BCDFGHJKLMNPQRSTVWXZ';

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
  const letters = Array.from({ length: 5 }, () => CONSONANTS[randomInt(CONSONANTS.length)]);
  const symbol = letters.join('');
  const candle = { t: PREVIOUS_TRADING_DATE, o: price, h: price, l: price, c: price, v: 1_000_000 };

  await ingestRecords('listings', [{ symbol, name: 'Example Industries', exchange: 'NASDAQ' }]);
  await ingestRecords('candles', [{ symbol, ...candle }]);
  await setPrice(symbol, price);
  return symbol;
}

export async function fetchQuote(user: TestUser, symbol: string): Promise<Quote> {
  const { data } = await user.api.get('/quotes', { params: { symbols: symbol } });
  return data.items[0];
}

export async function createPriceAboveAlert(user: TestUser, symbol: string, value: number) {
  await user.api.put(`/alerts/${randomUUID()}`, { symbol, type: 'priceAbove', value });
}

/**
 * Fires another user's alert and waits for its push. The worker handles quotes and pushes in
 * order, so every push that an earlier quote caused has been sent by then.
 */
export async function waitForPendingPushes() {
  const [user, symbol, pushToken] = [await createUser(), await createStock(10), randomUUID()];
  await user.api.put('/devices', { pushToken, platform: 'ios' });
  await createPriceAboveAlert(user, symbol, 11);
  await setPrice(symbol, 11);
  await waitFor(async () => expect(await listPushes(pushToken)).toHaveLength(1));
}
