import type { BillingService } from './billing/BillingService';
import type { CrashReporter } from './crashReporting/CrashReporter';
import type { GoogleSignInService } from './googleSignIn/GoogleSignInService';
import type { PushService } from './push/PushService';
import type { TokenStorage } from './tokenStorage/TokenStorage';

/** The app's links to the device and to hosted services. Each entry point passes in its own. */
export type AppServices = {
  billing: BillingService;
  crashReporter: CrashReporter;
  googleSignIn: GoogleSignInService;
  push: PushService;
  tokenStorage: TokenStorage;
};
