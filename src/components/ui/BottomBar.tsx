import type { PropsWithChildren, ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { styled } from 'styled-components/native';

/** The bar that holds a screen's main action. It extends under the home indicator. */
export function BottomBar({ children }: PropsWithChildren): ReactElement {
  const insets = useSafeAreaInsets();
  return <Container $bottomInset={insets.bottom}>{children}</Container>;
}

const Container = styled.View<{ $bottomInset: number }>`
  gap: ${({ theme }) => theme.spacing.sm}px;
  padding: ${({ theme }) => `${theme.spacing.md}px ${theme.sizes.gutter}px`};
  padding-bottom: ${({ theme, $bottomInset }) => Math.max($bottomInset, theme.spacing.md)}px;
  border-top-width: 1px;
  border-top-color: ${({ theme }) => theme.colors.border};
  background-color: ${({ theme }) => theme.colors.surface};
`;
