import { createContext, use, type ReactElement } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';
import { useTheme } from 'styled-components/native';

import {
  MAX_FONT_SCALE,
  type ColorName,
  type FontWeight,
  type TextVariant,
  type Theme,
} from '@/theme';

export type AppTextProps = TextProps & {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  align?: 'left' | 'center' | 'right';
  /** Gives every digit the same width, so that a changing number does not shift. */
  tabular?: boolean;
  /** Fills the remaining width of a Row. */
  flex?: boolean;
};

const IsNestedContext = createContext(false);

function getVariantStyle(theme: Theme, variant: TextVariant): TextStyle {
  const { size, lineHeight, weight, letterSpacing } = theme.typography[variant];
  return {
    fontFamily: theme.fonts[weight],
    fontSize: size,
    lineHeight,
    letterSpacing,
    textTransform: variant === 'label' ? 'uppercase' : 'none',
  };
}

/** Themed text. A nested AppText inherits each style that it does not set. */
export function AppText(props: AppTextProps): ReactElement {
  const theme = useTheme();
  const defaults: AppTextProps = use(IsNestedContext) ? {} : { variant: 'body', color: 'text' };
  const {
    variant = defaults.variant,
    color = defaults.color,
    weight,
    align,
    tabular,
    flex,
    style,
    ...textProps
  } = props;

  return (
    <IsNestedContext value>
      <Text
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        {...textProps}
        style={[
          flex ? { flex: 1 } : { flexShrink: 1 },
          variant && getVariantStyle(theme, variant),
          // iOS does not scale lineHeight, so a rounding error in the height can give a 4-point font.
          textProps.adjustsFontSizeToFit && { lineHeight: undefined },
          color && { color: theme.colors[color] },
          weight && { fontFamily: theme.fonts[weight] },
          align && { textAlign: align },
          tabular && { fontVariant: ['tabular-nums'] },
          style,
        ]}
      />
    </IsNestedContext>
  );
}
