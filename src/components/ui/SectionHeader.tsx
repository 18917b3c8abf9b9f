import type { ReactElement, ReactNode } from 'react';

import type { ColorName } from '@/theme';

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
  return (
    <Row gap="xs">
      {icon && <Icon name={icon} size={14} color={color} />}
      <AppText variant="label" color={color} accessibilityRole="header" flex>
        {title}
      </AppText>
      {trailing}
    </Row>
  );
}
