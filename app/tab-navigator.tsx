import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { DeviceTasks } from '@/app/device-tasks';
import { TabBar } from '@/app/tab-bar';
import { ChatScreen } from '@/features/chat/chat-screen';
import { HistoryScreen } from '@/features/history/history-screen';
import { TodayScreen } from '@/features/today/today-screen';

export const TabNavigator = createBottomTabNavigator({
  screenOptions: { headerShown: false },
  // The tabs stay mounted from the end of Onboarding, so no data is read before the user consents.
  layout: ({ children }) => (
    <>
      <DeviceTasks />
      {children}
    </>
  ),
  tabBar: (props) => <TabBar {...props} />,
  screens: { Today: TodayScreen, History: HistoryScreen, Chat: ChatScreen },
});
