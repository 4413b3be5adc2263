import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { HomeScreen } from '@/features/home';
import { JournalScreen } from '@/features/journal';
import { LearnScreen } from '@/features/learn';
import { SettingsScreen } from '@/features/settings';
import { ToolsScreen } from '@/features/tools';

import { TabBar, type TabParamList } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

export function Tabs(): ReactElement {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Learn" component={LearnScreen} />
      <Tab.Screen name="Tools" component={ToolsScreen} />
      <Tab.Screen name="Journal" component={JournalScreen} />
      <Tab.Screen name="Profile" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
