import type { ReactElement } from 'react';

import { EmailSignInScreen } from '@/features/auth/EmailSignInScreen';
import { VerifyCodeScreen } from '@/features/auth/VerifyCodeScreen';
import { WelcomeScreen } from '@/features/auth/WelcomeScreen';

import { RootNavigator, RootStack } from './RootNavigator';

export function SignedOutNavigator(): ReactElement {
  return (
    <RootNavigator>
      <RootStack.Screen name="Welcome" component={WelcomeScreen} />
      <RootStack.Screen name="EmailSignIn" component={EmailSignInScreen} />
      <RootStack.Screen name="VerifyCode" component={VerifyCodeScreen} />
    </RootNavigator>
  );
}
