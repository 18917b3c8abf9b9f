import type { GoogleSignInService } from '@/services/googleSignIn/GoogleSignInService';

/** The test login that the development server seeds with a watchlist, alerts and threads. */
export const DEMO_EMAIL = 'demo@tickerlight.test';

/** Issues ID tokens of the form `fake-google:<email>`, which only the development server accepts. */
export class FakeGoogleSignInService implements GoogleSignInService {
  /** Replaces Google's account chooser. Resolves to null to cancel, and rejects to fail. */
  selectEmail: () => Promise<string | null> = () => Promise.resolve(DEMO_EMAIL);

  async requestIdToken(): Promise<string | null> {
    const email = await this.selectEmail();
    return email === null ? null : `fake-google:${email}`;
  }
}
