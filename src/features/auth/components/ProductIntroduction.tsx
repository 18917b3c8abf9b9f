import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { AppText, IconCircle, Logo, Row, Stack, type IconName } from '@/components/ui';
import { spacing } from '@/theme';

/** Below this window height, in points, the introduction is condensed to fit above the buttons. */
const MIN_REGULAR_HEIGHT = 760;

type Feature = { icon: IconName; title: string; description: string };

const FEATURES: Feature[] = [
  { icon: 'funnel', title: 'Screen by describing it', description: '“Oversold tech near support”' },
  {
    icon: 'sparkles',
    title: 'See why a stock moved',
    description: 'The market, its sector or the company',
  },
  {
    icon: 'checkmark-done',
    title: 'Check our record',
    description: 'Every call is graded Right or Wrong',
  },
];

export function ProductIntroduction(): ReactElement {
  const isCompact = useWindowDimensions().height < MIN_REGULAR_HEIGHT;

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

function FeatureRow({ icon, title, description }: Feature): ReactElement {
  return (
    <Row gap="md" accessible>
      <IconCircle icon={icon} />
      <Stack flex>
        <AppText weight="semibold">{title}</AppText>
        <AppText variant="caption" color="secondaryText">
          {description}
        </AppText>
      </Stack>
    </Row>
  );
}
