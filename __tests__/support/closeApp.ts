import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { cleanup } from '@testing-library/react-native';

import { useAuthStore } from '@/store/authStore';
import { useEditQueueStore } from '@/store/editQueueStore';

/** Discards everything in memory and keeps the device's storage, as ending the process does. */
export async function closeApp() {
  cleanup();
  const storedEntries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());

  useAuthStore.setState(useAuthStore.getInitialState());
  useEditQueueStore.setState(useEditQueueStore.getInitialState());
  onlineManager.setOnline(true);
  focusManager.setFocused(undefined);

  // Resetting a persisted store overwrites its stored value.
  await Promise.all(storedEntries.map(([key, value]) => AsyncStorage.setItem(key, value ?? '')));
}
