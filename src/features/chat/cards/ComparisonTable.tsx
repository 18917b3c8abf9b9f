import { Fragment, type ReactElement } from 'react';

import { AppText, Divider, Row, Stack } from '@/components/ui';
import { useScaledWindowWidth } from '@/hooks/useScaledWindowWidth';
import type { Schemas } from '@/services/api/types';

import { FigureText } from './FigureText';

/** The window width that each column needs, the labels' column included. */
const MIN_WINDOW_WIDTH_PER_COLUMN = 95;
/** With less window width for each stock, adjacent figures would touch. */
const MIN_WINDOW_WIDTH_PER_STOCK = 78;

type ComparisonTableProps = { card: Schemas['ComparisonCard'] };

export function ComparisonTable({ card }: ComparisonTableProps): ReactElement {
  const { symbols, rows } = card;
  const scaledWidth = useScaledWindowWidth();
  if (scaledWidth < symbols.length * MIN_WINDOW_WIDTH_PER_STOCK) {
    return <ComparisonList card={card} />;
  }

  const hasLabelColumn = scaledWidth >= (symbols.length + 1) * MIN_WINDOW_WIDTH_PER_COLUMN;
  const cellProps = {
    variant: 'caption',
    flex: true,
    align: hasLabelColumn ? 'right' : 'left',
  } as const;

  return (
    <Stack gap="sm">
      <Row gap="xs" aria-hidden>
        {hasLabelColumn && <Stack flex />}
        {symbols.map((symbol) => (
          <AppText key={symbol} weight="bold" color="accent" {...cellProps}>
            {symbol}
          </AppText>
        ))}
      </Row>
      {rows.map((row) => (
        <Fragment key={row.label}>
          <Divider />
          <Stack accessible accessibilityLabel={describeRow(row, symbols)}>
            {!hasLabelColumn && (
              <AppText variant="footnote" color="secondaryText">
                {row.label}
              </AppText>
            )}
            <Row gap="xs">
              {hasLabelColumn && (
                <AppText variant="caption" color="secondaryText" flex>
                  {row.label}
                </AppText>
              )}
              {row.cells.map((cell, index) => (
                <FigureText key={index} figure={cell} {...cellProps} />
              ))}
            </Row>
          </Stack>
        </Fragment>
      ))}
    </Stack>
  );
}

function ComparisonList({ card: { symbols, rows } }: ComparisonTableProps): ReactElement {
  return (
    <Stack gap="md">
      {rows.map((row) => (
        <Stack key={row.label} accessible accessibilityLabel={describeRow(row, symbols)}>
          <AppText variant="footnote" color="secondaryText">
            {row.label}
          </AppText>
          {row.cells.map((cell, index) => (
            <Row key={index} justify="between">
              <AppText variant="caption" weight="bold" color="accent">
                {symbols[index]}
              </AppText>
              <FigureText figure={cell} variant="caption" />
            </Row>
          ))}
        </Stack>
      ))}
    </Stack>
  );
}

function describeRow({ label, cells }: Schemas['ComparisonRow'], symbols: string[]): string {
  return `${label}: ${cells.map((cell, index) => `${symbols[index]} ${cell.text}`).join(', ')}`;
}
