import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { goOffline, pressButton } from '@tests/support';

import {
  enterQuery,
  getQueryInput,
  mockScreenerApi,
  renderScreener,
  SECTOR_FILTER,
} from './screenerFixtures';

const RSI_INPUT = { metric: 'rsi', operator: 'lt', value: 30 };

async function selectOption(chipName: string, optionName: string) {
  await pressButton(chipName);
  fireEvent.press(await screen.findByRole('radio', { name: optionName }));
}

test('typing shows how the text is read without running a screen', async () => {
  const { runRequests } = mockScreenerApi();

  enterQuery();

  expect(await screen.findByText('RSI under 30')).toBeVisible();
  expect(runRequests).toHaveLength(0);
});

test('the sector and timeframe chips follow the text', async () => {
  mockScreenerApi({ timeframe: '1W' });

  enterQuery();

  expect(await screen.findByRole('button', { name: 'Sector: Technology' })).toBeSelected();
  expect(screen.getByRole('button', { name: 'Timeframe: 1W' })).toBeSelected();
});

test('chips run a screen without any text', async () => {
  const { runRequests } = mockScreenerApi();
  renderScreener();

  await selectOption('Trend: Any trend', 'Uptrend');
  await pressButton('Run screen');

  await waitFor(() => expect(runRequests[0]?.body).toMatchObject({ query: '', trend: 'up' }));
});

test('a chip that the user sets takes precedence over the text', async () => {
  mockScreenerApi();
  enterQuery();

  await selectOption('Sector: Technology', 'Energy');

  expect(await screen.findByRole('button', { name: 'Sector: Energy' })).toBeSelected();
});

test.each([
  ['RSI under 30', { edits: [{ filter: RSI_INPUT, value: null }] }],
  ['Lowest P/E', { ignoresSort: true }],
  ['Top 5', { ignoresLimit: true }],
])('the chip "%s" can be removed', async (label, expectedFields) => {
  const { parseRequests } = mockScreenerApi({ sortLabel: 'Lowest P/E', limit: 5 });
  enterQuery();

  await pressButton(`Remove ${label}`);

  await waitFor(() => expect(parseRequests.at(-1)?.body).toMatchObject(expectedFields));
});

test('the number of a chip can be edited', async () => {
  const { runRequests } = mockScreenerApi();
  enterQuery();

  await pressButton('Edit RSI under 30');
  fireEvent.changeText(screen.getByLabelText('Value'), '35');
  await pressButton('Apply');
  await pressButton('Run screen');

  await waitFor(() =>
    expect(runRequests[0]?.body).toMatchObject({ edits: [{ filter: RSI_INPUT, value: 35 }] }),
  );
});

test('an invalid number shows an error beside its field', async () => {
  mockScreenerApi();
  enterQuery();

  await pressButton('Edit RSI under 30');
  fireEvent.changeText(screen.getByLabelText('Value'), 'low');
  await pressButton('Apply');

  expect(await screen.findByText('Enter a number, like 12.5.')).toBeOnTheScreen();
});

test.each([
  [{ unsupportedTerms: ['low debt', 'moat'] }, /Left out “low debt”, “moat”/],
  [{ contradictions: ['“A” and “B” can’t both be true.'] }, /“A” and “B” can’t both be true/],
  [{ overriddenFilters: [SECTOR_FILTER] }, /replaces “Technology”/],
])('%j is pointed out while typing', async (overrides, expectedText) => {
  mockScreenerApi(overrides);

  enterQuery();

  expect(await screen.findByText(expectedText)).toBeVisible();
});

test('Clear empties the form and brings back the starter screens', async () => {
  mockScreenerApi();
  enterQuery();

  await pressButton('Clear screen');

  expect(await screen.findByText('Starter screens')).toBeVisible();
  expect(getQueryInput()).toHaveDisplayValue('');
});

test('running is disabled offline, with the reason', async () => {
  mockScreenerApi();
  enterQuery();
  await screen.findByText('RSI under 30');

  await goOffline();

  expect(screen.getByRole('button', { name: 'Run screen' })).toBeDisabled();
  expect(screen.getByText('Reconnect to run a screen.')).toBeVisible();
});
