import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { Route } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { styled } from 'styled-components/native';

import { useUnreadCount } from '@/hooks/queries/threads';

import { TabBarButton } from './TabBarButton';
import type { TabParamList } from './types';

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const unreadCount = useUnreadCount();

  function selectTab(route: Route<string>): void {
    // useScrollToTop listens for tabPress on the selected tab.
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!event.defaultPrevented) navigation.navigate(route.name, route.params);
  }

  return (
    <Container $bottomInset={insets.bottom} accessibilityRole="tablist">
      {state.routes.map((route, index) => (
        <TabBarButton
          key={route.key}
          name={route.name as keyof TabParamList}
          isSelected={index === state.index}
          unreadCount={route.name === 'Chat' ? unreadCount : 0}
          onPress={() => selectTab(route)}
        />
      ))}
    </Container>
  );
}

const Container = styled.View<{ $bottomInset: number }>`
  flex-direction: row;
  padding-bottom: ${({ theme, $bottomInset }) => Math.max($bottomInset, theme.spacing.sm)}px;
  border-top-width: 1px;
  border-top-color: ${({ theme }) => theme.colors.border};
  background-color: ${({ theme }) => theme.colors.surface};
`;
