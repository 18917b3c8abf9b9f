import type { TokenStorage } from '@/services/tokenStorage/TokenStorage';

/** Keeps the token in memory. */
export class FakeTokenStorage implements TokenStorage {
  token: string | null = null;

  getToken(): Promise<string | null> {
    return Promise.resolve(this.token);
  }

  setToken(token: string): Promise<void> {
    this.token = token;
    return Promise.resolve();
  }

  removeToken(): Promise<void> {
    this.token = null;
    return Promise.resolve();
  }
}
