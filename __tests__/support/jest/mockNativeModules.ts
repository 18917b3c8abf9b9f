import { createElement, useEffect, useEffectEvent } from 'react';
import type { ModalProps } from 'react-native';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

// The picker's Android dialogs, which a test answers with the vendor's mockAndroidDialogDateChange.
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker', () => ({}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker', () => ({}));
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker',
  () => ({}),
);
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker',
  () => ({}),
);

jest.mock('@react-native-community/netinfo', () => ({
  ...jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
  addEventListener: jest.requireActual('../network').subscribeToConnection,
  refresh: jest.requireActual('../network').reportConnection,
}));

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 66 }),
}));

jest.mock('expo-constants', () => {
  const constantsModule = jest.requireActual('expo-constants');
  const settings = {
    apiUrl: process.env.TEST_API_URL ?? 'https://api.tickerlight.test',
    termsUrl: 'https://tickerlight.test/terms',
    privacyUrl: 'https://tickerlight.test/privacy',
    googleIosClientId: 'ios-client-id',
    googleAndroidClientId: 'android-client-id',
  };
  const expoConfig = { ...jest.requireActual('../../../app.json').expo, extra: { settings } };
  return {
    ...constantsModule,
    __esModule: true,
    default: { ...constantsModule.default, expoConfig },
  };
});

jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  isLoaded: () => true,
  useFonts: () => [true, null],
}));

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));

jest.mock('react-native-reanimated', () => {
  const reanimatedMock = jest.requireActual('react-native-reanimated/mock');
  const { useState } = jest.requireActual('react');
  return {
    ...reanimatedMock,
    useReducedMotion: () => false,
    // The vendor's mock returns a new shared value on every render.
    useSharedValue: (value: unknown) => useState(() => reanimatedMock.useSharedValue(value))[0],
  };
});

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.mock('react-native/Libraries/Modal/Modal', () => ({ __esModule: true, default: MockModal }));

/** Unlike the preset's mock, calls `onDismiss` once hidden, as iOS does. */
function MockModal(props: ModalProps) {
  const { visible = true, onDismiss } = props;
  const reportDismissal = useEffectEvent(() => onDismiss?.());
  useEffect(() => {
    if (!visible) reportDismissal();
  }, [visible]);
  return visible ? createElement('Modal', props) : null;
}
