export { buildAccount, buildQuotas } from './builders';
export { getFakeSocket } from './FakeSocket';
export { mockApi } from './mockApi';
export { goOffline, goOnline } from './network';
export { pressButton } from './pressButton';
export {
  getCurrentRoute,
  renderHookWithProviders,
  renderScreen,
  TEST_SESSION,
} from './renderScreen';
