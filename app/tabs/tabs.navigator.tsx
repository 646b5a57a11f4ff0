import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import { renderScreenLayout } from '@/app/screen-layout';
import { TabBar } from '@/components/common/tab-bar';
import { useVisibleNotices } from '@/hooks/notices/use-visible-notices';
import { useMissedCallCount } from '@/hooks/use-missed-call-count';
import type { TabParamList } from '@/types/navigation.types';

import { DialPadScreen } from './dial-pad.screen';
import { NoticesScreen } from './notices.screen';
import { RecentsScreen } from './recents.screen';
import { SearchScreen } from './search.screen';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabsNavigator(): ReactNode {
  const missedCallCount = useMissedCallCount();
  const unreadCount = useVisibleNotices().filter((notice) => !notice.isRead).length;

  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
      screenLayout={renderScreenLayout}
    >
      <Tab.Screen name="DialPad" component={DialPadScreen} />
      <Tab.Screen
        name="Recents"
        component={RecentsScreen}
        options={{ tabBarBadge: missedCallCount }}
      />
      <Tab.Screen name="Search" component={SearchScreen} />
      <Tab.Screen name="Notices" component={NoticesScreen} options={{ tabBarBadge: unreadCount }} />
    </Tab.Navigator>
  );
}
