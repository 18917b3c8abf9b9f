import type { NewsItem } from '@/services/api/news';
import type { Tone } from '@/theme';

type SentimentDisplay = { label: string; aggregateLabel: string; tone: Tone };

export const SENTIMENTS: Record<NewsItem['sentiment'], SentimentDisplay> = {
  positive: { label: 'Positive', aggregateLabel: 'Leaning positive', tone: 'gain' },
  neutral: { label: 'Neutral', aggregateLabel: 'Neutral overall', tone: 'neutral' },
  negative: { label: 'Negative', aggregateLabel: 'Leaning negative', tone: 'loss' },
};
