import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { showToast } from '@/components/ui';
import { deleteAccount, fetchAccount, fetchQuotas, updateAccount } from '@/services/api/account';
import type { Schemas } from '@/services/api/types';
import { endSession } from '@/services/session';

export const accountKeys = {
  all: ['account'],
  details: ['account', 'details'],
  quotas: ['account', 'quotas'],
} as const;

export function useAccount(): UseQueryResult<Schemas['AccountResponse']> {
  return useQuery({
    queryKey: accountKeys.details,
    queryFn: fetchAccount,
    meta: { persistence: 'essential' },
  });
}

export function useQuotas(): UseQueryResult<Schemas['QuotasResponse']> {
  return useQuery({ queryKey: accountKeys.quotas, queryFn: fetchQuotas });
}

export function useUpdateAccount(): UseMutationResult<
  Schemas['AccountResponse'],
  Error,
  Schemas['AccountUpdateRequest']
> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: updateAccount,
    // Mutations that share a scope run in order, so the last change is the one that is stored.
    scope: { id: 'account' },
    onSuccess: (account) => queryClient.setQueryData(accountKeys.details, account),
  });
}

/** Deletes the account, then clears the device and returns to Welcome. */
export function useDeleteAccount(): UseMutationResult<void, Error, void> {
  return useMutation({
    mutationFn: deleteAccount,
    onSuccess: async () => {
      await endSession();
      showToast({ message: 'Your account was deleted' });
    },
  });
}
