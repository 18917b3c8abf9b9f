import { FakeCrashReporter } from './FakeCrashReporter';
import { FakeGoogleSignInService } from './FakeGoogleSignInService';
import { FakePushService } from './FakePushService';
import { FakeTokenStorage } from './FakeTokenStorage';

/** `AppServices`, with the controls and records of each fake. */
export type FakeServices = {
  crashReporter: FakeCrashReporter;
  googleSignIn: FakeGoogleSignInService;
  push: FakePushService;
  tokenStorage: FakeTokenStorage;
};

export function createFakeServices(): FakeServices {
  return {
    crashReporter: new FakeCrashReporter(),
    googleSignIn: new FakeGoogleSignInService(),
    push: new FakePushService(),
    tokenStorage: new FakeTokenStorage(),
  };
}
