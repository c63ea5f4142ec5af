import { Navigator } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

export const StackScreen = Navigator.Screen;

function Screens(): ReactElement {
  const { state, descriptors, NavigationContent } = Navigator.useContext();
  return (
    <NavigationContent>
      {state.routes.map(({ key }, index) => (
        <View key={key} aria-hidden={index !== state.index} style={index === state.index ? styles.top : styles.covered}>
          {descriptors[key].render()}
        </View>
      ))}
    </NavigationContent>
  );
}

/** The router's own web stack has no transitions either, but loads and lays out headers that we never show. */
export function ScreenStack({ children }: { children: ReactNode }): ReactElement {
  return (
    <Navigator>
      {children}
      <Screens />
    </Navigator>
  );
}

const styles = StyleSheet.create({ top: { position: 'absolute', inset: 0 }, covered: { display: 'none' } });
