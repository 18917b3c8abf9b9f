import { createStore } from 'zustand';

import { onSessionEnd } from './authStore';

const blockedActionStore = createStore<{ action: (() => void) | null }>(() => ({ action: null }));

onSessionEnd(discardBlockedAction);

/** Holds an `action` that a free limit refused. The Paywall runs it if the user upgrades. */
export function setBlockedAction(action: () => void): void {
  blockedActionStore.setState({ action });
}

export function resumeBlockedAction(): void {
  const { action } = blockedActionStore.getState();
  discardBlockedAction();
  action?.();
}

export function discardBlockedAction(): void {
  blockedActionStore.setState({ action: null });
}
