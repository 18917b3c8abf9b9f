import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import { fetchEntitlement, type EntitlementStatus } from '@/services/api/billing';
import type { Plan } from '@/services/billing/BillingService';
import { recordTransactions } from '@/services/billing/recordTransactions';
import { useServices } from '@/services/ServicesContext';

import { accountKeys } from './account';

const billingKeys = {
  plans: ['billing', 'plans'],
  transactionSync: ['billing', 'transactionSync'],
  entitlement: [...accountKeys.all, 'entitlement'],
} as const;

export type BillingOutcome = 'premium' | 'noSubscription' | 'pending' | 'cancelled';

export function usePlans(): UseQueryResult<Plan[]> {
  const { billing } = useServices();
  return useQuery({
    queryKey: billingKeys.plans,
    queryFn: () => billing.getPlans(),
    meta: { persistence: 'none' },
  });
}

export function useEntitlement(): UseQueryResult<EntitlementStatus> {
  return useQuery({ queryKey: billingKeys.entitlement, queryFn: fetchEntitlement });
}

export function usePurchasePlan(): UseMutationResult<BillingOutcome, Error, string> {
  const { billing } = useServices();
  return useBillingMutation(async (planId: string) => {
    const result = await billing.purchase(planId);
    if (result.status !== 'purchased') return result.status;
    const isPremium = await recordTransactions(billing, [result.transaction], { transfer: true });
    return isPremium ? 'premium' : 'noSubscription';
  });
}

export function useRestorePurchases(): UseMutationResult<BillingOutcome, Error, void> {
  const { billing } = useServices();
  return useBillingMutation<void>(async () => {
    const transactions = await billing.restore();
    const isPremium = await recordTransactions(billing, transactions, { transfer: true });
    return isPremium ? 'premium' : 'noSubscription';
  });
}

/**
 * Records renewals and interrupted purchases. As a query, it runs at launch, on reconnect and in
 * the foreground; it also runs whenever the store reports a change.
 */
export function useTransactionSync(): void {
  const { billing } = useServices();
  const { refetch } = useQuery({
    queryKey: billingKeys.transactionSync,
    queryFn: async ({ client }) => {
      const transactions = await billing.entitlement();
      if (transactions.length > 0) {
        await recordTransactions(billing, transactions, { transfer: false });
        await client.invalidateQueries({ queryKey: accountKeys.all });
      }
      return transactions.length;
    },
    meta: { persistence: 'none' },
  });
  useEffect(() => billing.onTransactionsChanged(() => void refetch()), [billing, refetch]);
}

function useBillingMutation<TVariables>(
  mutationFn: (variables: TVariables) => Promise<BillingOutcome>,
): UseMutationResult<BillingOutcome, Error, TVariables> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: () => queryClient.invalidateQueries({ queryKey: accountKeys.all }),
  });
}
