import type { ReactElement } from 'react';
import { styled } from 'styled-components/native';

import { useScaledWindowWidth } from '@/hooks/useScaledWindowWidth';
import { breakpoints, spacing, type Tone } from '@/theme';

import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Row, Stack } from './Stack';
import { TextLink } from './TextLink';
import { ToneText } from './ToneText';

/** In a compact window, the action goes under a longer message instead of beside it. */
const MAX_INLINE_MESSAGE_LENGTH = 50;

type BannerProps = {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: Action;
  /** Draws a thin bar with square corners, for use under a header. */
  fullWidth?: boolean;
};

export function Banner({
  message,
  title,
  tone = 'warning',
  icon,
  action,
  fullWidth = false,
}: BannerProps): ReactElement {
  const isCompact = useScaledWindowWidth() < breakpoints.compact;
  const isStacked = isCompact && message.length > MAX_INLINE_MESSAGE_LENGTH;
  const link = action && (
    <TextLink
      {...action}
      variant="caption"
      color="text"
      trailingIcon={isStacked ? 'chevron-forward' : undefined}
    />
  );

  return (
    <Container $tone={tone} $isRounded={!fullWidth} gap={fullWidth ? 'sm' : 'md'} paddingX="lg">
      {icon && <Icon name={icon} size={fullWidth ? 16 : 20} tone={tone} />}
      <Stack flex>
        <Stack
          paddingY={fullWidth ? 'sm' : 'md'}
          accessible
          accessibilityRole="alert"
          aria-live="polite"
        >
          {title !== undefined && (
            <ToneText $tone={tone} weight="semibold">
              {title}
            </ToneText>
          )}
          <ToneText $tone={tone} variant="caption" weight={fullWidth ? 'semibold' : 'regular'}>
            {message}
          </ToneText>
        </Stack>
        {link && isStacked && <Row style={{ marginTop: -spacing.lg }}>{link}</Row>}
      </Stack>
      {!isStacked && link}
    </Container>
  );
}

const Container = styled(Row)<{ $tone: Tone; $isRounded: boolean }>`
  border-radius: ${({ theme, $isRounded }) => ($isRounded ? theme.radii.card : 0)}px;
  background-color: ${({ theme, $tone }) => theme.tones[$tone].fill};
`;
