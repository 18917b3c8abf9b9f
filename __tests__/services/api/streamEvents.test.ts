import { streamEvents } from '@/services/api/streamEvents';
import { useAuthStore } from '@/store/authStore';
import { mockApi, TEST_SESSION } from '@tests/support';

async function collectEvents(signal?: AbortSignal) {
  const events = [];
  for await (const event of streamEvents('/chat', { text: 'Why?' }, signal)) events.push(event);
  return events;
}

describe('streamEvents', () => {
  test('posts the body with the session token', async () => {
    useAuthStore.setState({ session: TEST_SESSION });
    const stream = mockApi.stream('/chat');
    stream.close();

    await collectEvents();

    expect(stream.requests).toMatchObject([
      { body: { text: 'Why?' }, headers: { authorization: 'Bearer test-token' } },
    ]);
  });

  test('yields an event before the response ends', async () => {
    mockApi.stream('/chat').emit({ type: 'started' });

    const { value } = await streamEvents('/chat', {}).next();

    expect(value).toEqual({ type: 'started' });
  });

  test('joins lines and characters that are split across chunks', async () => {
    const stream = mockApi.stream('/chat');
    const bytes = new TextEncoder().encode('{"text":"−2.4%"}\n\n{"text":"1.8×"}');
    bytes.forEach((byte) => stream.write(Uint8Array.of(byte)));
    stream.close();

    expect(await collectEvents()).toEqual([{ text: '−2.4%' }, { text: '1.8×' }]);
  });

  test('rejects with the error of a refused request', async () => {
    mockApi.fail('post', '/chat', 402, { code: 'quotaExceeded', quota: 'questions' });

    await expect(collectEvents()).rejects.toMatchObject({ status: 402, quota: 'questions' });
  });

  test('rejects with a network error when the connection breaks', async () => {
    const stream = mockApi.stream('/chat');
    const events = streamEvents('/chat', {});
    stream.emit({ type: 'started' });
    await events.next();

    stream.abort();

    await expect(events.next()).rejects.toMatchObject({ code: 'networkError' });
  });

  test('does not turn an abort into a network error', async () => {
    mockApi.stall('post', '/chat');

    await expect(collectEvents(AbortSignal.abort())).rejects.toMatchObject({ name: 'AbortError' });
  });
});
