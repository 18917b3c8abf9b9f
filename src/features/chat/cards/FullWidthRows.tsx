import { Children, type PropsWithChildren, type ReactElement } from 'react';

import { Divider, Stack } from '@/components/ui';
import { spacing } from '@/theme';

/** Extends pressable rows over the card's padding, so that their highlight reaches its edges. */
export function FullWidthRows({ children }: PropsWithChildren): ReactElement {
  return (
    <Stack style={{ marginHorizontal: -spacing.lg, marginTop: -spacing.sm }}>
      {Children.map(children, (row) => (
        <>
          {row}
          <Stack paddingX="lg">
            <Divider />
          </Stack>
        </>
      ))}
    </Stack>
  );
}
