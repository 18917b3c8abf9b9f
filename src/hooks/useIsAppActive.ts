import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

function subscribeToFocus(listener: () => void): () => void {
  return focusManager.subscribe(listener);
}

/** Whether the app is in the foreground. */
export function useIsAppActive(): boolean {
  return useSyncExternalStore(subscribeToFocus, () => focusManager.isFocused());
}
