import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/theme';

/** Returns the distance between the window's bottom edge and the controls that are fixed to it. */
export function useBottomPadding(): number {
  // The iOS inset includes space above the home indicator; Android's ends at the navigation bar.
  const clearance = Platform.OS === 'android' ? spacing.sm : 0;
  return Math.max(useSafeAreaInsets().bottom + clearance, spacing.md);
}
