import { useEffect } from 'react';

import { hideToast } from '@/components/ui';
import { useServices } from '@/services/ServicesContext';
import { restoreSession, revokeStoredToken } from '@/services/session';
import { onSessionEnd, useAuthStore } from '@/store/authStore';

import { useIsOnline } from './useIsOnline';

/** Restores the stored session at launch, and revokes an ended one once the API is reachable. */
export function useSessionLifecycle(): void {
  const { crashReporter, tokenStorage } = useServices();
  const { isRestored, session } = useAuthStore();
  const isOnline = useIsOnline();

  // A toast's Undo must not edit the next account.
  useEffect(() => onSessionEnd(hideToast), []);

  useEffect(() => {
    if (isRestored) return;
    restoreSession(tokenStorage).catch((error: Error) => crashReporter.reportError(error));
  }, [isRestored, crashReporter, tokenStorage]);

  useEffect(() => {
    if (!isRestored || session || !isOnline) return;
    revokeStoredToken(tokenStorage).catch((error: Error) => crashReporter.reportError(error));
  }, [isRestored, session, isOnline, crashReporter, tokenStorage]);
}
