import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { revokeSession } from '@/services/api/auth';

import { useClearSession } from './useClearSession';

/** Revokes the session, and clears the device even if the API is unreachable. */
export function useSignOut(): UseMutationResult<void, Error, void> {
  const clearSession = useClearSession();
  return useMutation({ mutationFn: revokeSession, onSettled: clearSession });
}
