import { useServices } from '@/services/ServicesContext';
import { clearUserData, endSession } from '@/services/session';

/** Returns the function that signs out on this device and removes the user's data from it. */
export function useClearSession(): () => Promise<void> {
  const { tokenStorage } = useServices();
  return async () => {
    await Promise.all([endSession(tokenStorage), clearUserData()]);
  };
}
