import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Ends content that scrolls under the home indicator, in a Screen with `TOP_EDGES`. */
export function BottomInset(): ReactElement {
  return <View style={{ height: useSafeAreaInsets().bottom }} />;
}
