import type { Quote } from '@/services/api/market';
import type { Schemas } from '@/services/api/types';

import type { SceneDriver } from './SceneDriver';

export const LONG_COMPANY_NAME = 'Consolidated Intercontinental Semiconductor Holdings Company';

/** Merges `getOverrides(quote)` into every quote, which is fresh unless it is overridden. */
export async function overrideQuotes(
  app: SceneDriver,
  getOverrides: (quote: Quote) => Partial<Quote> | undefined = () => ({}),
) {
  await app.override<Schemas['QuoteList']>('get', '/quotes', ({ items, market }) => ({
    items: items.map((quote) => ({ ...quote, stale: false, ...getOverrides(quote) })),
    market,
  }));
}
