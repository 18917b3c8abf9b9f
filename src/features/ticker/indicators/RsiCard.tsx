import type { ReactElement } from 'react';

import { AppText, Row, Stack } from '@/components/ui';
import { formatNumber } from '@/lib/formatNumber';
import { computeRsi } from '@/lib/indicators';

import { Gauge } from '../Gauge';
import { IndicatorCard } from './IndicatorCard';
import { getRsiReading, OVERBOUGHT_RSI, OVERSOLD_RSI } from './readings';

type RsiCardProps = { closes: number[]; onExplain: () => void };

export function RsiCard({ closes, onExplain }: RsiCardProps): ReactElement | null {
  const rsi = computeRsi(closes).at(-1);
  if (typeof rsi !== 'number') return null;

  return (
    <IndicatorCard title="RSI (14)" reading={getRsiReading(rsi)} onExplain={onExplain}>
      <Stack gap="xs">
        <AppText variant="heading" tabular>
          {formatNumber(rsi, 2)}
        </AppText>
        <Gauge
          label={`RSI is ${formatNumber(rsi, 2)} on a scale from 0 to 100.`}
          percent={rsi}
          zones={[
            { color: 'chartLine', percent: OVERSOLD_RSI },
            { color: 'track', percent: OVERBOUGHT_RSI - OVERSOLD_RSI },
            { color: 'warning', percent: 100 - OVERBOUGHT_RSI },
          ]}
        />
        <Row justify="between" gap="sm" aria-hidden>
          <AppText variant="caption" color="secondaryText">
            Oversold
          </AppText>
          <AppText variant="caption" color="secondaryText">
            Overbought
          </AppText>
        </Row>
      </Stack>
    </IndicatorCard>
  );
}
