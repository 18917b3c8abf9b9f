import {
  keepPreviousData,
  skipToken,
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  deleteSavedScreen,
  fetchRecentScreens,
  fetchSavedScreens,
  parseScreen,
  putSavedScreen,
  runScreen,
  type RecentScreen,
  type SavedScreen,
  type SavedScreenInput,
  type ScreenDefinition,
  type ScreenInterpretation,
  type ScreenRun,
  type ScreenRunInput,
} from '@/services/api/screener';

import { accountKeys } from './account';

const INTERPRETATION_CACHE_TIME_MS = 60_000;

export const screenerKeys = {
  recent: ['screener', 'recent'],
  saved: ['screener', 'saved'],
  interpretation: (definition: ScreenDefinition | null) => [
    'screener',
    'interpretation',
    definition,
  ],
} as const;

/** Keeps the previous interpretation while the next one loads, so that its chips do not flicker. */
export function useScreenInterpretation(
  definition: ScreenDefinition | null,
): UseQueryResult<ScreenInterpretation> {
  return useQuery({
    queryKey: screenerKeys.interpretation(definition),
    queryFn: definition ? ({ signal }) => parseScreen(definition, signal) : skipToken,
    placeholderData: definition ? keepPreviousData : undefined,
    gcTime: INTERPRETATION_CACHE_TIME_MS,
    meta: { persistence: 'none' },
  });
}

export function useRunScreen(): UseMutationResult<ScreenRun, Error, ScreenRunInput> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: runScreen,
    onSuccess: (run, { definition }) => {
      queryClient.setQueryData<ScreenInterpretation>(screenerKeys.interpretation(definition), run);
      void queryClient.invalidateQueries({ queryKey: screenerKeys.recent });
    },
    onSettled: () => void queryClient.invalidateQueries({ queryKey: accountKeys.quotas }),
  });
}

export function useRecentScreens(): UseQueryResult<RecentScreen[]> {
  return useQuery({
    queryKey: screenerKeys.recent,
    queryFn: ({ signal }) => fetchRecentScreens(signal),
  });
}

export function useSavedScreens(): UseQueryResult<SavedScreen[]> {
  return useQuery({
    queryKey: screenerKeys.saved,
    queryFn: ({ signal }) => fetchSavedScreens(signal),
  });
}

export function useSaveScreen(): UseMutationResult<void, Error, SavedScreenInput> {
  return useSavedScreenMutation(putSavedScreen);
}

export function useDeleteSavedScreen(): UseMutationResult<void, Error, string> {
  return useSavedScreenMutation(deleteSavedScreen);
}

function useSavedScreenMutation<TInput>(mutationFn: (input: TInput) => Promise<void>) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: () => queryClient.invalidateQueries({ queryKey: screenerKeys.saved }),
  });
}
