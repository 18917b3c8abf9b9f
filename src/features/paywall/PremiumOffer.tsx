import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

import { FeatureRow } from '@/components/FeatureRow';
import { QueryContent } from '@/components/QueryContent';
import { AppText, Row, Stack, TextLink } from '@/components/ui';
import { useQuotas } from '@/hooks/queries/account';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import type { QuotaName } from '@/services/api/ApiError';
import { spacing } from '@/theme';

import { OfferSkeleton } from './OfferSkeleton';
import { describeLimit, listBenefits } from './paywallText';

type PremiumOfferProps = { quota: QuotaName | undefined; planList: ReactNode };

/** In a short window the plans precede the benefits, so that they show without scrolling. */
export function PremiumOffer({ quota, planList }: PremiumOfferProps): ReactElement {
  const navigation = useNavigation();
  const isShortWindow = useIsShortWindow();

  return (
    <QueryContent
      query={useQuotas()}
      skeleton={<OfferSkeleton />}
      errorTitle="Couldn’t load Premium"
    >
      {(quotas) => {
        const { title, message } = describeLimit(quota, quotas);
        return (
          <Stack gap={isShortWindow ? 'lg' : 'xl'}>
            <Stack gap={isShortWindow ? 'xs' : 'sm'} paddingX="sm">
              <AppText variant="label" color="accent">
                Tickerlight Premium
              </AppText>
              <AppText variant={isShortWindow ? 'heading' : 'title'} accessibilityRole="header">
                {title}
              </AppText>
              <AppText color="secondaryText">{message}</AppText>
              {quota === 'alerts' && (
                <Row style={{ marginVertical: -spacing.sm }}>
                  <TextLink
                    label="Manage alerts"
                    trailingIcon="chevron-forward"
                    onPress={() => navigation.dispatch(StackActions.popTo('Alerts'))}
                  />
                </Row>
              )}
            </Stack>
            {isShortWindow && planList}
            <Stack gap="lg" paddingX="sm">
              {listBenefits(quotas).map((benefit) => (
                <FeatureRow key={benefit.title} {...benefit} />
              ))}
            </Stack>
            {!isShortWindow && planList}
          </Stack>
        );
      }}
    </QueryContent>
  );
}
