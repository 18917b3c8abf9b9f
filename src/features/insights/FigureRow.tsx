import type { ReactElement } from 'react';

import { AppText, Row } from '@/components/ui';

export type Figure = { label: string; value: string };

export function FigureRow({ label, value }: Figure): ReactElement {
  return (
    <Row justify="between" gap="xs" wrap accessible accessibilityLabel={`${label}: ${value}`}>
      <AppText color="secondaryText">{label}</AppText>
      <AppText weight="semibold">{value}</AppText>
    </Row>
  );
}
