import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { TabBar } from '@/components/shell/TabBar';

export default function TabsLayout(): ReactElement {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
      // Only the tab in view is mounted, so that a tick never redraws the other four.
      screenLayout={({ route, navigation, children }) => {
        const { routes, index } = navigation.getState();
        return routes[index].key === route.key ? children : <></>;
      }}
    />
  );
}
