import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { ThreadListScreen } from '@/features/chat/ThreadListScreen';
import { HomeScreen } from '@/features/home/HomeScreen';
import { ScreenerScreen } from '@/features/screener/ScreenerScreen';

import { TabBar } from './TabBar';
import type { TabParamList } from './types';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Chat" component={ThreadListScreen} />
      <Tab.Screen name="Screener" component={ScreenerScreen} />
    </Tab.Navigator>
  );
}
