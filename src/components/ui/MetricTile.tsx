import type { PropsWithChildren, ReactElement } from 'react';
import { styled } from 'styled-components/native';

import { useScaledWindowWidth } from '@/hooks/useScaledWindowWidth';
import { breakpoints } from '@/theme';

import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';
import { Row, Stack } from './Stack';

type MetricTileProps = PropsWithChildren<{
  label: string;
  value: string;
  caption?: string;
  /** Adds an info icon and makes the whole tile a button. */
  onInfoPress?: () => void;
}>;

/** One figure with its label. Tiles in a Row share its width equally. */
export function MetricTile({
  label,
  value,
  caption,
  onInfoPress,
  children,
}: MetricTileProps): ReactElement {
  // A compact tile gives its whole first line to the label, and puts the icon beside the value.
  const isCompact = useScaledWindowWidth() < breakpoints.compact;
  const infoIcon = onInfoPress && (
    <Icon name="information-circle-outline" size={16} color="secondaryText" />
  );

  const tile = (
    <Tile gap="xs" padding={isCompact ? 'md' : 'lg'}>
      <Row gap="xs">
        <AppText variant="caption" color="secondaryText" flex>
          {label}
        </AppText>
        {!isCompact && infoIcon}
      </Row>
      <Row gap="xs">
        <AppText variant="heading" tabular flex numberOfLines={1} adjustsFontSizeToFit>
          {value}
        </AppText>
        {isCompact && infoIcon}
      </Row>
      {caption !== undefined && (
        <AppText variant={isCompact ? 'footnote' : 'caption'} color="secondaryText">
          {caption}
        </AppText>
      )}
      {children}
    </Tile>
  );

  if (!onInfoPress) return <Stack flex>{tile}</Stack>;
  return (
    <TileButton onPress={() => onInfoPress()} accessibilityHint="Explains what this means">
      {tile}
    </TileButton>
  );
}

const TileButton = styled(PressableScale)`
  flex: 1;
`;

const Tile = styled(Card)`
  flex-grow: 1;
`;
