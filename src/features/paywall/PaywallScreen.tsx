import { useEffect, useState, type ReactElement } from 'react';

import { LegalLinks } from '@/components/LegalLinks';
import { OfflineBar } from '@/components/OfflineBar';
import {
  AppText,
  Button,
  Divider,
  hideToast,
  Screen,
  ScreenHeader,
  ScreenScrollView,
  Stack,
  TextLink,
} from '@/components/ui';
import { useAccount } from '@/hooks/queries/account';
import { usePlans, usePurchasePlan, useRestorePurchases } from '@/hooks/queries/billing';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { RootStackScreenProps } from '@/navigation/types';
import { STORE_NAMES } from '@/services/billing/stores';
import { useServices } from '@/services/ServicesContext';
import { discardBlockedAction } from '@/store/blockedActionStore';
import { spacing } from '@/theme';

import { BillingNotice } from './BillingNotice';
import { PlanList } from './PlanList';
import { PremiumConfirmation } from './PremiumConfirmation';
import { PremiumOffer } from './PremiumOffer';

export function PaywallScreen({
  navigation,
  route,
}: RootStackScreenProps<'Paywall'>): ReactElement {
  const { billing } = useServices();
  const isOnline = useIsOnline();
  const account = useAccount();
  const plans = usePlans().data;
  const purchase = usePurchasePlan();
  const restore = useRestorePurchases();
  const [selectedPlanId, setSelectedPlanId] = useState<string>();

  useEffect(() => {
    // The previous action's toast would seem to confirm the refused one.
    hideToast();
    return discardBlockedAction;
  }, []);

  const plan = plans?.find(({ id }) => id === selectedPlanId) ?? plans?.[0];
  const lastAttempt = restore.submittedAt > purchase.submittedAt ? restore : purchase;
  const closePaywall = () => navigation.goBack();

  // The cached account may still say Premium when a lapsed subscription has caused the 402.
  const isPremium = account.isFetchedAfterMount && account.data?.entitlement === 'premium';
  if (isPremium || lastAttempt.data === 'premium') {
    return <PremiumConfirmation onClose={closePaywall} />;
  }

  return (
    <Screen>
      <ScreenHeader
        onClose={closePaywall}
        actions={
          <TextLink
            label={restore.isPending ? 'Restoring…' : 'Restore'}
            disabled={!isOnline || lastAttempt.isPending}
            onPress={() => restore.mutate()}
          />
        }
      />
      <OfflineBar />
      <ScreenScrollView>
        <PremiumOffer
          quota={route.params?.quota}
          planList={<PlanList selectedPlanId={plan?.id} onSelect={setSelectedPlanId} />}
        />
      </ScreenScrollView>
      <Divider />
      <Stack gap="md" paddingX="lg" style={{ paddingTop: spacing.md }}>
        <BillingNotice outcome={lastAttempt.data} error={lastAttempt.error} />
        {plan && (
          <>
            <Button
              label={`Subscribe for ${plan.displayPrice} a ${plan.period}`}
              loading={purchase.isPending}
              disabled={!isOnline || restore.isPending}
              onPress={() => purchase.mutate(plan.id)}
            />
            <AppText variant="footnote" color="secondaryText" align="center">
              {isOnline
                ? `Renews until you cancel in ${STORE_NAMES[billing.store]}.`
                : 'Reconnect to subscribe or restore.'}
            </AppText>
          </>
        )}
      </Stack>
      <LegalLinks />
    </Screen>
  );
}
