import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { styled, useTheme } from 'styled-components/native';

import type { ColorName } from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';

type ButtonColors = { text: ColorName; fill?: ColorName; border?: ColorName };

const COLORS_BY_VARIANT = {
  primary: { text: 'onAccent', fill: 'accentFill' },
  secondary: { text: 'text', border: 'mutedText' },
  destructive: { text: 'loss', border: 'loss' },
  plain: { text: 'accent' },
} satisfies Record<string, ButtonColors>;

/** A labelled callback that a component renders as a button or a link. */
export type Action = { label: string; onPress: () => void };

type ButtonProps = Action & {
  variant?: keyof typeof COLORS_BY_VARIANT;
  icon?: IconName;
  disabled?: boolean;
  /** Shows a spinner and ignores presses. */
  loading?: boolean;
  accessibilityLabel?: string;
  accessibilityHint?: string;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  disabled = false,
  loading = false,
  accessibilityLabel = label,
  accessibilityHint,
}: ButtonProps): ReactElement {
  const theme = useTheme();
  const colors: ButtonColors = COLORS_BY_VARIANT[variant];

  return (
    <Container
      $colors={colors}
      onPress={() => onPress()}
      disabled={disabled || loading}
      accessibilityLabel={accessibilityLabel}
      accessibilityHint={accessibilityHint}
      aria-busy={loading}
    >
      {loading && <ActivityIndicator color={theme.colors[colors.text]} aria-hidden />}
      {icon && !loading && <Icon name={icon} size={18} color={colors.text} />}
      <AppText variant="rowTitle" weight="semibold" color={colors.text} align="center">
        {label}
      </AppText>
    </Container>
  );
}

const Container = styled(PressableScale)<{ $colors: ButtonColors }>`
  min-height: ${({ theme }) => theme.sizes.button}px;
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: ${({ theme }) => theme.spacing.sm}px;
  padding: ${({ theme }) => `${theme.spacing.sm}px ${theme.spacing.lg}px`};
  border-radius: ${({ theme }) => theme.radii.button}px;
  border-width: ${({ $colors }) => ($colors.border ? 1 : 0)}px;
  border-color: ${({ theme, $colors }) => theme.colors[$colors.border ?? 'border']};
  background-color: ${({ theme, $colors }) =>
    $colors.fill ? theme.colors[$colors.fill] : 'transparent'};
`;
