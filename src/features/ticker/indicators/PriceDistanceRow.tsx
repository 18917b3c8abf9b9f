import type { ReactElement } from 'react';

import { AppText, Dot, Row, Stack } from '@/components/ui';
import { formatPercent, formatPrice } from '@/lib/formatNumber';
import { spacing, type ColorName } from '@/theme';

type PriceDistanceRowProps = {
  label: string;
  /** The colour of this value's line on the chart. */
  color: ColorName;
  value: number | null;
  price: number;
};

/** A moving average or a level, with its distance from the current `price`. */
export function PriceDistanceRow({
  label,
  color,
  value,
  price,
}: PriceDistanceRowProps): ReactElement {
  return (
    <Row gap="md" accessible>
      <Dot color={color} />
      <Stack flex>
        <Row justify="between" wrap style={{ columnGap: spacing.sm }}>
          <AppText>{label}</AppText>
          <AppText variant="rowTitle" tabular>
            {formatPrice(value)}
          </AppText>
        </Row>
        <AppText variant="caption" color="secondaryText">
          {describeDistance(value, price)}
        </AppText>
      </Stack>
    </Row>
  );
}

function describeDistance(value: number | null, price: number): string {
  if (value === null) return 'Needs a longer history';
  const distance = formatPercent(Math.abs(value / price - 1) * 100);
  if (distance === formatPercent(0)) return 'At the price';
  return `${distance} ${value > price ? 'above' : 'below'} the price`;
}
