import { useState, type ReactElement } from 'react';

import { AppText, Button } from '@/components/ui';
import { useEmailSignIn } from '@/hooks/queries/auth';
import type { RootStackScreenProps } from '@/navigation/types';
import { getErrorMessage } from '@/services/api/ApiError';

import { CodeField } from './CodeField';
import { CODE_LENGTH } from './parseCodeInput';
import { ResendCodeLink } from './ResendCodeLink';
import { SignInStep } from './SignInStep';

export function VerifyCodeScreen({ route }: RootStackScreenProps<'VerifyCode'>): ReactElement {
  const { email } = route.params;
  const [code, setCode] = useState('');
  const signIn = useEmailSignIn(email);

  function changeCode(nextCode: string): void {
    if (signIn.isPending || nextCode === code) return;
    setCode(nextCode);
    if (nextCode.length === CODE_LENGTH) signIn.mutate(nextCode);
    else signIn.reset();
  }

  return (
    <SignInStep
      title="Enter your code"
      description={
        <AppText>
          We sent it to{' '}
          <AppText weight="semibold" color="text">
            {email}
          </AppText>
          . It works for 10 minutes.
        </AppText>
      }
    >
      <CodeField
        code={code}
        error={signIn.error && getErrorMessage(signIn.error)}
        onChange={changeCode}
      />
      <Button
        label="Sign in"
        disabled={code.length < CODE_LENGTH}
        loading={signIn.isPending}
        onPress={() => signIn.mutate(code)}
      />
      <ResendCodeLink email={email} onSent={() => changeCode('')} />
    </SignInStep>
  );
}
