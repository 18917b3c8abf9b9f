import { create } from 'zustand';

export type Session = { token: string; userId: string };

type AuthState = {
  /** False until the stored session has been read at launch. */
  isRestored: boolean;
  session: Session | null;
  /** Whether the server, not the user, ended the last session. */
  isExpired: boolean;
};

/** The current session. Only the functions in `services/session` write to it. */
export const useAuthStore = create<AuthState>(() => ({
  isRestored: false,
  session: null,
  isExpired: false,
}));

/** Returns the `Authorization` header of the current session. */
export function getAuthorizationHeader(): string | undefined {
  const { session } = useAuthStore.getState();
  return session ? `Bearer ${session.token}` : undefined;
}

/** Calls `listener` whenever a session ends. Stores that hold user data reset themselves with it. */
export function onSessionEnd(listener: () => void): () => void {
  return useAuthStore.subscribe((state, previousState) => {
    if (previousState.session && !state.session) listener();
  });
}
