import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { BottomBar, Button, Row, Stack } from '@/components/ui';

import type { ListPosition } from './listPosition';
import { StepButton } from './StepButton';

type TickerActionBarProps = {
  symbol: string;
  position: ListPosition | null;
  onStep: (symbol: string) => void;
};

export function TickerActionBar({ symbol, position, onStep }: TickerActionBarProps): ReactElement {
  const navigation = useNavigation();
  return (
    <BottomBar>
      <Row gap="sm">
        {position && (
          <StepButton direction="previous" symbol={position.previousSymbol} onPress={onStep} />
        )}
        <Stack flex>
          <Button
            icon="sparkles"
            label="Ask about this"
            onPress={() => navigation.navigate('Thread', { symbol })}
          />
        </Stack>
        {position && <StepButton direction="next" symbol={position.nextSymbol} onPress={onStep} />}
      </Row>
    </BottomBar>
  );
}
