import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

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

interface Props {
  current: string;
  onChoose(route: string): void;
}

export function TabBar({ current, onChoose }: Props): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const t = useT();
  const styles = useStyles();
  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ route, name, icon }) => {
          const selected = current === route;
          const tone = selected ? 'accent' : 'muted';
          return (
            <Press
              key={name}
              testID={`tab-${name}`}
              role="tab"
              aria-selected={selected}
              onPress={() => onChoose(route)}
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
