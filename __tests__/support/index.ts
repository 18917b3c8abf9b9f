export { buildAccount, buildQuotas } from './builders';
export { getFakeSocket } from './FakeSocket';
export { mockApi, type RecordedRequest } from './mockApi';
export { goOffline, goOnline } from './network';
export {
  getCurrentRoute,
  renderHookWithProviders,
  renderScreen,
  TEST_SESSION,
} from './renderScreen';
