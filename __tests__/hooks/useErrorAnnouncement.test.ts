import { renderHook } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { useErrorAnnouncement } from '@/hooks/useErrorAnnouncement';

test('a new error is announced once on iOS, and left to the live region on Android', () => {
  const { rerender } = renderHook(useErrorAnnouncement);

  rerender('Enter a price');
  rerender('Enter a price');

  const expectedCalls = Platform.OS === 'ios' ? [['Enter a price']] : [];
  expect(jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls).toEqual(expectedCalls);
});
