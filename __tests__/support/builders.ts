import type { Schemas } from '@/services/api/types';

type Account = Schemas['AccountResponse'];
type Quotas = Schemas['QuotasResponse'];

export function buildAccount(overrides: Partial<Account> = {}): Account {
  return {
    id: 'test-user',
    email: 'ada@example.com',
    createdAt: '2027-01-04T15:00:00Z',
    summaryTime: '08:30',
    pushEnabled: true,
    entitlement: 'free',
    ...overrides,
  };
}

export function buildQuotas(overrides: Partial<Quotas> = {}): Quotas {
  return {
    questions: { limit: 10, freeLimit: 10, remaining: 10 },
    screens: { limit: 3, freeLimit: 3, remaining: 3 },
    alerts: { limit: 5, freeLimit: 5 },
    resetsAt: '2027-01-12T05:00:00Z',
    ...overrides,
  };
}
