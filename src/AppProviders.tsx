import type { PropsWithChildren, ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ToastHost } from '@/components/ui';
import type { AppServices } from '@/services/AppServices';
import { ServicesContext } from '@/services/ServicesContext';
import { AppThemeProvider } from '@/theme';

type AppProvidersProps = PropsWithChildren<{ services: AppServices }>;

/** The providers that outlive a session. */
export function AppProviders({ services, children }: AppProvidersProps): ReactElement {
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <AppThemeProvider>
              {children}
              <ToastHost />
            </AppThemeProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
