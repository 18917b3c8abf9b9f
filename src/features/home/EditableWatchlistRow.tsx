import type { ReactElement } from 'react';
import type { AccessibilityActionEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { type SharedValue } from 'react-native-reanimated';
import { styled } from 'styled-components/native';

import { StockName } from '@/components/StockName';
import { Icon, IconButton, Row } from '@/components/ui';
import type { WatchedStock } from '@/services/api/watchlist';

import { useRowDrag } from './useRowDrag';

const REORDER_ACTIONS = [
  { name: 'increment', label: 'Move up' },
  { name: 'decrement', label: 'Move down' },
];

type EditableWatchlistRowProps = {
  stock: WatchedStock;
  index: number;
  rowCount: number;
  rowHeight: number;
  order: SharedValue<string[]>;
  onMove: (index: number) => void;
  onRemove: () => void;
};

export function EditableWatchlistRow({
  stock,
  index,
  rowCount,
  rowHeight,
  order,
  onMove,
  onRemove,
}: EditableWatchlistRowProps): ReactElement {
  const { symbol } = stock;
  const { gesture, rowStyle } = useRowDrag({
    symbol,
    index,
    rowHeight,
    order,
    onDrop: onMove,
  });

  function handleReorderAction({ nativeEvent }: AccessibilityActionEvent): void {
    const targetIndex = nativeEvent.actionName === 'increment' ? index - 1 : index + 1;
    if (targetIndex >= 0 && targetIndex < rowCount) onMove(targetIndex);
  }

  return (
    <Animated.View style={[{ position: 'absolute', width: '100%', height: rowHeight }, rowStyle]}>
      <Container flex paddingX="xs">
        <IconButton
          variant="plain"
          icon="remove-circle"
          size={22}
          color="loss"
          label={`Remove ${symbol}`}
          onPress={onRemove}
        />
        <StockName {...stock} />
        {index > 0 && (
          <IconButton
            variant="plain"
            icon="arrow-up"
            label={`Move ${symbol} to the top`}
            onPress={() => onMove(0)}
          />
        )}
        <GestureDetector gesture={gesture}>
          <DragHandle
            accessible
            accessibilityRole="adjustable"
            accessibilityLabel={`Reorder ${symbol}`}
            aria-valuetext={`${index + 1} of ${rowCount}`}
            accessibilityActions={REORDER_ACTIONS}
            onAccessibilityAction={handleReorderAction}
          >
            <Icon name="reorder-three" size={26} color="secondaryText" />
          </DragHandle>
        </GestureDetector>
      </Container>
    </Animated.View>
  );
}

const Container = styled(Row)`
  border-bottom-width: 1px;
  border-bottom-color: ${({ theme }) => theme.colors.border};
`;

const DragHandle = styled.View`
  width: ${({ theme }) => theme.sizes.touchTarget + theme.spacing.sm}px;
  align-self: stretch;
  align-items: center;
  justify-content: center;
`;
