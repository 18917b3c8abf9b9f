import { memo, type ReactElement } from 'react';
import { styled } from 'styled-components/native';

import { AppText, Badge, PressableRow, ProgressBar, Row, Stack } from '@/components/ui';
import { formatPrice } from '@/lib/formatNumber';
import type { ScreenResult } from '@/services/api/screener';

import { getScoreColor } from './scoreBands';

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
        <Row gap="xs" align="baseline">
          <AppText style={UNSHRINKABLE_STYLE} variant="rowTitle">
            {symbol}
          </AppText>
          <CompanyName variant="caption" color="secondaryText" numberOfLines={1}>
            {name}
          </CompanyName>
          <AppText style={UNSHRINKABLE_STYLE} variant="caption" color="secondaryText" tabular>
            · {price}
          </AppText>
        </Row>
        <Row gap="sm">
          {isNew && <Badge label="New" tone="accent" />}
          <AppText variant="caption" color="secondaryText" flex>
            {reason}
          </AppText>
        </Row>
      </Stack>
      <Score gap="xs" align="center">
        <AppText variant="rowTitle" tabular>
          {score}
        </AppText>
        <ProgressBar label="Score" value={score / 100} color={getScoreColor(score)} height={4} />
      </Score>
    </PressableRow>
  );
});

const Rank = styled(AppText)`
  min-width: 18px;
  flex-shrink: 0;
`;

const CompanyName = styled(AppText)`
  flex-shrink: 1;
`;

const Score = styled(Stack)`
  min-width: 40px;
`;
