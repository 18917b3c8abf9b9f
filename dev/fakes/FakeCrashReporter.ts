import type {
  CrashReporter,
  FailedRequestBreadcrumb,
} from '@/services/crashReporting/CrashReporter';

/** Records reports in memory. */
export class FakeCrashReporter implements CrashReporter {
  readonly errors: Error[] = [];
  readonly breadcrumbs: FailedRequestBreadcrumb[] = [];

  reportError(error: Error): void {
    this.errors.push(error);
  }

  recordFailedRequest(breadcrumb: FailedRequestBreadcrumb): void {
    this.breadcrumbs.push(breadcrumb);
  }
}
