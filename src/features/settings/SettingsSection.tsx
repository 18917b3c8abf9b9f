import type { PropsWithChildren, ReactElement } from 'react';

import { SectionHeader, Stack } from '@/components/ui';

export function SettingsSection({
  title,
  children,
}: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <Stack gap="sm">
      <SectionHeader title={title} />
      {children}
    </Stack>
  );
}
