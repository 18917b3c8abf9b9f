import type { ReactElement, ReactNode } from 'react';

import { spacing } from '@/theme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Row, Stack } from './Stack';

type ScreenHeaderProps = {
  title?: string;
  /** Follows the title on its line. */
  badge?: ReactNode;
  /** A string is drawn as a caption; an element is drawn as it is. */
  subtitle?: ReactNode;
  onBack?: () => void;
  onClose?: () => void;
  actions?: ReactNode;
};

/** A tab's large title, or a compact title beside a back or close button. */
export function ScreenHeader({
  title,
  badge,
  subtitle,
  onBack,
  onClose,
  actions,
}: ScreenHeaderProps): ReactElement {
  const isCompact = Boolean(onBack ?? onClose);

  return (
    <Row gap="md" paddingX="lg" paddingY="sm">
      {onBack && <IconButton icon="chevron-back" label="Back" onPress={onBack} />}
      {onClose && <IconButton icon="close" label="Close" onPress={onClose} />}
      <Stack flex>
        {title !== undefined && (
          <Row wrap={Boolean(badge)} style={{ columnGap: spacing.sm }}>
            <AppText
              variant={isCompact ? 'rowTitle' : 'title'}
              accessibilityRole="header"
              numberOfLines={1}
              adjustsFontSizeToFit={!isCompact}
            >
              {title}
            </AppText>
            {badge}
          </Row>
        )}
        {typeof subtitle === 'string' ? (
          <AppText variant="caption" color="secondaryText" numberOfLines={isCompact ? 1 : 2}>
            {subtitle}
          </AppText>
        ) : (
          subtitle
        )}
      </Stack>
      <Row gap="sm">{actions}</Row>
    </Row>
  );
}
