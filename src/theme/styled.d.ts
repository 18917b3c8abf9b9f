import type { Theme } from './themes';

declare module 'styled-components/native' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Module augmentation requires an interface.
  export interface DefaultTheme extends Theme {}
}
