import type { ReactElement } from 'react';

import {
  AppText,
  Badge,
  BottomSheet,
  Button,
  Disclaimer,
  ListCard,
  Row,
  Stack,
} from '@/components/ui';
import { useWatchlistActions } from '@/hooks/useWatchlistActions';
import { formatEasternDate } from '@/lib/formatDate';
import type { Insight } from '@/services/api/insights';

import { InsightFigures } from './InsightFigures';
import { INSIGHT_STATES } from './insightStates';
import { formatStatus } from './insightText';

type CallsSheetProps = {
  stock: { symbol: string; name: string };
  /** Newest first. */
  insights: Insight[];
  visible: boolean;
  onClose: () => void;
};

/** Explains calls, and lists every call of a thread. */
export function CallsSheet({ stock, insights, visible, onClose }: CallsSheetProps): ReactElement {
  const { symbol } = stock;
  const { isWatched, toggleStock } = useWatchlistActions();

  function watchStock(): void {
    onClose();
    toggleStock(stock);
  }

  return (
    <BottomSheet
      visible={visible}
      title={`Calls on ${symbol}`}
      onClose={onClose}
      footer={
        isWatched(symbol) ? (
          <Button label="Got it" onPress={onClose} />
        ) : (
          <Button icon="star-outline" label={`Watch ${symbol} to get calls`} onPress={watchStock} />
        )
      }
    >
      <Stack gap="md">
        <AppText>
          After each close we check the stocks you watch for a chart signal. If there is one, we
          make a call: up or down, to a set price, on a set day. That day’s close marks it Right or
          Wrong.
        </AppText>
        <AppText variant="caption" color="secondaryText">
          The hit rate is the share of graded calls that were Right. “By chance” is how often{' '}
          {symbol} made such moves anyway.
        </AppText>
        {insights.length > 0 && (
          <ListCard>
            {insights.map((insight) => (
              <CallRow key={insight.id} insight={insight} />
            ))}
          </ListCard>
        )}
        <Disclaimer />
      </Stack>
    </BottomSheet>
  );
}

function CallRow({ insight }: { insight: Insight }): ReactElement {
  return (
    <Stack gap="sm" padding="lg" paddingY="md" accessible>
      <Row justify="between" gap="xs" wrap>
        <AppText weight="semibold">
          {insight.direction === 'up' ? 'Up' : 'Down'} call · {formatEasternDate(insight.createdAt)}
        </AppText>
        <Badge label={formatStatus(insight)} tone={INSIGHT_STATES[insight.state].tone} />
      </Row>
      <InsightFigures insight={insight} />
    </Stack>
  );
}
