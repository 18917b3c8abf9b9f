import type { PropsWithChildren, ReactElement } from 'react';
import { styled } from 'styled-components/native';

import type { ColorName } from '@/theme';

import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';
import { Row, Stack } from './Stack';

type MetricTileProps = PropsWithChildren<{
  label: string;
  value: string;
  caption?: string;
  valueColor?: ColorName;
  /** Adds an info icon and makes the whole tile a button. */
  onInfoPress?: () => void;
}>;

/** One figure with its label. Tiles in a Row share its width equally. */
export function MetricTile({
  label,
  value,
  caption,
  valueColor,
  onInfoPress,
  children,
}: MetricTileProps): ReactElement {
  const tile = (
    <Tile gap="xs">
      <Row gap="xs">
        <AppText variant="caption" color="secondaryText" flex>
          {label}
        </AppText>
        {onInfoPress && <Icon name="information-circle-outline" size={16} color="secondaryText" />}
      </Row>
      <AppText variant="heading" color={valueColor} tabular numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </AppText>
      {caption !== undefined && (
        <AppText variant="caption" color="secondaryText">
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
