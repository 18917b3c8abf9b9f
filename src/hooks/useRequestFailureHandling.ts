import { useEffect } from 'react';

import { waitForSheetsToClose } from '@/components/ui';
import { navigationRef } from '@/navigation/navigationRef';
import type { QuotaName } from '@/services/api/ApiError';
import { subscribeToRequestFailures, type RequestFailure } from '@/services/api/requestFailures';
import type { AppServices } from '@/services/AppServices';
import { useServices } from '@/services/ServicesContext';
import { expireSession } from '@/services/session';
import { getAuthorizationHeader } from '@/store/authStore';

/** Leaves a breadcrumb for each failed request, signs out on a 401 and opens the Paywall on a 402. */
export function useRequestFailureHandling(): void {
  const services = useServices();
  useEffect(
    () => subscribeToRequestFailures((failure) => handleRequestFailure(failure, services)),
    [services],
  );
}

function handleRequestFailure(
  { error, method, path, authorization }: RequestFailure,
  { crashReporter, tokenStorage }: AppServices,
): void {
  const { status, code, quota } = error;
  crashReporter.recordFailedRequest({ method: method.toUpperCase(), path, status, code });

  // A refused sign-in, or a late response to an earlier session, does not concern this session.
  if (authorization === undefined || authorization !== getAuthorizationHeader()) return;

  if (status === 401) void expireSession(tokenStorage);
  if (status === 402) void openPaywall(quota);
}

async function openPaywall(quota: QuotaName | undefined): Promise<void> {
  await waitForSheetsToClose();
  if (navigationRef.isReady()) navigationRef.navigate('Paywall', { quota });
}
