import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export type QueuedEdit = { resourceName: string; edit: unknown };

type EditQueueState = {
  /** The edits that the server has not confirmed, oldest first. */
  edits: QueuedEdit[];
};

/** Has its own storage key, so that discarding the query cache never discards an edit. */
export const useEditQueueStore = create<EditQueueState>()(
  persist((): EditQueueState => ({ edits: [] }), {
    name: 'tickerlight.editQueue',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    // restoreSession hydrates the store before the first screen renders.
    skipHydration: true,
  }),
);
