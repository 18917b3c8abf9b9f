import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';

import { OfflineBar } from '@/components/OfflineBar';
import { AppText, Screen, ScreenHeader, ScreenScrollView, Stack } from '@/components/ui';

type SignInStepProps = PropsWithChildren<{ title: string; description: ReactNode }>;

/** The layout that the e-mail and code screens share. */
export function SignInStep({ title, description, children }: SignInStepProps): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen>
      <ScreenHeader onBack={() => navigation.goBack()} />
      <OfflineBar />
      <ScreenScrollView>
        <Stack gap="xl" paddingY="sm">
          <Stack gap="sm">
            <AppText variant="title" accessibilityRole="header">
              {title}
            </AppText>
            <AppText color="secondaryText">{description}</AppText>
          </Stack>
          <Stack gap="lg">{children}</Stack>
        </Stack>
      </ScreenScrollView>
    </Screen>
  );
}
