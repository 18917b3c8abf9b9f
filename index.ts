import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/App';
import { appConfig } from '@/config';
import type { AppServices } from '@/services/AppServices';
import { createStoreBillingService } from '@/services/billing/createStoreBillingService';
import { startCrashReporter } from '@/services/crashReporting/startCrashReporter';
import { authSessionGoogleSignIn } from '@/services/googleSignIn/authSessionGoogleSignIn';
import { expoPushService } from '@/services/push/expoPushService';
import { secureTokenStorage } from '@/services/tokenStorage/secureTokenStorage';

import { storeBillingModule } from './modules/store-billing';

const services: AppServices = {
  crashReporter: startCrashReporter(appConfig.bugsnagApiKey),
  billing: createStoreBillingService(storeBillingModule),
  googleSignIn: authSessionGoogleSignIn,
  push: expoPushService,
  tokenStorage: secureTokenStorage,
};

registerRootComponent(() => createElement(App, { services }));
