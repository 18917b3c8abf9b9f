import { createNavigationContainerRef } from '@react-navigation/native';

import type { RootStackParamList } from './types';

/** Navigates from outside a screen: after a 402 response or a tapped notification. */
export const navigationRef = createNavigationContainerRef<RootStackParamList>();
