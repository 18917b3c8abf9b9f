import type { ReactElement } from 'react';
import { styled } from 'styled-components/native';

import { spacing, type ColorName } from '@/theme';

import { AppText } from './AppText';
import type { Action } from './Button';
import { Dot } from './Dot';
import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';

type ChipKind = 'action' | 'toggle' | 'dropdown' | 'removable';
type ChipColors = { text: ColorName; fill: ColorName; border: ColorName };

const DEFAULT_COLORS: ChipColors = { text: 'secondaryText', fill: 'card', border: 'border' };
const TINTED_COLORS: ChipColors = { text: 'accent', fill: 'accentTint', border: 'accentBorder' };
const FILLED_COLORS: ChipColors = { text: 'onAccent', fill: 'accentFill', border: 'accentFill' };

const TRAILING_ICONS: Partial<Record<ChipKind, IconName>> = {
  dropdown: 'chevron-down',
  removable: 'close',
};

type ChipProps = Action & {
  kind?: ChipKind;
  selected?: boolean;
  /** Shows a legend dot before the label. */
  dotColor?: ColorName;
  icon?: IconName;
  disabled?: boolean;
  accessibilityLabel?: string;
};

function getChipColors(kind: ChipKind, selected: boolean): ChipColors {
  if (selected && kind === 'dropdown') return FILLED_COLORS;
  return selected || kind === 'removable' ? TINTED_COLORS : DEFAULT_COLORS;
}

export function Chip({
  label,
  onPress,
  kind = 'action',
  selected = false,
  dotColor,
  icon,
  disabled = false,
  accessibilityLabel = kind === 'removable' ? `Remove ${label}` : label,
}: ChipProps): ReactElement {
  const colors = getChipColors(kind, selected);
  const trailingIcon = TRAILING_ICONS[kind];

  return (
    <TouchTarget
      onPress={() => onPress()}
      disabled={disabled}
      accessibilityLabel={accessibilityLabel}
      aria-selected={selected}
    >
      <Container $colors={colors} style={trailingIcon && { paddingRight: spacing.sm }}>
        {dotColor && <Dot color={dotColor} />}
        {icon && <Icon name={icon} size={14} color={colors.text} />}
        <AppText variant="caption" weight="semibold" color={colors.text}>
          {label}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} size={14} color={colors.text} />}
      </Container>
    </TouchTarget>
  );
}

const TouchTarget = styled(PressableScale)`
  max-width: 100%;
  min-height: ${({ theme }) => theme.sizes.touchTarget}px;
  justify-content: center;
`;

const Container = styled.View<{ $colors: ChipColors }>`
  min-width: ${({ theme }) => theme.sizes.touchTarget}px;
  min-height: ${({ theme }) => theme.sizes.chip}px;
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: ${({ theme }) => theme.spacing.xs}px;
  padding: ${({ theme }) => `${theme.spacing.xs}px ${theme.spacing.md}px`};
  border-radius: ${({ theme }) => theme.radii.round}px;
  border: 1px solid ${({ theme, $colors }) => theme.colors[$colors.border]};
  background-color: ${({ theme, $colors }) => theme.colors[$colors.fill]};
`;
