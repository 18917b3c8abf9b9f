import type { PropsWithChildren, ReactElement } from 'react';

import {
  AppText,
  Badge,
  Card,
  Divider,
  Row,
  SectionHeader,
  Stack,
  TextLink,
} from '@/components/ui';

import type { Reading } from './readings';

type IndicatorCardProps = PropsWithChildren<{
  title: string;
  reading?: Reading;
  onExplain: () => void;
}>;

export function IndicatorCard({
  title,
  reading,
  onExplain,
  children,
}: IndicatorCardProps): ReactElement {
  return (
    <Card paddingY="xs">
      <Stack gap="sm" paddingY="md">
        <SectionHeader
          title={title}
          trailing={reading && <Badge label={reading.label} tone={reading.tone} />}
        />
        {children}
        {reading && <AppText>{reading.sentence}</AppText>}
      </Stack>
      <Divider />
      <Row>
        <TextLink
          icon="sparkles"
          variant="caption"
          label="What does this mean?"
          accessibilityLabel={`What does this mean? ${title}`}
          onPress={onExplain}
        />
      </Row>
    </Card>
  );
}
