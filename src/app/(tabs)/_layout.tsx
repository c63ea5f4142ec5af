import { Navigator, TabRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TabBar } from '@/components/shell/TabBar';

/** Only the tab in view is mounted, so that a tick never redraws the other four. */
function TabInView(): ReactElement {
  const { state, descriptors, navigation, NavigationContent } = Navigator.useContext();
  const { key, name } = state.routes[state.index];
  return (
    <NavigationContent>
      <View key={key} style={styles.scene}>
        {descriptors[key].render()}
      </View>
      <TabBar current={name} onChoose={navigation.navigate} />
    </NavigationContent>
  );
}

export default function TabsLayout(): ReactElement {
  return (
    <Navigator router={TabRouter}>
      <TabInView />
    </Navigator>
  );
}

const styles = StyleSheet.create({ scene: { flex: 1, overflow: 'hidden' } });
