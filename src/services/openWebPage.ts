import { openBrowserAsync } from 'expo-web-browser';

import { showToast } from '@/components/ui';

/** Opens `url` in the in-app browser. Any scheme but http and https is refused. */
export function openWebPage(url: string): void {
  const reportFailure = (): void =>
    showToast({ message: 'Couldn’t open this link.', tone: 'error' });
  if (/^https?:\/\//i.test(url)) openBrowserAsync(url).catch(reportFailure);
  else reportFailure();
}
