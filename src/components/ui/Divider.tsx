import type { ReactElement } from 'react';
import { styled } from 'styled-components/native';

export function Divider({ vertical = false }: { vertical?: boolean }): ReactElement {
  return vertical ? <VerticalLine /> : <HorizontalLine />;
}

const HorizontalLine = styled.View`
  height: 1px;
  align-self: stretch;
  background-color: ${({ theme }) => theme.colors.border};
`;

const VerticalLine = styled.View`
  width: 1px;
  align-self: stretch;
  background-color: ${({ theme }) => theme.colors.border};
`;
