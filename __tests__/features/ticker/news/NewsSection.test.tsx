import { fireEvent, screen } from '@testing-library/react-native';
import { subHours } from 'date-fns';
import { openBrowserAsync } from 'expo-web-browser';

import { NewsSection } from '@/features/ticker/news/NewsSection';
import type { NewsPage } from '@/services/api/news';
import { mockApi, renderScreen } from '@tests/support';
import { buildNewsItem } from '@tests/support/market';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn(async () => ({})) }));

beforeEach(() => jest.mocked(openBrowserAsync).mockClear());

function mockNewsPage(page: Partial<NewsPage>) {
  return mockApi.get('/news', { items: [], aggregate: null, nextCursor: null, ...page });
}

function renderNews(page: Partial<NewsPage>) {
  mockNewsPage(page);
  renderScreen(<NewsSection symbol="AAPL" onExplain={jest.fn()} />);
}

test('a headline shows its source, age and sentiment', async () => {
  const publishedAt = subHours(new Date(), 2).toISOString();

  renderNews({ items: [buildNewsItem({ publishedAt, sentiment: 'negative' })] });

  expect(await screen.findByRole('link')).toHaveTextContent(/Example Wire · 2h agoNegative/);
});

test('the header shows the aggregate sentiment with its counts', async () => {
  const counts = { count: 6, positiveCount: 3, neutralCount: 2, negativeCount: 1 };

  renderNews({ aggregate: { sentiment: 'positive', score: 0.4, ...counts } });

  expect(await screen.findByText('Leaning positive')).toBeOnTheScreen();
  expect(screen.getByText(/3 positive, 2 neutral, 1 negative/)).toBeOnTheScreen();
});

test('a headline opens in the in-app browser', async () => {
  renderNews({ items: [buildNewsItem({ url: 'https://news.example.com/record' })] });

  fireEvent.press(await screen.findByRole('link'));

  expect(openBrowserAsync).toHaveBeenCalledWith('https://news.example.com/record');
});

test('a link that is not http or https is refused', async () => {
  renderNews({ items: [buildNewsItem({ url: 'tel:5550100' })] });

  fireEvent.press(await screen.findByRole('link'));

  expect(openBrowserAsync).not.toHaveBeenCalled();
  expect(screen.getByText('Couldn’t open this link.')).toBeOnTheScreen();
});

test('More headlines appends the next page', async () => {
  renderNews({ items: [buildNewsItem()], nextCursor: 7 });
  const moreButton = await screen.findByRole('button', { name: 'More headlines' });
  const requests = mockNewsPage({ items: [buildNewsItem({ id: '2', headline: 'Older story' })] });

  fireEvent.press(moreButton);

  expect(await screen.findByText('Older story')).toBeOnTheScreen();
  expect(requests[0]?.query.cursor).toBe('7');
});

test('a stock without news says so', async () => {
  renderNews({});

  expect(await screen.findByText('No recent news')).toBeOnTheScreen();
});
