import type { ReactElement } from 'react';

import { Banner } from '@/components/ui';
import type { BillingOutcome } from '@/hooks/queries/billing';
import { ApiError } from '@/services/api/ApiError';

const OUTCOME_MESSAGES: Partial<Record<BillingOutcome, string>> = {
  pending: 'Your purchase is waiting for approval. Premium starts as soon as it goes through.',
  noSubscription: 'We didn’t find an active subscription for this store account.',
};

type BillingNoticeProps = { outcome: BillingOutcome | undefined; error: Error | null };

/** Explains a purchase or restore that did not end in Premium. Cancelling needs no explanation. */
export function BillingNotice({ outcome, error }: BillingNoticeProps): ReactElement | null {
  if (error) return <Banner tone="loss" icon="alert-circle" message={describeFailure(error)} />;
  const message = outcome && OUTCOME_MESSAGES[outcome];
  return message ? <Banner icon="information-circle" message={message} /> : null;
}

function describeFailure(error: Error): string {
  if (!(error instanceof ApiError)) return 'The store couldn’t complete this. Please try again.';
  if (!error.isUnavailable) return error.message;
  return 'Your purchase is safe, but we couldn’t confirm it yet. Tap Restore to try again.';
}
