import { parseCitations } from '@/features/chat/messages/parseCitations';

test.each(['3.1%', '$1,250.50', '−$0.10', '1.8×', 'Jan 19', 'Oct 19, 2026'])(
  '%s before a citation is a figure',
  (figure) => {
    expect(parseCitations(`It is (${figure} [2]).`, 2)).toEqual([
      { type: 'text', text: 'It is (' },
      { type: 'citation', figure, cardNumber: 2, punctuation: ').' },
    ]);
  },
);

test('a cited word without a digit stays text', () => {
  expect(parseCitations('“Chips slide” [1]', 1)).toEqual([
    { type: 'text', text: '“Chips slide”' },
    { type: 'citation', figure: '', cardNumber: 1, punctuation: '' },
  ]);
});

test.each(['Top 10 [2027]', 'Item [0]'])('"%s" cites no card', (text) => {
  expect(parseCitations(text, 2)).toEqual([{ type: 'text', text }]);
});
