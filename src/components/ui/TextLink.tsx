import type { ReactElement } from 'react';
import { styled } from 'styled-components/native';

import type { ColorName } from '@/theme';

import { AppText } from './AppText';
import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';

type TextLinkProps = Action & {
  icon?: IconName;
  trailingIcon?: IconName;
  color?: ColorName;
  variant?: 'body' | 'caption';
  /** Puts a label that is narrower than the touch target at its trailing edge. */
  alignsEnd?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
};

export function TextLink({
  label,
  onPress,
  icon,
  trailingIcon,
  color = 'accent',
  variant = 'body',
  alignsEnd = false,
  disabled = false,
  accessibilityLabel = label,
}: TextLinkProps): ReactElement {
  return (
    <Container
      $alignsEnd={alignsEnd}
      onPress={() => onPress()}
      disabled={disabled}
      accessibilityLabel={accessibilityLabel}
    >
      {icon && <Icon name={icon} size={15} color={color} />}
      <AppText variant={variant} weight="semibold" color={color}>
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={14} color={color} />}
    </Container>
  );
}

const Container = styled(PressableScale)<{ $alignsEnd: boolean }>`
  min-width: ${({ theme }) => theme.sizes.touchTarget}px;
  min-height: ${({ theme }) => theme.sizes.touchTarget}px;
  flex-shrink: 1;
  flex-direction: row;
  align-items: center;
  justify-content: ${({ $alignsEnd }) => ($alignsEnd ? 'flex-end' : 'center')};
  gap: ${({ theme }) => theme.spacing.xs}px;
`;
