import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

import type { Action } from '../Button';

export type Toast = { message: string; tone?: 'error'; action?: Action };

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

/** Shows `toast` in the ToastHost, replacing the current one. */
export function showToast(toast: Toast): void {
  useToastStore.setState({ toast });
  AccessibilityInfo.announceForAccessibility(toast.message);
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}
