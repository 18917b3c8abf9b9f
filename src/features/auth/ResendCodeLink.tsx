import type { ReactElement } from 'react';

import { AppText, showToast, Stack, TextLink } from '@/components/ui';
import { useRequestEmailCode } from '@/hooks/queries/auth';
import { getErrorMessage } from '@/services/api/ApiError';

import { useCountdown } from './useCountdown';

const RESEND_DELAY_SECONDS = 30;

type ResendCodeLinkProps = { email: string; onSent: () => void };

/** Counts down from the last code that was sent, then offers to send another. */
export function ResendCodeLink({ email, onSent }: ResendCodeLinkProps): ReactElement {
  const { remainingSeconds, restartCountdown } = useCountdown(RESEND_DELAY_SECONDS);
  const codeRequest = useRequestEmailCode();

  function resendCode(): void {
    codeRequest.mutate(email, {
      onSuccess: () => {
        restartCountdown();
        onSent();
        showToast({ message: 'We sent you a new code.' });
      },
      onError: (error) => showToast({ message: getErrorMessage(error), tone: 'error' }),
    });
  }

  if (remainingSeconds === 0) {
    return <TextLink label="Resend code" disabled={codeRequest.isPending} onPress={resendCode} />;
  }
  return (
    <Stack paddingY="md">
      <AppText color="secondaryText" align="center" tabular>
        Resend code in {remainingSeconds} s
      </AppText>
    </Stack>
  );
}
