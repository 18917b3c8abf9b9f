import { apiClient } from './client';
import type { Schemas } from './types';

type TokenResponse = Schemas['TokenResponse'];

export async function requestEmailCode(email: string): Promise<void> {
  await apiClient.post('/auth/email/start', { email });
}

export async function verifyEmailCode(email: string, code: string): Promise<TokenResponse> {
  const { data } = await apiClient.post<TokenResponse>('/auth/email/verify', { email, code });
  return data;
}

export async function verifyGoogleIdToken(idToken: string): Promise<TokenResponse> {
  const { data } = await apiClient.post<TokenResponse>('/auth/google', { idToken });
  return data;
}

export async function revokeSession(token: string): Promise<void> {
  await apiClient.post('/auth/sign-out', undefined, {
    headers: { Authorization: `Bearer ${token}` },
  });
}
