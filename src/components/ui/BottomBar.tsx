import type { PropsWithChildren, ReactElement } from 'react';
import { styled } from 'styled-components/native';

import { useBottomPadding } from './useBottomPadding';

/** The bar that holds a screen's main action. It extends under the home indicator. */
export function BottomBar({ children }: PropsWithChildren): ReactElement {
  return <Container style={{ paddingBottom: useBottomPadding() }}>{children}</Container>;
}

const Container = styled.View`
  gap: ${({ theme }) => theme.spacing.sm}px;
  padding: ${({ theme }) => `${theme.spacing.md}px ${theme.sizes.gutter}px`};
  border-top-width: 1px;
  border-top-color: ${({ theme }) => theme.colors.border};
  background-color: ${({ theme }) => theme.colors.surface};
`;
