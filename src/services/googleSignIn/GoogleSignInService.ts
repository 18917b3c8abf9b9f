export type GoogleSignInService = {
  /** Prompts for a Google account. Resolves to its ID token, or to null if the user cancels. */
  requestIdToken(): Promise<string | null>;
};
