import type { PropsWithChildren, ReactElement } from 'react';
import type { ViewStyle } from 'react-native';
import { styled } from 'styled-components/native';

import { sizes, spacing } from '@/theme';

const CONTENT_STYLE: ViewStyle = { gap: spacing.sm, paddingHorizontal: sizes.gutter };

/** Scrolls chips horizontally, extending over the parent's gutter to the screen's edges. */
export function ChipRow({ children }: PropsWithChildren): ReactElement {
  return (
    <Container
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={CONTENT_STYLE}
    >
      {children}
    </Container>
  );
}

const Container = styled.ScrollView`
  flex-grow: 0;
  flex-shrink: 0;
  margin: 0 ${({ theme }) => -theme.sizes.gutter}px;
`;
