import { apiClient } from './client';
import type { Schemas } from './types';

export type RecentScreen = Schemas['RecentScreen'];
export type SavedScreen = Schemas['SavedScreenResponse'];
export type SavedScreenInput = Pick<SavedScreen, 'id' | 'name' | 'definition'>;
export type ScreenDefinition = Schemas['ScreenDefinition'];
export type ScreenFilter = Schemas['ScreenFilter'];
export type ScreenInterpretation = Schemas['ScreenInterpretation'];
export type ScreenRelaxation = Schemas['ScreenRelaxation'];
export type ScreenResult = Schemas['ScreenResult'];
export type ScreenRun = Schemas['ScreenRunResponse'];
export type ScreenRunInput = { requestId: string; definition: ScreenDefinition };

export async function parseScreen(
  definition: ScreenDefinition,
  signal: AbortSignal,
): Promise<ScreenInterpretation> {
  const { data } = await apiClient.post<ScreenInterpretation>('/screens/parse', definition, {
    signal,
  });
  return data;
}

export async function runScreen({ requestId, definition }: ScreenRunInput): Promise<ScreenRun> {
  const body: Schemas['ScreenRunRequest'] = { ...definition, requestId };
  const { data } = await apiClient.post<ScreenRun>('/screens/run', body);
  return data;
}

export async function fetchRecentScreens(signal: AbortSignal): Promise<RecentScreen[]> {
  const { data } = await apiClient.get<Schemas['RecentScreenList']>('/screens/recent', { signal });
  return data.items;
}

export async function fetchSavedScreens(signal: AbortSignal): Promise<SavedScreen[]> {
  const { data } = await apiClient.get<Schemas['SavedScreenList']>('/screens/saved', { signal });
  return data.items;
}

export async function putSavedScreen({ id, name, definition }: SavedScreenInput): Promise<void> {
  const body: Schemas['SavedScreenRequest'] = { name, definition };
  await apiClient.put(`/screens/saved/${id}`, body);
}

export async function deleteSavedScreen(screenId: string): Promise<void> {
  await apiClient.delete(`/screens/saved/${screenId}`);
}
