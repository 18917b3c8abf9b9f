import { formatDistanceToNowStrict } from 'date-fns/formatDistanceToNowStrict';
import { parseISO } from 'date-fns/parseISO';

import type { Feature } from '@/components/FeatureRow';
import type { QuotaName } from '@/services/api/ApiError';
import type { Schemas } from '@/services/api/types';
import type { Plan } from '@/services/billing/BillingService';

const MONTHS_PER_YEAR = 12;

type Quotas = Schemas['QuotasResponse'];

/** Names the limit that opened the Paywall, if any, and says when or how it frees up. */
export function describeLimit(
  quota: QuotaName | undefined,
  quotas: Quotas,
): { title: string; message: string } {
  if (quota === undefined) {
    return {
      title: 'Research without limits',
      message: 'Ask, screen and set alerts all you like.',
    };
  }
  const { freeLimit } = quotas[quota];
  if (quota === 'alerts') {
    return {
      title: `You’re using all ${freeLimit} free alerts`,
      message: 'Switch one off to make room, or remove the limit.',
    };
  }
  return {
    title: `You’ve ${quota === 'questions' ? 'asked' : 'run'} today’s ${freeLimit} free ${quota}`,
    message: `They reset at midnight ET, in ${formatDistanceToNowStrict(parseISO(quotas.resetsAt))}.`,
  };
}

export function listBenefits({ questions, screens, alerts }: Quotas): Feature[] {
  return [
    {
      icon: 'chatbubbles',
      title: 'Unlimited questions',
      description: `Free: ${questions.freeLimit} a day`,
    },
    { icon: 'funnel', title: 'Unlimited screens', description: `Free: ${screens.freeLimit} a day` },
    {
      icon: 'notifications',
      title: 'Unlimited alerts',
      description: `Free: ${alerts.freeLimit} active`,
    },
  ];
}

export function describeBilling({ period, price, currencyCode }: Plan): string {
  if (period === 'month') return 'Billed every month';
  const formatter = new Intl.NumberFormat(undefined, { style: 'currency', currency: currencyCode });
  return `${formatter.format(price / MONTHS_PER_YEAR)} a month`;
}

/** Returns the percentage, rounded down, that `plan` saves over paying monthly. */
export function getSavingsPercent(plan: Plan, plans: Plan[]): number {
  const monthlyPlan = plans.find(({ period }) => period === 'month');
  if (plan.period !== 'year' || !monthlyPlan) return 0;
  return Math.floor((1 - plan.price / (monthlyPlan.price * MONTHS_PER_YEAR)) * 100);
}
