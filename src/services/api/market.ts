import { apiClient } from './client';
import type { Schemas } from './types';

export type Quote = Schemas['QuoteResponse'];
export type MarketStatus = Schemas['MarketStatus'];
export type SymbolMatch = Schemas['SymbolMatch'];
export type Fundamentals = Schemas['FundamentalsResponse'];
export type Candle = Schemas['Candle'];
export type ChartRange = Schemas['ChartRange'];
export type CandleSeries = Schemas['CandleSeries'] & { range: ChartRange };

export type CandleParams = {
  symbol: string;
  range: ChartRange;
  interval?: Schemas['CandleInterval'];
};

export async function fetchMarketStatus(signal: AbortSignal): Promise<MarketStatus> {
  const { data } = await apiClient.get<MarketStatus>('/market/status', { signal });
  return data;
}

export async function fetchQuotes(
  symbols: string[],
  signal: AbortSignal,
): Promise<Schemas['QuoteList']> {
  const params = { symbols: symbols.join(',') };
  const { data } = await apiClient.get<Schemas['QuoteList']>('/quotes', { params, signal });
  return data;
}

/** An empty `query` returns popular stocks. */
export async function searchSymbols(query: string, signal: AbortSignal): Promise<SymbolMatch[]> {
  const params = { query };
  const { data } = await apiClient.get<Schemas['SymbolMatchList']>('/symbols', { params, signal });
  return data.items;
}

export async function fetchCandles(
  params: CandleParams,
  signal: AbortSignal,
): Promise<CandleSeries> {
  const { data } = await apiClient.get<Schemas['CandleSeries']>('/candles', { params, signal });
  return { ...data, range: params.range };
}

export async function fetchFundamentals(
  symbol: string,
  signal: AbortSignal,
): Promise<Fundamentals> {
  const { data } = await apiClient.get<Fundamentals>('/fundamentals', {
    params: { symbol },
    signal,
  });
  return data;
}
