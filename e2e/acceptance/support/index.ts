export { closeApp } from '@tests/support/closeApp';
export { launchApp, navigateTo, waitUntilCached } from '@tests/support/launchApp';
export { goOffline, goOnline } from '@tests/support/network';
export { pressButton } from '@tests/support/pressButton';
export { getCurrentRoute } from '@tests/support/renderScreen';

export { createUniqueEmail } from '../../support/createTestUser';
export { START_TIME } from './constants';
export { openTab, signInByEmail } from './interactions';
export { recordCompletedRequests } from './recordCompletedRequests';
export * from './server';
