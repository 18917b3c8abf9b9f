import type { ReactElement } from 'react';

import { Banner } from '@/components/ui';
import { ApiError } from '@/services/api/ApiError';
import { useAuthStore } from '@/store/authStore';

const GOOGLE_ERROR_MESSAGE = 'Google sign-in didn’t work. Try again, or continue with e-mail.';
const EXPIRY_MESSAGE = 'You’ve been signed out. Sign in again to pick up where you left off.';

/** Explains a failed Google sign-in, or else why the user is back on Welcome. */
export function SignInNotice({ googleError }: { googleError: Error | null }): ReactElement | null {
  const isExpired = useAuthStore((state) => state.isExpired);

  if (googleError) {
    const message = googleError instanceof ApiError ? googleError.message : GOOGLE_ERROR_MESSAGE;
    return <Banner tone="loss" icon="alert-circle-outline" message={message} />;
  }
  if (isExpired)
    return <Banner tone="accent" icon="lock-closed-outline" message={EXPIRY_MESSAGE} />;
  return null;
}
