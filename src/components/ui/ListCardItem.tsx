import type { PropsWithChildren, ReactElement } from 'react';
import { styled } from 'styled-components/native';

import { Divider } from './Divider';
import { Stack } from './Stack';

type ListCardItemProps = PropsWithChildren<{ isFirst: boolean; isLast: boolean }>;

/** One row's section of a card, so that the rows of a virtualized list draw a single card. */
export function ListCardItem({ isFirst, isLast, children }: ListCardItemProps): ReactElement {
  return (
    <Container $isFirst={isFirst} $isLast={isLast}>
      {children}
      {!isLast && (
        <Stack paddingX="lg">
          <Divider />
        </Stack>
      )}
    </Container>
  );
}

// padding-top keeps the items equally tall: FlashList ignores a one-point difference, leaving gaps.
const Container = styled.View<{ $isFirst: boolean; $isLast: boolean }>`
  overflow: hidden;
  background-color: ${({ theme }) => theme.colors.card};
  border-color: ${({ theme }) => theme.colors.border};
  border-left-width: 1px;
  border-right-width: 1px;
  padding-top: ${({ $isFirst }) => ($isFirst ? 0 : 1)}px;
  border-top-width: ${({ $isFirst }) => ($isFirst ? 1 : 0)}px;
  border-top-left-radius: ${({ theme, $isFirst }) => ($isFirst ? theme.radii.card : 0)}px;
  border-top-right-radius: ${({ theme, $isFirst }) => ($isFirst ? theme.radii.card : 0)}px;
  border-bottom-width: ${({ $isLast }) => ($isLast ? 1 : 0)}px;
  border-bottom-left-radius: ${({ theme, $isLast }) => ($isLast ? theme.radii.card : 0)}px;
  border-bottom-right-radius: ${({ theme, $isLast }) => ($isLast ? theme.radii.card : 0)}px;
`;
