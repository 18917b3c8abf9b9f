import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactElement } from 'react';

import { ErrorBoundary } from '@/components/ErrorBoundary';
import { useDeviceStateMonitoring } from '@/hooks/useDeviceStateMonitoring';
import { useRequestFailureHandling } from '@/hooks/useRequestFailureHandling';
import { useSessionLifecycle } from '@/hooks/useSessionLifecycle';
import { SignedInNavigator } from '@/navigation/SignedInNavigator';
import { SignedOutNavigator } from '@/navigation/SignedOutNavigator';
import type { AppServices } from '@/services/AppServices';
import { queryPersister } from '@/services/offline/queryPersistence';
import { SessionQueryProvider } from '@/services/offline/SessionQueryProvider';
import { useAuthStore } from '@/store/authStore';
import { fontAssets } from '@/theme';

import { AppProviders } from './AppProviders';

// The splash screen stays until the first screen has rendered from the stored session and cache.
void SplashScreen.preventAutoHideAsync();

/** `children` render over the screens, inside the app's providers. */
type AppProps = PropsWithChildren<{ services: AppServices }>;

export function App({ services, children }: AppProps): ReactElement {
  function handleRenderError(error: Error, componentStack: string | undefined): void {
    services.crashReporter.reportError(error, componentStack);
    // A cached response may be the cause, and would otherwise fail every later launch too.
    void queryPersister.removeClient();
    SplashScreen.hide();
  }

  return (
    <AppProviders services={services}>
      <StatusBar style="auto" />
      <ErrorBoundary onError={handleRenderError}>
        <AppContent />
      </ErrorBoundary>
      {children}
    </AppProviders>
  );
}

function AppContent(): ReactElement | null {
  const { isRestored, session } = useAuthStore();
  const [areFontsLoaded, fontError] = useFonts({ ...fontAssets, ...Ionicons.font });

  useDeviceStateMonitoring();
  useRequestFailureHandling();
  useSessionLifecycle();

  if (!isRestored || (!areFontsLoaded && !fontError)) return null;
  return (
    <SessionQueryProvider key={session?.token} userId={session?.userId}>
      {session ? <SignedInNavigator /> : <SignedOutNavigator />}
    </SessionQueryProvider>
  );
}
