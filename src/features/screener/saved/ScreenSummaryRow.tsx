import type { ReactElement, ReactNode } from 'react';
import type { ViewStyle } from 'react-native';

import { AppText, PressableRow, Stack } from '@/components/ui';
import { useIsOnline } from '@/hooks/useIsOnline';

const ROW_STYLE: ViewStyle = { flexGrow: 1, flexShrink: 1 };

type ScreenSummaryRowProps = {
  title: string;
  subtitle: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  onRun: () => void;
};

/** A saved or recent screen. Unlike a ListRow, it truncates its text, which users write. */
export function ScreenSummaryRow({
  title,
  subtitle,
  leading,
  trailing,
  onRun,
}: ScreenSummaryRowProps): ReactElement {
  const isOnline = useIsOnline();
  return (
    <PressableRow
      accessibilityLabel={`Run ${title}`}
      accessibilityHint={subtitle}
      disabled={!isOnline}
      style={ROW_STYLE}
      onPress={() => onRun()}
    >
      {leading}
      <Stack flex>
        <AppText variant="rowTitle" weight="semibold" numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="caption" color="secondaryText" numberOfLines={2}>
          {subtitle}
        </AppText>
      </Stack>
      {trailing}
    </PressableRow>
  );
}
