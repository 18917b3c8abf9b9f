import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { css, styled, useTheme } from 'styled-components/native';

import type { ColorName } from '@/theme';

import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';

type Variant = 'circle' | 'floating' | 'plain' | 'filled';

const DEFAULT_COLORS: Record<Variant, ColorName> = {
  circle: 'text',
  floating: 'accent',
  plain: 'secondaryText',
  filled: 'onAccent',
};

type IconButtonProps = {
  icon: IconName;
  /** The name that screen readers announce. */
  label: string;
  onPress: () => void;
  variant?: Variant;
  color?: ColorName;
  /** The glyph's size. The touch target is always 44 points. */
  size?: number;
  selected?: boolean;
  disabled?: boolean;
  loading?: boolean;
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'circle',
  color = DEFAULT_COLORS[variant],
  size,
  selected,
  disabled = false,
  loading = false,
}: IconButtonProps): ReactElement {
  const theme = useTheme();
  return (
    <Container
      $variant={variant}
      onPress={() => onPress()}
      disabled={disabled || loading}
      accessibilityLabel={label}
      aria-selected={selected}
      aria-busy={loading}
    >
      {loading ? (
        <ActivityIndicator color={theme.colors[color]} aria-hidden />
      ) : (
        <Icon name={icon} size={size} color={color} />
      )}
    </Container>
  );
}

const circleStyle = css`
  border-radius: ${({ theme }) => theme.radii.round}px;
  border: 1px solid ${({ theme }) => theme.colors.border};
  background-color: ${({ theme }) => theme.colors.card};
`;

const floatingStyle = css`
  border-radius: ${({ theme }) => theme.radii.round}px;
  border: 1px solid ${({ theme }) => theme.colors.accentBorder};
  background-color: ${({ theme }) => theme.tones.accent.fill};
`;

const filledStyle = css`
  border-radius: ${({ theme }) => theme.radii.button}px;
  background-color: ${({ theme }) => theme.colors.accentFill};
`;

const Container = styled(PressableScale)<{ $variant: Variant }>`
  width: ${({ theme }) => theme.sizes.touchTarget}px;
  height: ${({ theme }) => theme.sizes.touchTarget}px;
  align-items: center;
  justify-content: center;
  ${({ $variant }) => $variant === 'circle' && circleStyle}
  ${({ $variant }) => $variant === 'floating' && floatingStyle}
  ${({ $variant }) => $variant === 'filled' && filledStyle}
`;
