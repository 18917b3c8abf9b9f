import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { QuotaName } from '@/services/api/ApiError';
import type { ScreenDefinition } from '@/services/api/screener';

export type TabParamList = {
  Home: undefined;
  Chat: undefined;
  /** `definition` fills the form and runs. The `requestId` of an earlier run replays that run. */
  Screener: { definition?: ScreenDefinition; requestId?: string } | undefined;
};

export type RootStackParamList = {
  Welcome: undefined;
  EmailSignIn: undefined;
  VerifyCode: { email: string };
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Search: undefined;
  /** `symbols` is the list that `symbol` was opened from, which the screen can step through. */
  TickerDetail: { symbol: string; symbols?: string[] };
  /** A null `symbol` opens the general thread. `question` is asked once it has opened. */
  Thread: { threadId: string } | { symbol: string | null; question?: string };
  Alerts: undefined;
  SavedScreens: undefined;
  Settings: undefined;
  DeleteAccount: undefined;
  Paywall: { quota?: QuotaName } | undefined;
};

export type RootStackScreenProps<TRoute extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  TRoute
>;

export type TabScreenProps<TRoute extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, TRoute>,
  RootStackScreenProps<'Tabs'>
>;
