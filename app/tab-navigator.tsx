import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { TabBar } from '@/app/tab-bar';
import { TodayScreen } from '@/features/today/today-screen';

export const TabNavigator = createBottomTabNavigator({
  screenOptions: { headerShown: false },
  tabBar: (props) => <TabBar {...props} />,
  screens: { Today: TodayScreen },
});
