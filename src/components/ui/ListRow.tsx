import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useScaledWindowWidth } from '@/hooks/useScaledWindowWidth';
import { breakpoints, type ColorName } from '@/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { LIST_ROW_STYLE, PressableRow } from './PressableRow';
import { Stack } from './Stack';

type ListRowProps = {
  title: string;
  subtitle?: string;
  /** Decorative: it is omitted when large text needs its width. */
  leading?: ReactNode;
  /** Defaults to a chevron in a row that has `onPress`. */
  trailing?: ReactNode;
  onPress?: () => void;
  titleColor?: ColorName;
  disabled?: boolean;
  accessibilityLabel?: string;
};

export function ListRow({
  title,
  subtitle,
  leading,
  trailing,
  onPress,
  titleColor,
  ...pressableProps
}: ListRowProps): ReactElement {
  const isNarrow = useScaledWindowWidth() < breakpoints.narrow;
  const content = (
    <>
      {!isNarrow && leading}
      <Stack flex>
        <AppText variant="rowTitle" weight="semibold" color={titleColor}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" color="secondaryText">
            {subtitle}
          </AppText>
        )}
      </Stack>
      {trailing ?? (onPress && <Icon name="chevron-forward" size={16} color="mutedText" />)}
    </>
  );

  if (!onPress) return <View style={LIST_ROW_STYLE}>{content}</View>;
  return (
    <PressableRow onPress={() => onPress()} {...pressableProps}>
      {content}
    </PressableRow>
  );
}
