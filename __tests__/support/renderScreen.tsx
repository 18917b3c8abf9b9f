import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClientProvider } from '@tanstack/react-query';
import { render, renderHook } from '@testing-library/react-native';
import {
  createContext,
  isValidElement,
  use,
  type ComponentType,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';

import { AppProviders } from '@/AppProviders';
import { useDeviceStateMonitoring } from '@/hooks/useDeviceStateMonitoring';
import { useEditReplay } from '@/hooks/useEditReplay';
import { useRequestFailureHandling } from '@/hooks/useRequestFailureHandling';
import { useSessionLifecycle } from '@/hooks/useSessionLifecycle';
import { navigationRef } from '@/navigation/navigationRef';
import type { RootStackParamList, TabParamList } from '@/navigation/types';
import { createQueryClient } from '@/services/offline/queryClient';
import { useAuthStore, type Session } from '@/store/authStore';

import { createFakeServices, type FakeServices } from '../../dev/fakes/createFakeServices';

type RouteName = keyof RootStackParamList | keyof TabParamList;

type RenderOptions = {
  name?: RouteName;
  params?: object;
  services?: Partial<FakeServices>;
  /** Null renders signed out. */
  session?: Session | null;
};

export const TEST_SESSION: Session = { token: 'test-token', userId: 'test-user' };

const ROUTE_NAMES: RouteName[] = [
  'Welcome',
  'EmailSignIn',
  'VerifyCode',
  'Tabs',
  'Home',
  'Chat',
  'Screener',
  'Search',
  'TickerDetail',
  'Thread',
  'Alerts',
  'SavedScreens',
  'Settings',
  'DeleteAccount',
  'Paywall',
];

const Stack = createNativeStackNavigator();
const ElementContext = createContext<ReactNode>(null);

/**
 * Renders a screen component as the route `name`, or an element as the route "Subject", inside the
 * app's providers. Every other route is an empty screen, and going back leads to "Tabs".
 */
export function renderScreen(
  subject: ReactElement | ((props: never) => ReactNode),
  options: RenderOptions = {},
) {
  const element = isValidElement(subject) ? subject : <></>;
  const screen = isValidElement(subject) ? ElementScreen : (subject as ComponentType);
  const { wrapper, ...context } = createTestContext(screen, options);
  return { ...render(element, { wrapper }), ...context };
}

export function renderHookWithProviders<TResult>(hook: () => TResult, options: RenderOptions = {}) {
  const { wrapper, ...context } = createTestContext(ElementScreen, options);
  return { ...renderHook(hook, { wrapper }), ...context };
}

export function getCurrentRoute() {
  const route = navigationRef.getCurrentRoute();
  return { name: route?.name, params: route?.params };
}

function createTestContext(screen: ComponentType, options: RenderOptions) {
  const { name = 'Subject', params, session = TEST_SESSION } = options;
  const services = { ...createFakeServices(), ...options.services };
  const queryClient = createQueryClient();
  services.tokenStorage.token = session?.token ?? null;
  useAuthStore.setState({ isRestored: true, session });

  function Wrapper({ children }: PropsWithChildren) {
    return (
      <AppProviders services={services}>
        <QueryClientProvider client={queryClient}>
          <AppEffects />
          <ElementContext value={children}>
            <TestNavigator screen={screen} name={name} params={params} />
          </ElementContext>
        </QueryClientProvider>
      </AppProviders>
    );
  }
  return { wrapper: Wrapper, services, queryClient };
}

type TestNavigatorProps = { screen: ComponentType; name: string; params: object | undefined };

function TestNavigator({ screen, name, params }: TestNavigatorProps) {
  const otherNames = ROUTE_NAMES.filter((routeName) => routeName !== name);
  return (
    <NavigationContainer
      ref={navigationRef}
      initialState={{ routes: [{ name: 'Tabs' }, { name, params }] }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name={name} component={screen} />
        {otherNames.map((routeName) => (
          <Stack.Screen key={routeName} name={routeName} component={EmptyScreen} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

function AppEffects() {
  useDeviceStateMonitoring();
  useRequestFailureHandling();
  useSessionLifecycle();
  useEditReplay();
  return null;
}

function ElementScreen() {
  return use(ElementContext);
}

function EmptyScreen() {
  return null;
}
