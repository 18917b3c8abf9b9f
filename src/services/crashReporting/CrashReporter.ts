/** Holds no header, query string or body, and therefore no token, e-mail address or question. */
export type FailedRequestBreadcrumb = {
  method: string;
  path: string;
  status: number | null;
  code: string;
};

export type CrashReporter = {
  /** Reports an error that the app caught. `componentStack` locates a rendering error. */
  reportError(error: Error, componentStack?: string): void;
  recordFailedRequest(breadcrumb: FailedRequestBreadcrumb): void;
};
