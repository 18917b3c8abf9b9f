import { fetch } from 'expo/fetch';

import { appConfig } from '@/config';
import { getAuthorizationHeader } from '@/store/authStore';

import { ApiError } from './ApiError';
import { publishRequestFailure } from './requestFailures';

/**
 * Posts `body` as JSON and yields each line of the NDJSON response as it arrives.
 *
 * Fails with an `ApiError` as `apiClient` does, or with the abort error once `signal` is aborted.
 */
export async function* streamEvents<TEvent>(
  path: string,
  body: unknown,
  signal?: AbortSignal,
): AsyncGenerator<TEvent> {
  const authorization = getAuthorizationHeader();
  try {
    const response = await fetch(appConfig.apiUrl + path, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json', ...(authorization && { authorization }) },
      body: JSON.stringify(body),
      signal,
    });
    if (!response.ok || !response.body) {
      throw ApiError.fromResponse(response.status, await response.json().catch(() => null));
    }
    for await (const line of readLines(response.body)) {
      if (line.trim()) yield JSON.parse(line) as TEvent;
    }
  } catch (cause) {
    if (signal?.aborted) throw cause;
    const error = cause instanceof ApiError ? cause : ApiError.fromNetworkFailure();
    publishRequestFailure({ error, method: 'post', path, authorization });
    throw error;
  }
}

async function* readLines(stream: ReadableStream<Uint8Array>): AsyncGenerator<string> {
  const reader = stream.getReader();
  const decoder = new TextDecoder();
  let partialLine = '';
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    const lines = (partialLine + decoder.decode(chunk.value, { stream: true })).split('\n');
    partialLine = lines.pop() ?? '';
    yield* lines;
  }
  yield partialLine;
}
