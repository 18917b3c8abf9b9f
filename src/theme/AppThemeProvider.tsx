import type { PropsWithChildren, ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { ThemeProvider } from 'styled-components/native';

import { darkTheme, lightTheme } from './themes';

/** Provides the theme that matches the system's appearance setting. */
export function AppThemeProvider({ children }: PropsWithChildren): ReactElement {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  return <ThemeProvider theme={theme}>{children}</ThemeProvider>;
}
