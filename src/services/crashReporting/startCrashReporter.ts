import Bugsnag from '@bugsnag/expo';

import type { CrashReporter } from './CrashReporter';

const disabledCrashReporter: CrashReporter = {
  reportError: () => undefined,
  recordFailedRequest: () => undefined,
};

/**
 * Starts Bugsnag, which reports unhandled errors and rejections by itself and stores reports while
 * it is unreachable. Without an `apiKey`, returns a reporter that does nothing.
 */
export function startCrashReporter(apiKey: string | undefined): CrashReporter {
  if (!apiKey) return disabledCrashReporter;

  const client = Bugsnag.start({
    apiKey,
    logger: null,
    // Omits `request` and `log`: they would record search text in URLs, and console output.
    enabledBreadcrumbTypes: ['error', 'state'],
  });
  return {
    reportError: (error, componentStack) =>
      client.notify(error, (event) => {
        event.severity = 'error';
        if (componentStack) event.addMetadata('react', { componentStack });
      }),
    recordFailedRequest: (breadcrumb) =>
      client.leaveBreadcrumb('Request failed', breadcrumb, 'request'),
  };
}
