import { Fragment, type ReactElement } from 'react';

import { AppText, Badge, Divider, Row, Stack } from '@/components/ui';
import { formatTradingDate } from '@/lib/formatDate';
import type { Schemas } from '@/services/api/types';

import { FigureText } from './FigureText';

export function EarningsHistory({ card }: { card: Schemas['EarningsCard'] }): ReactElement {
  return (
    <Stack gap="sm">
      {card.rows.map(({ reportDate, estimate, actual, outcome }, index) => (
        <Fragment key={reportDate}>
          {index > 0 && <Divider />}
          <Stack accessible>
            <Row gap="xs" justify="between" wrap>
              <AppText weight="semibold">{formatTradingDate(reportDate, 'MMM d, yyyy')}</AppText>
              <Badge label={outcome.text} tone={outcome.tone} />
            </Row>
            <AppText variant="caption" color="secondaryText">
              Actual <FigureText figure={actual} /> · Estimate {estimate.text}
            </AppText>
          </Stack>
        </Fragment>
      ))}
    </Stack>
  );
}
