import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { requestEmailCode, verifyEmailCode, verifyGoogleIdToken } from '@/services/api/auth';
import { useServices } from '@/services/ServicesContext';
import { startSession } from '@/services/session';

export function useRequestEmailCode(): UseMutationResult<void, Error, string> {
  return useMutation({ mutationFn: requestEmailCode });
}

/** Signs in as `email` with the code that was sent to it. */
export function useEmailSignIn(email: string): UseMutationResult<void, Error, string> {
  const { tokenStorage } = useServices();
  return useMutation({
    mutationFn: async (code) => startSession(tokenStorage, await verifyEmailCode(email, code)),
  });
}

/** Signs in with a Google account. Cancelling succeeds without starting a session. */
export function useGoogleSignIn(): UseMutationResult<void, Error, void> {
  const { googleSignIn, tokenStorage } = useServices();
  return useMutation({
    mutationFn: async () => {
      const idToken = await googleSignIn.requestIdToken();
      if (idToken === null) return;
      await startSession(tokenStorage, await verifyGoogleIdToken(idToken));
    },
  });
}
