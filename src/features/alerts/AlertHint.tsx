import type { ReactElement } from 'react';

import { AppText } from '@/components/ui';

import type { Hint } from './alertText';

type AlertHintProps = { hint: Hint; align?: 'center' };

export function AlertHint({ hint, align }: AlertHintProps): ReactElement {
  return (
    <AppText variant="caption" color={hint.isWarning ? 'warning' : 'secondaryText'} align={align}>
      {hint.text}
    </AppText>
  );
}
