import { AuthRequest, exchangeCodeAsync, Prompt } from 'expo-auth-session';
import { discovery } from 'expo-auth-session/providers/google';
import { Platform } from 'react-native';

import { appConfig } from '@/config';

import type { GoogleSignInService } from './GoogleSignInService';

/** Signs in with OAuth's authorization code flow and PKCE, in the system browser. */
export const authSessionGoogleSignIn: GoogleSignInService = {
  async requestIdToken() {
    const request = createAuthRequest();
    const code = await promptForAuthorizationCode(request);
    return code === null ? null : exchangeCodeForIdToken(request, code);
  },
};

/** Google issues one client per platform, which redirects to the app's identifier as a scheme. */
function createAuthRequest(): AuthRequest {
  const [clientId, scheme] =
    Platform.OS === 'ios'
      ? [appConfig.googleIosClientId, appConfig.iosBundleIdentifier]
      : [appConfig.googleAndroidClientId, appConfig.androidPackage];
  return new AuthRequest({
    clientId,
    redirectUri: `${scheme}:/oauthredirect`,
    scopes: ['openid', 'email'],
    prompt: Prompt.SelectAccount,
  });
}

/** Resolves to null if the user closes the browser or declines on Google's consent page. */
async function promptForAuthorizationCode(request: AuthRequest): Promise<string | null> {
  const result = await request.promptAsync(discovery);
  if (result.type !== 'success' && result.type !== 'error') return null;
  if (result.error?.code === 'access_denied') return null;
  if (result.type === 'success' && result.params.code) return result.params.code;
  throw new Error(`Google authorization failed: errorCode=${result.error?.code}`);
}

async function exchangeCodeForIdToken(request: AuthRequest, code: string): Promise<string> {
  const { clientId, redirectUri, codeVerifier = '' } = request;
  const { idToken } = await exchangeCodeAsync(
    { clientId, redirectUri, code, extraParams: { code_verifier: codeVerifier } },
    discovery,
  );
  if (!idToken) throw new Error('Google token response has no id_token');
  return idToken;
}
