import { FakeBillingService } from './FakeBillingService';
import { FakeCrashReporter } from './FakeCrashReporter';
import { FakeGoogleSignInService } from './FakeGoogleSignInService';
import { FakePushService } from './FakePushService';
import { FakeTokenStorage } from './FakeTokenStorage';

/** `AppServices`, with the controls and records of each fake. */
export type FakeServices = {
  billing: FakeBillingService;
  crashReporter: FakeCrashReporter;
  googleSignIn: FakeGoogleSignInService;
  push: FakePushService;
  tokenStorage: FakeTokenStorage;
};

export function createFakeServices(): FakeServices {
  return {
    billing: new FakeBillingService(),
    crashReporter: new FakeCrashReporter(),
    googleSignIn: new FakeGoogleSignInService(),
    push: new FakePushService(),
    tokenStorage: new FakeTokenStorage(),
  };
}
