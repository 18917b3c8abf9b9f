import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { AppText, Badge, Button, PressableRow, Row, Stack } from '@/components/ui';
import { ScoreMeter } from '@/features/screener/ScoreMeter';
import { createDefinition } from '@/features/screener/screenDefinition';
import { formatCount } from '@/lib/formatNumber';
import type { Schemas } from '@/services/api/types';

import { InlineStockName } from '../InlineStockName';
import { FullWidthRows } from './FullWidthRows';

export function ScreenResults({ card }: { card: Schemas['ScreenCard'] }): ReactElement {
  const navigation = useNavigation();
  const { query, requestId, filterLabels, matchCount, results } = card;
  const hasMoreMatches = matchCount > results.length;
  const symbols = results.map(({ symbol }) => symbol);

  function openScreener(): void {
    const params = { definition: createDefinition(query), requestId };
    navigation.navigate('Tabs', { screen: 'Screener', params }, { pop: true });
  }

  return (
    <Stack gap="md">
      <Row gap="xs" wrap>
        {filterLabels.map((label) => (
          <Badge key={label} label={label} tone="accent" />
        ))}
      </Row>
      <FullWidthRows>
        {results.map(({ rank, symbol, name, score, reason }) => (
          <PressableRow
            key={symbol}
            accessibilityLabel={`${symbol}, ${name}, rank ${rank}, score ${score}. ${reason}`}
            onPress={() => navigation.navigate('TickerDetail', { symbol, symbols })}
          >
            <AppText variant="caption" color="mutedText" tabular>
              {rank}
            </AppText>
            <Stack flex>
              <InlineStockName symbol={symbol} name={name} />
              <AppText variant="caption" color="secondaryText">
                {reason}
              </AppText>
            </Stack>
            <ScoreMeter score={score} />
          </PressableRow>
        ))}
      </FullWidthRows>
      <Button
        variant="secondary"
        label={
          hasMoreMatches
            ? `See all ${formatCount(matchCount, 'match', 'matches')}`
            : 'Open in Screener'
        }
        onPress={openScreener}
      />
    </Stack>
  );
}
