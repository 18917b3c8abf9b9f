import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

import { playSelectionHaptic, playSuccessHaptic } from '@/lib/haptics';
import type { Insight } from '@/services/api/insights';

/** Plays a haptic when a call stops being open while its screen is focused. */
export function useResolutionHaptic(state: Insight['state']): void {
  const isFocused = useIsFocused();
  const previousState = useRef(state);

  useEffect(() => {
    const hasResolved = previousState.current !== state;
    previousState.current = state;
    if (!hasResolved || !isFocused) return;
    if (state === 'right') playSuccessHaptic();
    else playSelectionHaptic();
  }, [state, isFocused]);
}
