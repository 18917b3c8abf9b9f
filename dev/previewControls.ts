import type { navigationRef } from '@/navigation/navigationRef';

import type { FakeServices } from './fakes/createFakeServices';

/** What the debugger's console and the screenshot run reach through `globalThis.tickerlight`. */
export type PreviewControls = { services: FakeServices; navigation: typeof navigationRef };

declare global {
  var tickerlight: PreviewControls;
}
