import { useWindowDimensions } from 'react-native';

import { useFontScale } from './useFontScale';

/** Returns the window's width divided by the text scale, which measures the room for text. */
export function useScaledWindowWidth(): number {
  return useWindowDimensions().width / useFontScale();
}
