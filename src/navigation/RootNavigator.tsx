import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import * as SplashScreen from 'expo-splash-screen';
import * as SystemUI from 'expo-system-ui';
import { useEffect, useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { useTheme } from 'styled-components/native';

import { navigationRef } from './navigationRef';
import type { RootStackParamList } from './types';

export const RootStack = createNativeStackNavigator<RootStackParamList>();

type RootNavigatorProps = PropsWithChildren<{ onReady?: () => void }>;

/** The themed root stack. `children` are its `RootStack.Screen` elements. */
export function RootNavigator({ onReady, children }: RootNavigatorProps): ReactElement {
  const theme = useNavigationTheme();

  // The native root view shows between sessions and behind the keyboard's corners.
  useEffect(() => {
    void SystemUI.setBackgroundColorAsync(theme.colors.background);
  }, [theme]);

  function handleReady(): void {
    SplashScreen.hide();
    onReady?.();
  }

  return (
    <NavigationContainer ref={navigationRef} theme={theme} onReady={handleReady}>
      <RootStack.Navigator screenOptions={{ headerShown: false }}>{children}</RootStack.Navigator>
    </NavigationContainer>
  );
}

function useNavigationTheme(): Theme {
  const { colors, isDark } = useTheme();
  return useMemo(
    () => ({
      dark: isDark,
      fonts: DefaultTheme.fonts,
      colors: {
        primary: colors.accent,
        background: colors.background,
        card: colors.surface,
        text: colors.text,
        border: colors.border,
        notification: colors.accentFill,
      },
    }),
    [colors, isDark],
  );
}
