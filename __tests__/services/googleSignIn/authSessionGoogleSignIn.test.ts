import { createHash } from 'node:crypto';

import { openAuthSessionAsync, WebBrowserResultType } from 'expo-web-browser';
import { http, HttpResponse } from 'msw';
import { Platform } from 'react-native';

import { authSessionGoogleSignIn } from '@/services/googleSignIn/authSessionGoogleSignIn';
import { mockServer } from '@tests/support/mockApi';

// The real expo-auth-session runs. Only the browser, native crypto and HTTP are replaced.
jest.mock('expo-web-browser', () => ({
  ...jest.requireActual('expo-web-browser'),
  openAuthSessionAsync: jest.fn(),
}));
jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'sha256' },
  CryptoEncoding: { BASE64: 'base64' },
  getRandomValues: (array: Uint8Array<ArrayBuffer>) => crypto.getRandomValues(array),
  digestStringAsync: async (algorithm: string, text: string, { encoding }: { encoding: string }) =>
    jest.requireActual('node:crypto').hash(algorithm, text, encoding),
}));

const openBrowser = jest.mocked(openAuthSessionAsync);

function mockRedirect(parameters: Record<string, string>) {
  openBrowser.mockImplementation(async (_url, redirectUri) => {
    const query = new URLSearchParams({
      state: getAuthorizationParameters().state ?? '',
      ...parameters,
    });
    return { type: 'success', url: `${redirectUri}?${query}` };
  });
}

function mockTokenEndpoint() {
  const requestBodies: Record<string, string>[] = [];
  mockServer.use(
    http.post('https://oauth2.googleapis.com/token', async ({ request }) => {
      requestBodies.push(Object.fromEntries(new URLSearchParams(await request.text())));
      return HttpResponse.json({ access_token: 'access-token', id_token: 'id-token' });
    }),
  );
  return requestBodies;
}

function getAuthorizationParameters() {
  return Object.fromEntries(new URL(openBrowser.mock.lastCall?.[0] ?? '').searchParams);
}

describe('authSessionGoogleSignIn', () => {
  test('resolves to the ID token for which the code is exchanged', async () => {
    mockRedirect({ code: 'authorization-code' });
    const requestBodies = mockTokenEndpoint();

    const idToken = await authSessionGoogleSignIn.requestIdToken();

    expect(idToken).toBe('id-token');
    expect(requestBodies).toMatchObject([
      { grant_type: 'authorization_code', code: 'authorization-code' },
    ]);
  });

  test('asks for the e-mail address with the client of the platform', async () => {
    openBrowser.mockResolvedValue({ type: WebBrowserResultType.CANCEL });

    await authSessionGoogleSignIn.requestIdToken();

    expect(getAuthorizationParameters()).toMatchObject({
      client_id: `${Platform.OS}-client-id`,
      redirect_uri: 'com.tickerlight.app:/oauthredirect',
      response_type: 'code',
      scope: 'openid email',
    });
  });

  test('sends the PKCE verifier that matches its challenge', async () => {
    mockRedirect({ code: 'authorization-code' });
    const requestBodies = mockTokenEndpoint();

    await authSessionGoogleSignIn.requestIdToken();

    const verifier = requestBodies[0]?.code_verifier ?? '';
    const expectedChallenge = createHash('sha256').update(verifier).digest('base64url');
    expect(getAuthorizationParameters().code_challenge).toBe(expectedChallenge);
  });

  test.each([WebBrowserResultType.CANCEL, WebBrowserResultType.DISMISS])(
    'resolves to null on the browser result "%s"',
    async (type) => {
      openBrowser.mockResolvedValue({ type });

      expect(await authSessionGoogleSignIn.requestIdToken()).toBeNull();
    },
  );

  test('resolves to null when the user declines consent', async () => {
    mockRedirect({ error: 'access_denied' });

    expect(await authSessionGoogleSignIn.requestIdToken()).toBeNull();
  });

  test('rejects a redirect with another state', async () => {
    mockRedirect({ code: 'authorization-code', state: 'other-state' });

    await expect(authSessionGoogleSignIn.requestIdToken()).rejects.toThrow('state_mismatch');
  });
});
