import AsyncStorage from '@react-native-async-storage/async-storage';
import { CommonActions } from '@react-navigation/native';
import { act, render, screen, waitFor } from '@testing-library/react-native';

import { App } from '@/App';
import { navigationRef } from '@/navigation/navigationRef';
import type { RootStackParamList } from '@/navigation/types';
import { QUERY_CACHE_KEY } from '@/services/offline/queryPersistence';
import { USER_ID_KEY } from '@/services/session';
import type { Session } from '@/store/authStore';

import { createFakeServices, type FakeServices } from '../../dev/fakes/createFakeServices';

type LaunchOptions = {
  /** Stored on the device before the launch, as an earlier sign-in would have. */
  session?: Session;
  services?: Partial<FakeServices>;
};

/** Renders the whole app and waits for its first screen. Returns the services that it uses. */
export async function launchApp({ session, services: overrides }: LaunchOptions = {}) {
  const services = { ...createFakeServices(), ...overrides };
  if (session) {
    await services.tokenStorage.setToken(session.token);
    await AsyncStorage.setItem(USER_ID_KEY, session.userId);
  }
  render(<App services={services} />);
  await screen.findAllByRole('header');
  return services;
}

/** Opens a route directly, for a test that is not about the way there. */
export function navigateTo<TName extends keyof RootStackParamList>(
  name: TName,
  params?: RootStackParamList[TName],
) {
  act(() => navigationRef.dispatch(CommonActions.navigate(name, params, { pop: true })));
}

/** Waits until the query cache, whose writes are throttled, has stored `text` on the device. */
export async function waitUntilCached(text: string) {
  await waitFor(async () => expect(await AsyncStorage.getItem(QUERY_CACHE_KEY)).toContain(text));
}
