import { useState, type ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { AlertsScreen } from '@/features/alerts/AlertsScreen';
import { LiveUpdates } from '@/features/chat/LiveUpdates';
import { ThreadScreen } from '@/features/chat/ThreadScreen';
import { PaywallScreen } from '@/features/paywall/PaywallScreen';
import { SavedScreensScreen } from '@/features/screener/SavedScreensScreen';
import { SearchScreen } from '@/features/search/SearchScreen';
import { DeleteAccountScreen } from '@/features/settings/DeleteAccountScreen';
import { SettingsScreen } from '@/features/settings/SettingsScreen';
import { TickerDetailScreen } from '@/features/ticker/TickerDetailScreen';
import { useAccount } from '@/hooks/queries/account';
import { useTransactionSync } from '@/hooks/queries/billing';
import { useEditReplay } from '@/hooks/useEditReplay';

import { RootNavigator, RootStack } from './RootNavigator';
import { TabNavigator } from './TabNavigator';

export function SignedInNavigator(): ReactElement {
  // LiveUpdates navigates on mount when a tapped notification launched the app.
  const [isNavigationReady, setIsNavigationReady] = useState(false);
  useEditReplay();
  useTransactionSync();
  // GET /account extends the session on the server.
  useAccount();

  return (
    <>
      <RootNavigator onReady={() => setIsNavigationReady(true)}>
        <RootStack.Screen name="Tabs" component={TabNavigator} />
        <RootStack.Screen
          name="TickerDetail"
          component={TickerDetailScreen}
          // From iOS 26, a swipe anywhere goes back by default, which would take the chart's drag.
          options={{ fullScreenGestureEnabled: false }}
        />
        <RootStack.Screen name="Thread" component={ThreadScreen} />
        <RootStack.Screen name="Alerts" component={AlertsScreen} />
        <RootStack.Screen name="SavedScreens" component={SavedScreensScreen} />
        <RootStack.Screen name="Settings" component={SettingsScreen} />
        <RootStack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
        <RootStack.Group
          screenOptions={{ presentation: 'modal' }}
          // iOS presents a modal outside the root provider's view, and with other insets.
          screenLayout={({ children }) => <SafeAreaProvider>{children}</SafeAreaProvider>}
        >
          <RootStack.Screen name="Search" component={SearchScreen} />
          <RootStack.Screen name="Paywall" component={PaywallScreen} />
        </RootStack.Group>
      </RootNavigator>
      {isNavigationReady && <LiveUpdates />}
    </>
  );
}
