import { styled } from 'styled-components/native';

/** Wraps chips, so that none is out of view. Their touch targets already space the rows. */
export const ChipList = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  column-gap: ${({ theme }) => theme.spacing.sm}px;
`;
