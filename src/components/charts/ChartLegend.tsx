import type { ReactElement } from 'react';

import { AppText, Dot, Row } from '@/components/ui';
import { spacing, type ColorName } from '@/theme';

type ChartLegendProps = { entries: { name: string; color: ColorName; value?: string }[] };

export function ChartLegend({ entries }: ChartLegendProps): ReactElement {
  return (
    <Row wrap style={{ columnGap: spacing.md }}>
      {entries.map(({ name, color, value }) => (
        <Row key={name} gap="xs">
          <Dot color={color} />
          <AppText variant="caption" color="secondaryText">
            {name}{' '}
            <AppText weight="semibold" color="text" tabular>
              {value}
            </AppText>
          </AppText>
        </Row>
      ))}
    </Row>
  );
}
