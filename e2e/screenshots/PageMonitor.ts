import type { Page, Request } from 'playwright-core';

/** Together they outlast a sheet's spring and the search field's debounce. */
const POLL_INTERVAL_MS = 100;
const IDLE_POLL_COUNT = 6;
const SETTLE_TIMEOUT_MS = 30_000;
const EVENT_NAMES = ['request', 'requestfinished', 'requestfailed', 'pageerror', 'console'];
/** Chromium's own log of the failed requests that error and offline scenes cause. */
const NETWORK_LOG_PATTERN =
  /^WebSocket connection to|^Failed to load resource.*(status of|ERR_INTERNET_DISCONNECTED)/;

/** Tracks the pending requests and the logged errors of a page during one scene. */
export class PageMonitor {
  private readonly errors: string[] = [];
  private readonly pendingRequests = new Set<Request>();
  private idlePollCount = 0;

  constructor(private readonly page: Page) {
    page.on('request', (request) => this.pendingRequests.add(request));
    page.on('requestfinished', (request) => this.ignoreRequest(request));
    page.on('requestfailed', (request) => this.ignoreRequest(request));
    page.on('pageerror', (error) => this.recordError(`Uncaught ${error}`));
    page.on('console', (message) => {
      if (message.type() === 'error' && !NETWORK_LOG_PATTERN.test(message.text())) {
        this.recordError(`console.error: ${message.text()}`);
      }
    });
  }

  recordError(message: string): void {
    this.errors.push(message);
  }

  ignoreRequest(request: Request): void {
    this.pendingRequests.delete(request);
    this.idlePollCount = 0;
  }

  /** Waits until `IDLE_POLL_COUNT` consecutive polls find no request. */
  async waitUntilIdle(): Promise<void> {
    const deadline = Date.now() + SETTLE_TIMEOUT_MS;
    this.idlePollCount = 0;
    while (this.idlePollCount < IDLE_POLL_COUNT) {
      // A timer in the page is delayed by rendering, so a slow render does not count as idle.
      await this.page.evaluate(
        (delay) => new Promise((resolve) => setTimeout(resolve, delay)),
        POLL_INTERVAL_MS,
      );
      const [request] = this.pendingRequests;
      this.idlePollCount = request ? 0 : this.idlePollCount + 1;
      if (Date.now() > deadline) throw new Error(`Page is not idle: pending=${request?.url()}`);
    }
  }

  assertNoErrors(): void {
    if (this.errors.length > 0) throw new Error(this.errors.join('\n'));
  }

  removeListeners(): void {
    for (const eventName of EVENT_NAMES) this.page.removeAllListeners(eventName);
  }
}
