import { uuid } from 'expo-modules-core';
import { useState } from 'react';

import { useRunScreen } from '@/hooks/queries/screener';
import { ApiError } from '@/services/api/ApiError';
import type { ScreenDefinition, ScreenRun } from '@/services/api/screener';

export type CompletedRun = ScreenRun & { definition: ScreenDefinition };

export type ScreenRunner = {
  /** The latest result, unless a newer run is pending or has failed. */
  run: CompletedRun | undefined;
  isRunning: boolean;
  error: Error | null;
  startRun: (definition: ScreenDefinition) => void;
  clearRun: () => void;
};

export function useScreenRunner(): ScreenRunner {
  const mutation = useRunScreen();
  const [completedRun, setCompletedRun] = useState<CompletedRun>();
  // A 402 opens the Paywall, and the previous results stay behind it.
  const isOverQuota = mutation.error instanceof ApiError && mutation.error.status === 402;
  const error = isOverQuota ? null : mutation.error;

  function startRun(definition: ScreenDefinition): void {
    // A retry repeats its requestId, so a run whose response was lost counts only once.
    const isRetry = mutation.isError && mutation.variables.definition === definition;
    mutation.mutate(isRetry ? mutation.variables : { requestId: uuid.v4(), definition }, {
      onSuccess: (run) => setCompletedRun({ ...run, definition }),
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
