import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Press } from '@/components/ui/Press';
import { Text } from '@/components/ui/Text';
import { RADIUS, SIZE, SPACE } from '@/constants/theme';
import { useT } from '@/hooks/useT';
import { themedStyles } from '@/hooks/useTheme';

const TABS = [
  { route: 'index', name: 'today', icon: 'sunny' },
  { route: 'tasks', name: 'tasks', icon: 'albums' },
  { route: 'focus', name: 'focus', icon: 'hourglass' },
  { route: 'companion', name: 'companion', icon: 'flower' },
  { route: 'world', name: 'world', icon: 'home' },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const t = useT();
  const styles = useStyles();
  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ route, name, icon }) => {
          const selected = state.routes[state.index].name === route;
          const tone = selected ? 'accent' : 'muted';
          return (
            <Press
              key={name}
              testID={`tab-${name}`}
              role="tab"
              aria-selected={selected}
              onPress={() => navigation.navigate(route)}
              style={styles.tab}
            >
              <View style={[styles.pill, selected && styles.selected]}>
                <Icon name={selected ? icon : `${icon}-outline`} size={22} tone={tone} />
              </View>
              <Text variant="tiny" tone={tone} centred maxFontSizeMultiplier={1.1}>
                {t(`common.tabs.${name}`)}
              </Text>
            </Press>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  bar: { backgroundColor: colours.card, borderTopWidth: 1, borderTopColor: colours.line },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: SIZE.content, alignSelf: 'center' },
  tab: { flex: 1, alignItems: 'center', paddingTop: 6, paddingBottom: SPACE.xs, gap: 1 },
  pill: { width: 52, height: 30, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.round },
  selected: { backgroundColor: colours.accentSoft },
}));
