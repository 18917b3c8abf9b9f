import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { endSession } from '@/services/session';

/** Returns to Welcome and removes the user's cached data and unsent edits from the device. */
export function useSignOut(): UseMutationResult<void, Error, void> {
  return useMutation({ mutationFn: endSession });
}
