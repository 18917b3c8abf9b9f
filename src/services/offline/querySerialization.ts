import type { DehydratedState, InfiniteData } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';

type StoredQuery = DehydratedState['queries'][number];
type StoredEntry = [queryWithoutData: StoredQuery, data: unknown];
type StoredCache = [header: Omit<PersistedClient, 'clientState'>, ...entries: StoredEntry[]];
type SerializedValue = { json: string; byteCount: number };

/** Android cannot read an AsyncStorage value of more than 2 MB. */
export const MAX_CACHE_BYTES = 1_500_000;
export const MAX_CACHE_AGE_MS = 14 * 24 * 60 * 60 * 1000;
const MAX_PAGE_COUNT = 2;

/** Every quote poll stores the cache, and serializing all of it would block the JavaScript thread. */
const serializedValuesByData = new WeakMap<object, SerializedValue>();

/** Serializes the essential queries, then the most recent ones, up to `MAX_CACHE_BYTES`. */
export function serializeQueryCache({ clientState, ...header }: PersistedClient): string {
  const queries = clientState.queries
    .filter(({ state }) => header.timestamp - state.dataUpdatedAt <= MAX_CACHE_AGE_MS)
    .sort(compareByPriority);

  const elements = [JSON.stringify(header)];
  let remainingBytes = MAX_CACHE_BYTES;
  for (const query of queries) {
    const metadata = serializeValue(omitDataAndError(query));
    const data = serializeData(query.state.data);
    const byteCount = metadata.byteCount + data.byteCount;
    if (byteCount > remainingBytes) continue;
    elements.push(`[${metadata.json},${data.json}]`);
    remainingBytes -= byteCount;
  }
  return `[${elements.join(',')}]`;
}

export function deserializeQueryCache(json: string): PersistedClient {
  const [header, ...entries] = JSON.parse(json) as StoredCache;
  const queries = entries.map(([query, data]) => ({ ...query, state: { ...query.state, data } }));
  return { ...header, clientState: { queries, mutations: [] } };
}

function omitDataAndError(query: StoredQuery): StoredQuery {
  const state = { ...query.state, data: undefined, error: null, fetchFailureReason: null };
  return { ...query, state: { ...state, status: 'success' } };
}

function serializeData(data: unknown): SerializedValue {
  if (typeof data !== 'object' || data === null) return serializeValue(data);
  const value = serializedValuesByData.get(data) ?? serializeValue(limitPages(data));
  serializedValuesByData.set(data, value);
  return value;
}

function serializeValue(value: unknown): SerializedValue {
  const json = JSON.stringify(value);
  return { json, byteCount: new TextEncoder().encode(json).length };
}

/** Keeps only the first pages if `data` belongs to an infinite query. */
function limitPages(data: object): object {
  if (!('pageParams' in data)) return data;
  const { pages, pageParams } = data as InfiniteData<unknown>;
  return { pages: pages.slice(0, MAX_PAGE_COUNT), pageParams: pageParams.slice(0, MAX_PAGE_COUNT) };
}

function compareByPriority(first: StoredQuery, second: StoredQuery): number {
  return (
    getPriority(second) - getPriority(first) ||
    second.state.dataUpdatedAt - first.state.dataUpdatedAt
  );
}

function getPriority(query: StoredQuery): number {
  return query.meta?.persistence === 'essential' ? 1 : 0;
}
