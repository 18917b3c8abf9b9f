import { fireEvent, screen } from '@testing-library/react-native';

import { createDefinition } from '@/features/screener/screenDefinition';
import { ScreenerScreen } from '@/features/screener/ScreenerScreen';
import type { TabParamList } from '@/navigation/types';
import type {
  SavedScreen,
  ScreenFilter,
  ScreenInterpretation,
  ScreenResult,
  ScreenRun,
} from '@/services/api/screener';
import { mockApi, pressButton, renderScreen } from '@tests/support';

export const QUERY = 'oversold tech';

export const RSI_FILTER: ScreenFilter = {
  metric: 'rsi',
  operator: 'lt',
  value: 30,
  label: 'RSI under 30',
  unit: 'number',
};

export const SECTOR_FILTER: ScreenFilter = {
  metric: 'sector',
  operator: 'in',
  value: ['Technology'],
  label: 'Technology',
  unit: null,
};

export const SAVED_SCREEN: SavedScreen = {
  id: 'screen-1',
  name: 'Tech dips',
  definition: createDefinition(QUERY),
  summary: 'Technology · RSI under 30',
  createdAt: '2027-01-11T16:00:00Z',
};

export function buildInterpretation(
  overrides: Partial<ScreenInterpretation> = {},
): ScreenInterpretation {
  return {
    filters: [SECTOR_FILTER, RSI_FILTER],
    sort: null,
    sortLabel: null,
    summary: SAVED_SCREEN.summary,
    limit: null,
    timeframe: '1M',
    unsupportedTerms: [],
    overriddenFilters: [],
    contradictions: [],
    isUnderstood: true,
    ...overrides,
  };
}

export function buildResult(overrides: Partial<ScreenResult> = {}): ScreenResult {
  return {
    rank: 1,
    symbol: 'CRM',
    name: 'Salesforce',
    price: 152.53,
    changePct: -1.2,
    score: 90,
    reason: 'RSI 24.5',
    exactMatch: true,
    isNew: false,
    ...overrides,
  };
}

export function buildRun(overrides: Partial<ScreenRun> = {}): ScreenRun {
  return {
    ...buildInterpretation(),
    matchCount: 1,
    results: [buildResult()],
    relaxation: null,
    excludesThinlyTraded: true,
    tradingDate: '2027-01-11',
    asOf: '2027-01-11T21:00:00Z',
    stale: false,
    ...overrides,
  };
}

/** Mocks every screener route, with `overrides` in both the interpretation and the run. */
export function mockScreenerApi(overrides: Partial<ScreenRun> = {}) {
  mockApi.get('/screens/recent', { items: [] });
  mockApi.get('/screens/saved', { items: [] });
  return {
    parseRequests: mockApi.post('/screens/parse', buildInterpretation(overrides)),
    runRequests: mockApi.post('/screens/run', buildRun(overrides)),
  };
}

export function renderScreener(params?: TabParamList['Screener']) {
  return renderScreen(ScreenerScreen, { name: 'Screener', params });
}

export function getQueryInput() {
  return screen.getByLabelText('Describe the stocks you want');
}

export function enterQuery() {
  renderScreener();
  fireEvent.changeText(getQueryInput(), QUERY);
}

export async function runQuery() {
  enterQuery();
  await pressButton('Run screen');
}
