import { randomUUID } from 'node:crypto';

import type { Schemas } from '@/services/api/types';

import type { SceneDriver, Scenes } from '../SceneDriver';

type AlertRequest = Partial<Schemas['AlertRequest']>;

const ALERTS: AlertRequest[] = [
  { symbol: 'AAPL', type: 'priceAbove', value: 360 },
  { symbol: 'AAPL', type: 'earnings' },
  { symbol: 'NVDA', type: 'priceAbove', value: 130 },
  { symbol: 'NVDA', type: 'priceBelow', value: 120, active: false },
  { symbol: 'TSLA', type: 'dayMovePct', value: 5 },
];

async function signInWithAlerts(app: SceneDriver, alerts: AlertRequest[]) {
  await app.signIn();
  for (const alert of alerts) await app.api.put(`/alerts/${randomUUID()}`, alert);
}

async function openList(app: SceneDriver, alerts = ALERTS) {
  await signInWithAlerts(app, alerts);
  await app.open('Alerts');
}

async function openEditor(app: SceneDriver, alerts = ALERTS.slice(2)) {
  await signInWithAlerts(app, alerts);
  await app.open('TickerDetail', { symbol: 'AAPL' });
  await app.press('Set an alert for AAPL');
}

async function requestProposal(app: SceneDriver) {
  await app.signIn();
  await app.open('Thread', { symbol: 'AAPL', question: 'Alert me when AAPL goes above 360' });
  await app.page.getByRole('button', { name: 'Set alert' }).waitFor();
}

export const scenes: Scenes = {
  'editor-above': openEditor,
  'editor-already-beyond': async (app) => {
    await openEditor(app);
    await app.press('Below', 'radio');
    await app.page.getByLabel('Alert price').fill('$700,000.00');
  },
  'editor-day-move': async (app) => {
    await openEditor(app);
    await app.press('% move', 'radio');
  },
  'editor-earnings': async (app) => {
    await openEditor(app);
    await app.press('Earnings', 'radio');
  },
  'editor-invalid': async (app) => {
    await openEditor(app);
    await app.page.getByLabel('Alert price').fill('0');
    await app.press('Save alert');
  },
  'editor-offline': async (app) => {
    await openEditor(app);
    await app.goOffline();
  },
  'editor-quota-full': (app) => openEditor(app, [...ALERTS, { symbol: 'MSFT', type: 'earnings' }]),
  'editor-saved': async (app) => {
    await openEditor(app);
    await app.press('Save alert');
  },
  'editor-stored-alert': async (app) => {
    await openList(app);
    await app.press(/^AAPL: Above/);
  },
  'list-empty': (app) => openList(app, []),
  'list-error': async (app) => {
    await app.fail('get', '/alerts', 500);
    await openList(app, []);
  },
  'list-extreme-values': async (app) => {
    await signInWithAlerts(app, [
      { symbol: 'SPY', type: 'priceAbove', value: 700_000 },
      { symbol: 'SPY', type: 'priceBelow', value: 0.0449 },
    ]);
    await app.api.patch('/account', { pushEnabled: false });
    await app.open('Alerts');
  },
  'list-loading': async (app) => {
    await app.stall('get', '/alerts');
    await openList(app, []);
  },
  'list-offline': async (app) => {
    await openList(app);
    await app.goOffline();
  },
  'list-populated': async (app) => {
    await app.override<Schemas['AlertList']>('get', '/alerts', ({ items }) => ({
      items: items.map((alert) => ({
        ...alert,
        lastFiredAt: alert.armed ? null : '2026-12-28T15:12:00Z',
      })),
    }));
    await openList(app);
  },
  proposal: requestProposal,
  'proposal-saved': async (app) => {
    await requestProposal(app);
    await app.press('Set alert');
  },
};
