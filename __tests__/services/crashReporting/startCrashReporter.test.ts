import Bugsnag, { type Event } from '@bugsnag/expo';
import { waitFor } from '@testing-library/react-native';

import { apiClient } from '@/services/api/client';
import { startCrashReporter } from '@/services/crashReporting/startCrashReporter';
import { mockApi } from '@tests/support';

const mockSentEvents: Event[] = [];

// The real notifier runs. Only its transport is replaced.
jest.mock('@bugsnag/delivery-expo', () => () => ({
  sendEvent: ({ events }: { events: Event[] }) => mockSentEvents.push(...events),
  sendSession: () => {},
}));

const breadcrumb = { method: 'GET', path: '/symbols', status: 500, code: 'failed' };

describe('without an API key', () => {
  test('accepts reports without starting Bugsnag', () => {
    const start = jest.spyOn(Bugsnag, 'start');
    const reporter = startCrashReporter(undefined);

    reporter.recordFailedRequest(breadcrumb);
    reporter.reportError(new Error('Render failed'));

    expect(start).not.toHaveBeenCalled();
  });
});

describe('with an API key', () => {
  let reporter: ReturnType<typeof startCrashReporter>;

  beforeAll(() => {
    reporter = startCrashReporter('a'.repeat(32));
  });

  async function sendReport() {
    reporter.reportError(new Error('Render failed'), 'at HomeScreen');
    await waitFor(() => expect(mockSentEvents).toHaveLength(1));
    return mockSentEvents.pop();
  }

  test('sends the error with its component stack', async () => {
    const event = await sendReport();

    expect(event?.errors[0]?.errorMessage).toBe('Render failed');
    expect(event?.getMetadata('react')).toEqual({ componentStack: 'at HomeScreen' });
  });

  test('attaches the failed requests', async () => {
    reporter.recordFailedRequest(breadcrumb);

    const event = await sendReport();

    expect(event?.breadcrumbs.at(-1)).toMatchObject({ type: 'request', metadata: breadcrumb });
  });

  test('does not record the URLs of requests by itself', async () => {
    mockApi.get('/symbols', { items: [] });
    await apiClient.get('/symbols', { params: { query: 'berkshire' } });

    const event = await sendReport();

    expect(JSON.stringify(event)).not.toContain('berkshire');
  });
});
