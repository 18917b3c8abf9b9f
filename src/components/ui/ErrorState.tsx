import type { ReactElement } from 'react';
import { styled } from 'styled-components/native';

import { AppText } from './AppText';
import { Card } from './Card';
import { EmptyState } from './EmptyState';
import { Icon } from './Icon';
import { Stack } from './Stack';
import { TextLink } from './TextLink';

type ErrorStateProps = {
  title?: string;
  message: string;
  onRetry: () => void;
  /** Fits one failed section of a screen instead of the whole screen. */
  compact?: boolean;
};

export function ErrorState({ title, message, onRetry, compact }: ErrorStateProps): ReactElement {
  const action = { label: 'Retry', onPress: onRetry };

  if (compact) {
    return (
      <Card direction="row" align="center" gap="md" paddingY="md">
        <Icon name="alert-circle-outline" color="loss" />
        <Stack flex accessible accessibilityRole="alert">
          {title !== undefined && <AppText weight="semibold">{title}</AppText>}
          <AppText variant="caption" color="secondaryText">
            {message}
          </AppText>
        </Stack>
        <TextLink {...action} />
      </Card>
    );
  }
  return (
    <Container>
      <EmptyState
        tone="loss"
        icon="alert-circle-outline"
        title={title ?? 'Something went wrong'}
        message={message}
        action={action}
      />
    </Container>
  );
}

const Container = styled.View`
  max-height: 520px;
  flex-grow: 1;
  justify-content: center;
`;
