import type { ReactElement } from 'react';

import { AppText, type AppTextProps } from './AppText';

const DEFAULT_TEXT = 'For information and education only. Not financial advice.';

type DisclaimerProps = Pick<AppTextProps, 'align'> & { text?: string };

export function Disclaimer({ align, text = DEFAULT_TEXT }: DisclaimerProps): ReactElement {
  return (
    <AppText variant="footnote" color="secondaryText" align={align}>
      {text}
    </AppText>
  );
}
