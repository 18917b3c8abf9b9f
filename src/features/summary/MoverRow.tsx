import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { styled } from 'styled-components/native';

import { AppText, Badge, PressableScale } from '@/components/ui';
import { useScaledWindowWidth } from '@/hooks/useScaledWindowWidth';
import { formatSignedPercent } from '@/lib/formatNumber';
import type { SummaryMover } from '@/services/api/summary';
import { getChangeTone } from '@/theme';

export const BADGE_WIDTH = 108;
/** On a narrower window, or with larger text, the reason goes under its badge. */
const MIN_TWO_COLUMN_WIDTH = 350;

export function MoverRow({ mover }: { mover: SummaryMover }): ReactElement {
  const navigation = useNavigation();
  const isStacked = useScaledWindowWidth() < MIN_TWO_COLUMN_WIDTH;
  const change = formatSignedPercent(mover.changePct, 1);

  return (
    <Container
      $isStacked={isStacked}
      accessibilityLabel={`${mover.name}, ${change}. ${mover.reason}`}
      onPress={() => navigation.navigate('TickerDetail', { symbol: mover.symbol })}
    >
      <BadgeColumn>
        <Badge label={`${mover.symbol} ${change}`} tone={getChangeTone(mover.changePct)} />
      </BadgeColumn>
      <AppText variant="caption" flex={!isStacked}>
        {mover.reason}
      </AppText>
    </Container>
  );
}

const Container = styled(PressableScale)<{ $isStacked: boolean }>`
  min-height: ${({ theme }) => theme.sizes.touchTarget}px;
  flex-direction: ${({ $isStacked }) => ($isStacked ? 'column' : 'row')};
  align-items: ${({ $isStacked }) => ($isStacked ? 'flex-start' : 'center')};
  gap: ${({ theme, $isStacked }) => ($isStacked ? theme.spacing.xs : theme.spacing.md)}px;
  padding: ${({ theme }) => theme.spacing.xs}px 0;
`;

const BadgeColumn = styled.View`
  min-width: ${BADGE_WIDTH}px;
`;
