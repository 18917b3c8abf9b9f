import type { ReactElement } from 'react';
import { styled } from 'styled-components/native';

import { AppText, Icon, PressableScale } from '@/components/ui';

import type { TabParamList } from './types';

const ICONS = { Home: 'home', Chat: 'chatbubbles', Screener: 'funnel' } as const;
const MAX_BADGE_COUNT = 99;

type TabBarButtonProps = {
  name: keyof TabParamList;
  isSelected: boolean;
  unreadCount: number;
  onPress: () => void;
};

export function TabBarButton({
  name,
  isSelected,
  unreadCount,
  onPress,
}: TabBarButtonProps): ReactElement {
  const color = isSelected ? 'accent' : 'mutedText';
  return (
    <Container
      accessibilityRole="tab"
      accessibilityLabel={unreadCount > 0 ? `${name}, ${unreadCount} unread` : name}
      aria-selected={isSelected}
      onPress={onPress}
    >
      <IconSlot>
        {isSelected && <SelectionIndicator />}
        <Icon name={isSelected ? ICONS[name] : `${ICONS[name]}-outline`} size={22} color={color} />
        {unreadCount > 0 && (
          <UnreadBadge>
            <AppText
              variant="footnote"
              weight="bold"
              color="onAccent"
              maxFontSizeMultiplier={1}
              numberOfLines={1}
            >
              {unreadCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : unreadCount}
            </AppText>
          </UnreadBadge>
        )}
      </IconSlot>
      <AppText variant="footnote" weight="semibold" color={color}>
        {name}
      </AppText>
    </Container>
  );
}

const Container = styled(PressableScale)`
  flex: 1;
  align-items: center;
  gap: 2px;
  padding-top: ${({ theme }) => theme.spacing.sm}px;
`;

const IconSlot = styled.View`
  width: 96px;
  height: 30px;
  align-items: center;
  justify-content: center;
`;

const SelectionIndicator = styled.View`
  position: absolute;
  width: 60px;
  height: 100%;
  border-radius: ${({ theme }) => theme.radii.round}px;
  background-color: ${({ theme }) => theme.colors.accentTint};
`;

const UnreadBadge = styled.View`
  position: absolute;
  top: -5px;
  left: 52px;
  min-width: 20px;
  align-items: center;
  padding: 0 ${({ theme }) => theme.spacing.xs}px;
  border: 2px solid ${({ theme }) => theme.colors.surface};
  border-radius: ${({ theme }) => theme.radii.round}px;
  background-color: ${({ theme }) => theme.colors.accentFill};
`;
