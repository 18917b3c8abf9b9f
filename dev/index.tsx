import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { App } from '@/App';
import { navigationRef } from '@/navigation/navigationRef';
import { secureTokenStorage } from '@/services/tokenStorage/secureTokenStorage';

import { browserTokenStorage } from './browserTokenStorage';
import { createFakeServices } from './fakes/createFakeServices';
import { promptForTestLogin, TestLoginSheet } from './TestLoginSheet';

const fakes = createFakeServices();
fakes.googleSignIn.selectEmail = promptForTestLogin;
globalThis.tickerlight = { services: fakes, navigation: navigationRef };

const services = {
  ...fakes,
  tokenStorage: Platform.OS === 'web' ? browserTokenStorage : secureTokenStorage,
};

function DevelopmentApp(): ReactElement {
  return (
    <App services={services}>
      <TestLoginSheet />
    </App>
  );
}

registerRootComponent(DevelopmentApp);
