import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button, TextField } from '@/components/ui';
import { useRequestEmailCode } from '@/hooks/queries/auth';
import type { RootStackScreenProps } from '@/navigation/types';
import { getErrorMessage } from '@/services/api/ApiError';

import { SignInStep } from './SignInStep';

const MAX_EMAIL_LENGTH = 254;

// Catches typing mistakes only. The server decides which addresses are valid.
const formSchema = z.object({
  email: z
    .string()
    .trim()
    .toLowerCase()
    .regex(/^[^\s@]+@[^\s@]+\.[^\s@.]+$/, 'Enter an e-mail address like name@example.com.'),
});

export function EmailSignInScreen({
  navigation,
}: RootStackScreenProps<'EmailSignIn'>): ReactElement {
  const codeRequest = useRequestEmailCode();
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { email: '' } });

  const submitForm = form.handleSubmit(({ email }) => {
    if (codeRequest.isPending) return;
    codeRequest.mutate(email, {
      onSuccess: () => navigation.navigate('VerifyCode', { email }),
      onError: (error) => form.setError('email', { message: getErrorMessage(error) }),
    });
  });

  return (
    <SignInStep
      title="What’s your e-mail?"
      description="We’ll send a 6-digit code to sign you in or create your account. No password needed."
    >
      <Controller
        control={form.control}
        name="email"
        render={({ field, fieldState }) => (
          <TextField
            label="E-mail address"
            placeholder="name@example.com"
            value={field.value}
            error={fieldState.error?.message}
            maxLength={MAX_EMAIL_LENGTH}
            autoFocus
            autoCapitalize="none"
            autoComplete="email"
            autoCorrect={false}
            inputMode="email"
            enterKeyHint="send"
            submitBehavior="submit"
            onChangeText={field.onChange}
            onSubmitEditing={() => void submitForm()}
          />
        )}
      />
      <Button label="Send code" loading={codeRequest.isPending} onPress={() => void submitForm()} />
    </SignInStep>
  );
}
