import type { ReactElement } from 'react';

import { QueryContent } from '@/components/QueryContent';
import { Banner, Skeleton, SkeletonGroup, Stack } from '@/components/ui';
import { usePlans } from '@/hooks/queries/billing';
import { radii } from '@/theme';

import { getSavingsPercent } from './paywallText';
import { PLAN_OPTION_HEIGHT, PlanOption } from './PlanOption';

type PlanListProps = { selectedPlanId: string | undefined; onSelect: (planId: string) => void };

export function PlanList({ selectedPlanId, onSelect }: PlanListProps): ReactElement {
  return (
    <QueryContent
      query={usePlans()}
      skeleton={<PlansSkeleton />}
      errorTitle="Couldn’t load the plans"
      compact
    >
      {(plans) =>
        plans.length === 0 ? (
          <Banner
            icon="storefront-outline"
            title="Purchases are unavailable"
            message="Premium can’t be bought on this device right now."
          />
        ) : (
          <Stack gap="md" accessibilityRole="radiogroup" accessibilityLabel="Plan">
            {plans.map((plan) => (
              <PlanOption
                key={plan.id}
                plan={plan}
                savingsPercent={getSavingsPercent(plan, plans)}
                isSelected={plan.id === selectedPlanId}
                onSelect={() => onSelect(plan.id)}
              />
            ))}
          </Stack>
        )
      }
    </QueryContent>
  );
}

function PlansSkeleton(): ReactElement {
  return (
    <SkeletonGroup label="Loading plans" gap="md">
      <Skeleton height={PLAN_OPTION_HEIGHT} radius={radii.card} />
      <Skeleton height={PLAN_OPTION_HEIGHT} radius={radii.card} />
    </SkeletonGroup>
  );
}
