import { memo, type ReactElement } from 'react';
import { styled } from 'styled-components/native';

import { AppText, Badge, PressableRow, Row, Stack } from '@/components/ui';
import { formatPrice } from '@/lib/formatNumber';
import type { ScreenResult } from '@/services/api/screener';
import { spacing } from '@/theme';

import { ScoreMeter } from '../ScoreMeter';

const UNSHRINKABLE_STYLE = { flexShrink: 0 };

type ResultRowProps = { result: ScreenResult; onPress: (symbol: string) => void };

export const ResultRow = memo(function ResultRow({
  result,
  onPress,
}: ResultRowProps): ReactElement {
  const { rank, symbol, name, score, reason, isNew } = result;
  const price = formatPrice(result.price);
  const description = [`${rank}. ${symbol}`, name, isNew && 'new', price, `score ${score}`, reason];

  return (
    <PressableRow
      accessibilityLabel={description.filter(Boolean).join(', ')}
      onPress={() => onPress(symbol)}
    >
      <Rank variant="caption" weight="semibold" color="mutedText" tabular>
        {rank}
      </Rank>
      <Stack flex gap="xs">
        <Row align="baseline" wrap style={{ columnGap: spacing.sm }}>
          <AppText style={UNSHRINKABLE_STYLE} variant="rowTitle">
            {symbol}
          </AppText>
          <AppText style={UNSHRINKABLE_STYLE} variant="caption" tabular>
            {price}
          </AppText>
          <AppText variant="caption" color="secondaryText" numberOfLines={1} flex>
            {name}
          </AppText>
        </Row>
        <Row gap="sm">
          {isNew && <Badge label="New" tone="accent" />}
          <AppText variant="caption" color="secondaryText" flex>
            {reason}
          </AppText>
        </Row>
      </Stack>
      <ScoreMeter score={score} />
    </PressableRow>
  );
});

const Rank = styled(AppText)`
  min-width: 18px;
  flex-shrink: 0;
`;
