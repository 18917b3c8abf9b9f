import type { ReactElement } from 'react';
import { styled } from 'styled-components/native';

import { AppText, Badge, Icon, PressableScale, Row, Stack } from '@/components/ui';
import type { BillingPeriod, Plan } from '@/services/billing/BillingService';

import { describeBilling } from './paywallText';

export const PLAN_OPTION_HEIGHT = 76;

const PLAN_TITLES: Record<BillingPeriod, string> = { year: 'Yearly', month: 'Monthly' };

type PlanOptionProps = {
  plan: Plan;
  savingsPercent: number;
  isSelected: boolean;
  onSelect: () => void;
};

export function PlanOption({
  plan,
  savingsPercent,
  isSelected,
  onSelect,
}: PlanOptionProps): ReactElement {
  return (
    <Frame
      accessibilityRole="radio"
      aria-checked={isSelected}
      onPress={onSelect}
      $isSelected={isSelected}
    >
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        size={24}
        color={isSelected ? 'accent' : 'mutedText'}
      />
      <Stack flex>
        <Row gap="sm" wrap>
          <AppText variant="rowTitle">{PLAN_TITLES[plan.period]}</AppText>
          {savingsPercent > 0 && <Badge label={`Save ${savingsPercent}%`} tone="gain" />}
        </Row>
        <AppText variant="caption" color="secondaryText">
          {describeBilling(plan)}
        </AppText>
      </Stack>
      <AppText variant="rowTitle" tabular>
        {plan.displayPrice}
      </AppText>
    </Frame>
  );
}

const Frame = styled(PressableScale)<{ $isSelected: boolean }>`
  flex-direction: row;
  align-items: center;
  gap: ${({ theme }) => theme.spacing.md}px;
  min-height: ${PLAN_OPTION_HEIGHT}px;
  padding: ${({ theme }) => theme.spacing.md}px ${({ theme }) => theme.spacing.lg}px;
  border-radius: ${({ theme }) => theme.radii.card}px;
  border-width: 1.5px;
  border-color: ${({ theme, $isSelected }) => theme.colors[$isSelected ? 'accent' : 'border']};
  background-color: ${({ theme, $isSelected }) => theme.colors[$isSelected ? 'accentTint' : 'card']};
`;
