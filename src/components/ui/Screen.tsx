import type { PropsWithChildren, ReactElement } from 'react';
import { SafeAreaView, type Edge } from 'react-native-safe-area-context';
import { styled } from 'styled-components/native';

/** The edges of a screen whose tab bar, BottomBar or BottomInset covers the bottom inset. */
export const TOP_EDGES: readonly Edge[] = ['top', 'left', 'right'];

type ScreenProps = PropsWithChildren<{ edges?: readonly Edge[] }>;

/** The root of a screen: the background colour, inset by the safe area on `edges`. */
export function Screen({ edges, children }: ScreenProps): ReactElement {
  return <Container edges={edges}>{children}</Container>;
}

const Container = styled(SafeAreaView)`
  flex: 1;
  background-color: ${({ theme }) => theme.colors.background};
`;
