import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';

import { ExplanationSheet } from '@/features/chat/ExplanationSheet';
import type { Schemas } from '@/services/api/types';
import { getCurrentRoute, mockApi, renderScreen } from '@tests/support';
import { buildFiguresCard } from '@tests/support/threads';

const EXPLANATION: Schemas['Explanation'] = {
  title: 'RSI',
  definition: 'RSI compares recent gains with recent losses.',
  text: 'Apple’s RSI is 44.1 [1], which is neutral.',
  dataCards: [buildFiguresCard()],
  followUps: ['Is it near support?'],
  disclaimer: 'Not financial advice.',
};

function OpenSheet() {
  const [term, setTerm] = useState<'rsi' | null>('rsi');
  return <ExplanationSheet symbol="AAPL" term={term} onClose={() => setTerm(null)} />;
}

test('explains the term with the value of the stock', async () => {
  const requests = mockApi.get('/explanations', EXPLANATION);

  renderScreen(<OpenSheet />);

  expect(await screen.findByText(EXPLANATION.definition)).toBeOnTheScreen();
  expect(screen.getByText(/Apple’s RSI is 44\.1/)).toBeOnTheScreen();
  expect(requests[0]?.query).toEqual({ symbol: 'AAPL', term: 'rsi' });
});

test('Retry loads the explanation after an error', async () => {
  mockApi.fail('get', '/explanations');
  renderScreen(<OpenSheet />);
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  mockApi.get('/explanations', EXPLANATION);

  fireEvent.press(retryButton);

  expect(await screen.findByText(EXPLANATION.definition)).toBeOnTheScreen();
});

test('a follow-up opens the thread of the stock with that question', async () => {
  mockApi.get('/explanations', EXPLANATION);
  renderScreen(<OpenSheet />);

  fireEvent.press(await screen.findByRole('button', { name: 'Is it near support?' }));

  const params = { symbol: 'AAPL', question: 'Is it near support?' };
  await waitFor(() => expect(getCurrentRoute()).toEqual({ name: 'Thread', params }));
});
