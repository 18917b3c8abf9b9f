import type { ReactElement, ReactNode } from 'react';

import { useScaledWindowWidth } from '@/hooks/useScaledWindowWidth';
import { breakpoints, type ColorName } from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';

type SectionHeaderProps = {
  title: string;
  icon?: IconName;
  color?: ColorName;
  trailing?: ReactNode;
};

export function SectionHeader({
  title,
  icon,
  color = 'secondaryText',
  trailing,
}: SectionHeaderProps): ReactElement {
  const isNarrow = useScaledWindowWidth() < breakpoints.narrow;
  return (
    <Row gap="xs" wrap={isNarrow}>
      <Row gap="xs" style={{ flexGrow: 1, flexShrink: 1 }}>
        {icon && <Icon name={icon} size={14} color={color} />}
        <AppText variant="label" color={color} accessibilityRole="header">
          {title}
        </AppText>
      </Row>
      {trailing}
    </Row>
  );
}
