import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import type { Decoration } from '@/constants/decorations';
import { RADIUS, SPACE } from '@/constants/theme';
import { useIsShort } from '@/hooks/useIsShort';
import { useT } from '@/hooks/useT';
import { themedStyles } from '@/hooks/useTheme';

const COLUMNS = 5;

interface Props {
  decorations: Decoration[];
  width: number;
  children(decoration: Decoration, size: number): ReactElement;
}

/** What is owned and not placed. It turns pages, because scrolling would compete with dragging things out of it. */
export function Tray({ decorations, width, children }: Props): ReactElement {
  const t = useT();
  const styles = useStyles();
  const [turns, setTurns] = useState(0);
  const size = Math.floor((width - (COLUMNS + 1) * SPACE.xs) / COLUMNS);
  const cells = COLUMNS * (useIsShort() ? 1 : 2);
  const paged = decorations.length > cells;
  const perPage = paged ? cells - 1 : cells;
  const first = paged ? (turns % Math.ceil(decorations.length / perPage)) * perPage : 0;
  return (
    <View
      testID="tray"
      role="group"
      aria-label={t('world.edit.tray')}
      style={[styles.tray, { width, minHeight: size + 2 * SPACE.xs }]}
    >
      {decorations.length === 0 && (
        <Text variant="detail" tone="muted" centred style={styles.empty}>
          {t('world.edit.trayEmpty')}
        </Text>
      )}
      {decorations.slice(first, first + perPage).map((decoration) => children(decoration, size))}
      {paged && (
        <IconButton
          testID="tray-more"
          icon="chevron-forward"
          tone="accent"
          label={t('world.edit.more')}
          onPress={() => setTurns(turns + 1)}
          style={[styles.more, { width: size, height: size }]}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  tray: {
    alignSelf: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACE.xs,
    padding: SPACE.xs,
    borderRadius: RADIUS.l,
    backgroundColor: colours.sunken,
  },
  more: { marginLeft: 'auto' },
  empty: { flex: 1, padding: SPACE.m },
}));
