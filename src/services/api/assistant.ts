import { apiClient } from './client';
import { streamEvents } from './streamEvents';
import type { Schemas } from './types';

export type ChatRequest = Schemas['ChatRequest'];
export type ExplanationTerm = Schemas['ExplanationTerm'];

export function streamAnswer(
  request: ChatRequest,
  signal: AbortSignal,
): AsyncGenerator<Schemas['ChatEvent']> {
  return streamEvents('/chat', request, signal);
}

export async function fetchExplanation(
  symbol: string,
  term: ExplanationTerm,
): Promise<Schemas['Explanation']> {
  const params = { symbol, term };
  const { data } = await apiClient.get<Schemas['Explanation']>('/explanations', { params });
  return data;
}
