import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

import { spacing, type Spacing } from '@/theme';

const ALIGNMENTS = {
  start: 'flex-start',
  center: 'center',
  end: 'flex-end',
  stretch: 'stretch',
  baseline: 'baseline',
} as const;

const JUSTIFICATIONS = {
  start: 'flex-start',
  center: 'center',
  end: 'flex-end',
  between: 'space-between',
  around: 'space-around',
} as const;

export type StackProps = ViewProps & {
  direction?: 'column' | 'row';
  gap?: Spacing;
  padding?: Spacing;
  paddingX?: Spacing;
  paddingY?: Spacing;
  align?: keyof typeof ALIGNMENTS;
  justify?: keyof typeof JUSTIFICATIONS;
  /** Fills the remaining space of the parent. */
  flex?: boolean;
  wrap?: boolean;
};

/** Lays out its children in a column, spaced by tokens. */
export function Stack({
  direction = 'column',
  gap,
  padding,
  paddingX = padding,
  paddingY = padding,
  align = 'stretch',
  justify = 'start',
  flex = false,
  wrap = false,
  style,
  ...viewProps
}: StackProps): ReactElement {
  const layout: ViewStyle = {
    flex: flex ? 1 : undefined,
    flexDirection: direction,
    flexWrap: wrap ? 'wrap' : 'nowrap',
    alignItems: ALIGNMENTS[align],
    justifyContent: JUSTIFICATIONS[justify],
    gap: gap && spacing[gap],
    paddingLeft: paddingX && spacing[paddingX],
    paddingRight: paddingX && spacing[paddingX],
    paddingTop: paddingY && spacing[paddingY],
    paddingBottom: paddingY && spacing[paddingY],
  };
  return <View {...viewProps} style={[layout, style]} />;
}

/** Lays out its children in a row, centred vertically. */
export function Row(props: StackProps): ReactElement {
  return <Stack direction="row" align="center" {...props} />;
}
