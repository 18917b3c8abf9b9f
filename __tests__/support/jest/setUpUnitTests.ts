import { buildAccount, buildQuotas } from '../builders';
import { failStalledRequests, mockApi, mockServer } from '../mockApi';

jest.mock('socket.io-client', () => ({ io: jest.requireActual('../FakeSocket').createFakeSocket }));

beforeAll(() => mockServer.listen({ onUnhandledRequest: 'error' }));

beforeEach(() => {
  mockServer.resetHandlers();
  mockApi.get('/health', { status: 'ok' });
  mockApi.get('/account', buildAccount());
  mockApi.get('/quotas', buildQuotas());
});

afterAll(() => {
  failStalledRequests();
  mockServer.close();
});
