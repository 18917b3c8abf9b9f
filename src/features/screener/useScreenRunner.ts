import { uuid } from 'expo-modules-core';
import { useState } from 'react';

import { useRunScreen } from '@/hooks/queries/screener';
import { isQuotaError } from '@/services/api/ApiError';
import type { ScreenDefinition, ScreenRun } from '@/services/api/screener';
import { setBlockedAction } from '@/store/blockedActionStore';

export type CompletedRun = ScreenRun & { definition: ScreenDefinition };

export type ScreenRunner = {
  /** The latest result, unless a newer run is pending or has failed. */
  run: CompletedRun | undefined;
  isRunning: boolean;
  error: Error | null;
  /** The `requestId` of an earlier run replays its results, at no quota cost. */
  startRun: (definition: ScreenDefinition, requestId?: string) => void;
  clearRun: () => void;
};

export function useScreenRunner(): ScreenRunner {
  const mutation = useRunScreen();
  const [completedRun, setCompletedRun] = useState<CompletedRun>();
  // A 402 opens the Paywall, and the previous results stay behind it.
  const error = isQuotaError(mutation.error) ? null : mutation.error;

  /** A retry repeats its requestId, so a run whose response was lost counts only once. */
  function getRequestId(definition: ScreenDefinition): string {
    const isRetry = mutation.isError && mutation.variables.definition === definition;
    return isRetry ? mutation.variables.requestId : uuid.v4();
  }

  function startRun(definition: ScreenDefinition, requestId = getRequestId(definition)): void {
    const request = { requestId, definition };
    mutation.mutate(request, {
      onSuccess: (run) => setCompletedRun({ ...run, definition }),
      onError: (runError) => {
        if (isQuotaError(runError)) setBlockedAction(() => startRun(definition, requestId));
      },
    });
  }

  function clearRun(): void {
    mutation.reset();
    setCompletedRun(undefined);
  }

  const isRunning = mutation.isPending;
  return {
    run: isRunning || error ? undefined : completedRun,
    isRunning,
    error,
    startRun,
    clearRun,
  };
}
