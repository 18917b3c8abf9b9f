import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { LegalLinks } from '@/components/LegalLinks';
import { Button, Disclaimer, Screen, Stack } from '@/components/ui';
import { useGoogleSignIn } from '@/hooks/queries/auth';
import type { RootStackScreenProps } from '@/navigation/types';

import { ProductIntroduction } from './ProductIntroduction';
import { SignInNotice } from './SignInNotice';

export function WelcomeScreen({ navigation }: RootStackScreenProps<'Welcome'>): ReactElement {
  const { mutate: signInWithGoogle, reset: clearError, isPending, error } = useGoogleSignIn();

  function openEmailSignIn(): void {
    clearError();
    navigation.navigate('EmailSignIn');
  }

  return (
    <Screen>
      <ScrollView alwaysBounceVertical={false}>
        <ProductIntroduction />
      </ScrollView>
      <Stack paddingX="xl">
        <Stack gap="md" paddingY="md">
          <SignInNotice googleError={error} />
          <Button
            label="Continue with e-mail"
            icon="mail"
            disabled={isPending}
            onPress={openEmailSignIn}
          />
          <Button
            label="Continue with Google"
            icon="logo-google"
            variant="secondary"
            loading={isPending}
            onPress={signInWithGoogle}
          />
        </Stack>
        <Disclaimer align="center" />
        <LegalLinks />
      </Stack>
    </Screen>
  );
}
