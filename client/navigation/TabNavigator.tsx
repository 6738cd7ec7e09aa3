import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import type { TabRoutes } from '@/constants/routes';
import { AlarmsScreen } from '@/screens/AlarmsScreen';
import { RecordScreen } from '@/screens/RecordScreen';
import { ReliabilityScreen } from '@/screens/ReliabilityScreen';
import { SettingsScreen } from '@/screens/SettingsScreen';

import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabRoutes>();

export function TabNavigator() {
  return (
    <Tabs.Navigator
      // The default header is loaded even when it is not shown.
      screenOptions={{ headerShown: false, header: () => null }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="Alarms" getComponent={() => AlarmsScreen} />
      <Tabs.Screen name="Record" getComponent={() => RecordScreen} />
      <Tabs.Screen name="Reliability" getComponent={() => ReliabilityScreen} />
      <Tabs.Screen name="Settings" getComponent={() => SettingsScreen} />
    </Tabs.Navigator>
  );
}
