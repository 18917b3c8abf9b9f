import type { ReactElement } from 'react';

import { LineChart } from '@/components/charts';
import { formatTradingDate } from '@/lib/formatDate';
import type { Schemas } from '@/services/api/types';

export function CardChart({ card }: { card: Schemas['ChartCard'] }): ReactElement {
  const { figures, startDate, endDate, rebased } = card;
  const startLabel = formatTradingDate(startDate, 'MMM d, yyyy');
  const endLabel = formatTradingDate(endDate, 'MMM d, yyyy');
  const summary = figures.map(({ label, text }) => `${label} ${text}`).join(', ');
  const changeTone = figures.at(-1)?.tone ?? 'neutral';
  const series = card.series.map(({ symbol, values }, index) => ({
    name: symbol,
    values,
    value: figures[index]?.text,
    color: rebased || changeTone === 'neutral' ? undefined : changeTone,
  }));

  return (
    <LineChart
      label={`${card.title} from ${startLabel} to ${endLabel}: ${summary}.`}
      series={series}
      height={rebased ? 120 : 64}
      baseline={rebased ? 0 : null}
      {...(startDate !== endDate && { startLabel, endLabel })}
    />
  );
}
