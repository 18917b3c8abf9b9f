import { useEffect, useRef, type ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useTheme } from 'styled-components/native';

import { AppText } from '@/components/ui';
import { formatPrice } from '@/lib/formatNumber';
import { motion, radii, spacing } from '@/theme';

const TINT_STYLE: ViewStyle = {
  position: 'absolute',
  top: 0,
  bottom: 0,
  left: -spacing.xs,
  right: -spacing.xs,
  borderRadius: radii.small,
};

type LivePriceProps = { price: number; variant: 'price' | 'rowTitle' };

/** A price that is tinted briefly when it changes. In a recycled row, key it by its symbol. */
export function LivePrice({ price, variant }: LivePriceProps): ReactElement {
  const { gain, loss } = useTheme().tones;
  const previousPriceRef = useRef(price);
  // The sign is the direction of the last change, and the magnitude is the tint's opacity.
  const tint = useSharedValue(0);

  useEffect(() => {
    if (price === previousPriceRef.current) return;
    tint.set(Math.sign(price - previousPriceRef.current));
    tint.set(withTiming(0, { duration: motion.priceTintDuration }));
    previousPriceRef.current = price;
  }, [price, tint]);

  const tintStyle = useAnimatedStyle(() => ({
    opacity: Math.abs(tint.get()),
    backgroundColor: tint.get() > 0 ? gain.fill : loss.fill,
  }));

  return (
    <View style={{ flexShrink: 1 }}>
      <Animated.View style={[TINT_STYLE, tintStyle]} />
      <AppText
        variant={variant}
        tabular
        numberOfLines={1}
        adjustsFontSizeToFit={variant === 'price'}
      >
        {formatPrice(price)}
      </AppText>
    </View>
  );
}
