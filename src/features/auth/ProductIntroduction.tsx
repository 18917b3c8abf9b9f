import type { ReactElement } from 'react';

import { FeatureRow, type Feature } from '@/components/FeatureRow';
import { AppText, Logo, Stack } from '@/components/ui';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { spacing } from '@/theme';

const FEATURES: Feature[] = [
  { icon: 'funnel', title: 'Screen by describing it', description: '“Oversold tech near support”' },
  {
    icon: 'sparkles',
    title: 'See why a stock moved',
    description: 'Market, sector or company',
  },
  {
    icon: 'checkmark-done',
    title: 'Check our record',
    description: 'Calls are graded Right or Wrong',
  },
];

export function ProductIntroduction(): ReactElement {
  const isCompact = useIsShortWindow();

  return (
    <Stack
      gap={isCompact ? 'lg' : 'xxl'}
      paddingX="xl"
      style={{ paddingTop: isCompact ? spacing.lg : spacing.xxxl }}
    >
      <Stack gap="md">
        <Stack direction={isCompact ? 'row' : 'column'} gap={isCompact ? 'md' : 'xl'}>
          <Logo size={isCompact ? 52 : 72} />
          <AppText variant={isCompact ? 'heading' : 'price'} accessibilityRole="header">
            Stocks, explained in plain English
          </AppText>
        </Stack>
        <AppText color="secondaryText">Tickerlight shows the data behind every answer.</AppText>
      </Stack>
      <Stack gap={isCompact ? 'md' : 'lg'}>
        {FEATURES.map((feature) => (
          <FeatureRow key={feature.title} {...feature} />
        ))}
      </Stack>
    </Stack>
  );
}
