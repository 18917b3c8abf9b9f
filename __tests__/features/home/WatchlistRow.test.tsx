import { act, screen } from '@testing-library/react-native';
import { Profiler } from 'react';

import { WatchlistRow } from '@/features/home/WatchlistRow';
import { marketKeys, useQuotePolling } from '@/hooks/queries/market';
import { renderScreen } from '@tests/support';
import { buildQuote, mockQuotes } from '@tests/support/market';

const SYMBOLS = ['AAPL', 'NVDA'];

function QuotePoller() {
  useQuotePolling(SYMBOLS);
  return null;
}

test('a poll renders only the row whose quote changed', async () => {
  const renderedSymbols = new Set<string>();
  mockQuotes([buildQuote(), buildQuote({ symbol: 'NVDA', price: 134 })]);
  const { queryClient } = renderScreen(
    <>
      <QuotePoller />
      {SYMBOLS.map((symbol) => (
        <Profiler key={symbol} id={symbol} onRender={(id) => renderedSymbols.add(id)}>
          <WatchlistRow
            stock={{ symbol, name: symbol, sparkline: [] }}
            staleDate={null}
            hasRefreshFailed={false}
            onPress={jest.fn()}
          />
        </Profiler>
      ))}
    </>,
  );
  await screen.findByText('$134.00');
  renderedSymbols.clear();
  mockQuotes([buildQuote(), buildQuote({ symbol: 'NVDA', price: 135 })]);

  await act(() => queryClient.invalidateQueries({ queryKey: marketKeys.all }));

  await screen.findByText('$135.00');
  expect([...renderedSymbols]).toEqual(['NVDA']);
});
