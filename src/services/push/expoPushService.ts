import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { PushHandler, PushPermission, PushService } from './PushService';

/** Matches `defaultChannel` in app.json and the channel that the server names in each push. */
const ANDROID_CHANNEL_ID = 'default';
/** Android 13 reports the same status before the first prompt and after one refusal. */
const PROMPTED_STORAGE_KEY = 'tickerlight.hasPromptedForPush';

const FOREGROUND_BEHAVIOR: Notifications.NotificationBehavior = {
  shouldShowBanner: true,
  shouldShowList: true,
  // Android shows no banner for a silent notification.
  shouldPlaySound: true,
  shouldSetBadge: false,
};

/** Uses the native APNs or FCM token, so that no push passes through Expo's hosted service. */
export const expoPushService: PushService = {
  async register() {
    // Android 13 shows the permission prompt only once a channel exists.
    if (Platform.OS === 'android') await createAndroidChannel();
    if ((await getPermission()) === 'undetermined') await promptForPermission();
    if ((await getPermission()) !== 'granted') return null;
    return String((await Notifications.getDevicePushTokenAsync()).data);
  },

  permission: getPermission,

  onReceive(handler) {
    Notifications.setNotificationHandler({
      handleNotification: () => Promise.resolve(FOREGROUND_BEHAVIOR),
    });
    const subscription = Notifications.addNotificationReceivedListener((notification) =>
      forwardNotification(notification, handler),
    );
    return () => subscription.remove();
  },

  onOpen(handler) {
    function handleResponse({ notification }: Notifications.NotificationResponse): void {
      Notifications.clearLastNotificationResponse();
      forwardNotification(notification, handler);
    }
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};

async function getPermission(): Promise<PushPermission> {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted) return 'granted';
  const hasPrompted = (await AsyncStorage.getItem(PROMPTED_STORAGE_KEY)) !== null;
  return canAskAgain && !hasPrompted ? 'undetermined' : 'denied';
}

async function promptForPermission(): Promise<void> {
  await Notifications.requestPermissionsAsync();
  await AsyncStorage.setItem(PROMPTED_STORAGE_KEY, 'true');
}

async function createAndroidChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    name: 'Alerts and insights',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

function forwardNotification({ request }: Notifications.Notification, handler: PushHandler): void {
  const threadId = request.content.data?.threadId;
  if (typeof threadId === 'string') handler({ threadId });
}
