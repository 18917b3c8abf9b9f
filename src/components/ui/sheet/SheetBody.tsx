import { useState, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { spacing, type Spacing } from '@/theme';

import { Divider } from '../Divider';
import { Stack } from '../Stack';
import { useBottomPadding } from '../useBottomPadding';

type SheetBodyProps = PropsWithChildren<{ gutter: Spacing; footer: ReactNode }>;

/** The scrolling children of a sheet above its footer, with a divider if they overflow. */
export function SheetBody({ gutter, footer, children }: SheetBodyProps): ReactElement {
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const paddingBottom = useBottomPadding();
  const overflows = contentHeight - viewportHeight > spacing.sm;

  return (
    <>
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
        onContentSizeChange={(_width, height) => setContentHeight(height)}
      >
        <Stack
          gap="lg"
          paddingX={gutter}
          style={{ paddingBottom: spacing.sm + (footer ? 0 : paddingBottom) }}
        >
          {children}
        </Stack>
      </ScrollView>
      {Boolean(footer) && (
        <>
          {overflows && <Divider />}
          <Stack gap="sm" paddingX={gutter} style={{ paddingTop: spacing.md, paddingBottom }}>
            {footer}
          </Stack>
        </>
      )}
    </>
  );
}
