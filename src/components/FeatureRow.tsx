import type { ReactElement } from 'react';

import { AppText, IconCircle, Row, Stack, type IconName } from '@/components/ui';

export type Feature = { icon: IconName; title: string; description: string };

export function FeatureRow({ icon, title, description }: Feature): ReactElement {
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
