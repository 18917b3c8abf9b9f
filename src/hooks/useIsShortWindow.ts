import { useWindowDimensions } from 'react-native';

import { useFontScale } from './useFontScale';

const MIN_REGULAR_HEIGHT = 760;

/** Whether a full-screen layout must be condensed to fit above its buttons. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height / useFontScale() < MIN_REGULAR_HEIGHT;
}
