import { Linking } from 'react-native';

import type { Schemas } from '@/services/api/types';

type Store = Schemas['Store'];

export const STORE_NAMES: Record<Store, string> = {
  appStore: 'the App Store',
  playStore: 'Google Play',
};

const SUBSCRIPTION_URLS: Record<Store, string> = {
  appStore: 'https://apps.apple.com/account/subscriptions',
  playStore: 'https://play.google.com/store/account/subscriptions',
};

/** Opens the store's own page, where a subscription is changed or cancelled. */
export function openStoreSubscriptions(store: Store): void {
  void Linking.openURL(SUBSCRIPTION_URLS[store]);
}
