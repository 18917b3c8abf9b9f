import { useState, type ReactElement } from 'react';

import { AppText, Card, Divider, ProgressBar, Stack } from '@/components/ui';
import type { Insight } from '@/services/api/insights';

import { InsightFigures } from './InsightFigures';
import { InsightHeader } from './InsightHeader';
import { InsightSheet } from './InsightSheet';
import { INSIGHT_STATES } from './insightStates';
import { formatBaseRate, formatWindowNote } from './insightText';
import { useResolutionHaptic } from './useResolutionHaptic';

export function InsightDetails({ insight }: { insight: Insight }): ReactElement {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  useResolutionHaptic(insight.state);

  const price = insight.finalPrice ?? insight.currentPrice;
  const windowNote = formatWindowNote(insight);

  return (
    <>
      <Card gap="md">
        <InsightHeader insight={insight} onInfoPress={() => setIsSheetVisible(true)} />
        <AppText>{insight.reason}</AppText>
        {price !== null && (
          <ProgressBar
            label="Progress toward the close needed"
            value={(price - insight.priceAtCall) / (insight.threshold - insight.priceAtCall)}
            color={INSIGHT_STATES[insight.state].color}
          />
        )}
        <InsightFigures insight={insight} />
        <Divider />
        <Stack>
          {windowNote !== null && (
            <AppText
              variant="caption"
              color={insight.state === 'open' ? 'warning' : 'secondaryText'}
            >
              {windowNote}
            </AppText>
          )}
          {insight.state !== 'void' && (
            <AppText variant="caption" color="secondaryText">
              {formatBaseRate(insight)}
            </AppText>
          )}
        </Stack>
      </Card>
      <InsightSheet
        insight={insight}
        visible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
