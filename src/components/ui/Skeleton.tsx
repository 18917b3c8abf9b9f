import type { ReactElement } from 'react';
import type { DimensionValue } from 'react-native';
import { styled } from 'styled-components/native';

import { radii } from '@/theme';

type SkeletonProps = {
  width?: DimensionValue;
  height: number;
  /** A radius token, or points. */
  radius?: keyof typeof radii | number;
};

/** One placeholder shape. The enclosing SkeletonGroup animates and labels it. */
export function Skeleton({
  width = '100%',
  height,
  radius = 'small',
}: SkeletonProps): ReactElement {
  const borderRadius = typeof radius === 'number' ? radius : radii[radius];
  return <Shape style={{ width, height, borderRadius }} />;
}

const Shape = styled.View`
  background-color: ${({ theme }) => theme.colors.skeleton};
`;
