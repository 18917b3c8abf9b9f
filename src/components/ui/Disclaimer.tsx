import type { ReactElement } from 'react';

import { AppText, type AppTextProps } from './AppText';

const NOTICE = 'Not financial advice.';
const DEFAULT_TEXT = `For information and education only. ${NOTICE}`;
const NO_BREAK_SPACE = '\u00a0';

type DisclaimerProps = Pick<AppTextProps, 'align'> & { text?: string };

/** Where `text` needs two lines, it breaks between its sentences. */
export function Disclaimer({ align, text = DEFAULT_TEXT }: DisclaimerProps): ReactElement {
  return (
    <AppText variant="footnote" color="secondaryText" align={align}>
      {text.replace(NOTICE, NOTICE.replaceAll(' ', NO_BREAK_SPACE))}
    </AppText>
  );
}
