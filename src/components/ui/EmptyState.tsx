import type { PropsWithChildren, ReactElement } from 'react';
import { styled } from 'styled-components/native';

import type { Tone } from '@/theme';

import { AppText } from './AppText';
import { Button, type Action } from './Button';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Stack } from './Stack';

type EmptyStateProps = PropsWithChildren<{
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  action?: Action;
}>;

export function EmptyState({
  icon,
  title,
  message,
  tone,
  action,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <Stack gap="xl" paddingY="xl">
      <Stack align="center" gap="lg" paddingX="lg">
        <IconCircle icon={icon} tone={tone} size={64} />
        <Stack gap="sm">
          <AppText variant="heading" align="center" accessibilityRole="header">
            {title}
          </AppText>
          <AppText color="secondaryText" align="center">
            {message}
          </AppText>
        </Stack>
      </Stack>
      {action && (
        <ActionSlot>
          <Button {...action} />
        </ActionSlot>
      )}
      {children}
    </Stack>
  );
}

const ActionSlot = styled.View`
  min-width: 160px;
  max-width: 100%;
  align-self: center;
`;
