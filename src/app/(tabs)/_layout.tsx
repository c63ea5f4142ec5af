import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { FocusElsewhere } from '@/components/focus/FocusElsewhere';
import { TabBar } from '@/components/shell/TabBar';

export default function TabsLayout(): ReactElement {
  return (
    <Tabs
      screenOptions={{ headerShown: false, lazy: true, freezeOnBlur: true }}
      tabBar={({ state, navigation }) => (
        <>
          {state.routes[state.index].name !== 'focus' && <FocusElsewhere />}
          <TabBar current={state.routes[state.index].name} onChoose={navigation.navigate} />
        </>
      )}
    />
  );
}
