import { useQuotas } from '@/hooks/queries/account';
import { useAlerts } from '@/hooks/queries/alerts';

type AlertQuota = { isFull: boolean; summary: string };

/** Returns the use of the free alerts, or null for Premium and until it is known. */
export function useAlertQuota(): AlertQuota | null {
  const limit = useQuotas().data?.alerts.limit;
  const activeCount = useAlerts().data?.filter(({ active }) => active).length;
  if (typeof limit !== 'number' || activeCount === undefined) return null;
  return {
    isFull: activeCount >= limit,
    summary:
      activeCount > limit
        ? `${activeCount} alerts are on; the free plan includes ${limit}`
        : `${activeCount} of ${limit} free alerts in use`,
  };
}
