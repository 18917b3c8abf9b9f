import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from 'styled-components/native';

import { opacities, sizes, spacing } from '@/theme';

export const LIST_ROW_STYLE: ViewStyle = {
  minHeight: sizes.listRow,
  flexDirection: 'row',
  alignItems: 'center',
  gap: spacing.md,
  paddingHorizontal: spacing.lg,
  paddingVertical: spacing.md,
};

type PressableRowProps = Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> };

/** The container of a list row, highlighted while pressed. */
export function PressableRow({ style, ...pressableProps }: PressableRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Pressable
      accessibilityRole="button"
      {...pressableProps}
      style={({ pressed }) => [
        LIST_ROW_STYLE,
        pressed && { backgroundColor: colors.pressed },
        pressableProps.disabled && { opacity: opacities.disabled },
        style,
      ]}
    />
  );
}
