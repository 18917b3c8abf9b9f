import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { fetchAccount, fetchQuotas } from '@/services/api/account';
import type { Schemas } from '@/services/api/types';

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
