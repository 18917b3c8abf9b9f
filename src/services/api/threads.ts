import { apiClient } from './client';
import type { Schemas } from './types';

export type Thread = Schemas['ThreadResponse'];
export type Message = Schemas['MessageResponse'];
export type MessagePage = Schemas['MessagePage'];
export type DataCard = Message['dataCards'][number];

function getThreadPath(threadId: string): string {
  return `/threads/${encodeURIComponent(threadId)}`;
}

export async function fetchThreads(signal: AbortSignal): Promise<Thread[]> {
  const { data } = await apiClient.get<Schemas['ThreadList']>('/threads', { signal });
  return data.items;
}

export async function fetchThread(threadId: string): Promise<Thread> {
  const { data } = await apiClient.get<Thread>(getThreadPath(threadId));
  return data;
}

/** A null `symbol` is the general thread. */
export async function getOrCreateThread(symbol: string | null): Promise<Thread> {
  const { data } = await apiClient.put<Thread>('/threads', { symbol });
  return data;
}

export async function setThreadMuted(threadId: string, muted: boolean): Promise<Thread> {
  const { data } = await apiClient.patch<Thread>(getThreadPath(threadId), { muted });
  return data;
}

export async function markThreadRead(threadId: string, sequence: number): Promise<Thread> {
  const { data } = await apiClient.put<Thread>(`${getThreadPath(threadId)}/read`, { sequence });
  return data;
}

export async function fetchMessagePage(
  threadId: string,
  before: number | null,
  signal: AbortSignal,
): Promise<MessagePage> {
  const path = `${getThreadPath(threadId)}/messages`;
  const { data } = await apiClient.get<MessagePage>(path, { params: { before }, signal });
  return data;
}
