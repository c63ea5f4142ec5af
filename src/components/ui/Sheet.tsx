import BottomSheet, { BottomSheetScrollView, type BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SIZE, SPACE } from '@/constants/theme';
import { useT } from '@/hooks/useT';
import { themedStyles } from '@/hooks/useTheme';

import { Overlay, type OverlayProps } from './Overlay';
import { Text } from './Text';

interface Props extends Omit<OverlayProps, 'clear'> {
  subtitle?: string;
  /** It rises no higher than this far from the top of the window, and what is above stays undimmed. */
  below?: number;
}

const RISE = { duration: 180 };

// The library's own handle and ground carry English labels and slider roles.
function Handle(): ReactElement {
  return <View style={useStyles().handle} />;
}

function Ground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, useStyles().ground]} />;
}

/** Open for as long as it is mounted. Text is typed in a `Dialog`, which stays clear of the keyboard. */
export function Sheet({ title, subtitle, next, below, onClose, children }: Props): ReactElement {
  const t = useT();
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Overlay
      title={subtitle ? title + t('common.listSeparator') + subtitle : title}
      next={next}
      clear={below !== undefined}
      onClose={onClose}
    >
      <View style={styles.column}>
        <BottomSheet
          enablePanDownToClose
          // The room for an over-drag is sprung into place, which lays the sheet out on every frame for seconds.
          enableOverDrag={false}
          overDragResistanceFactor={0}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          animationConfigs={RISE}
          topInset={below ?? top + SPACE.xxl}
          handleComponent={Handle}
          backgroundComponent={Ground}
          onClose={onClose}
        >
          <BottomSheetScrollView>
            <View style={[styles.content, { paddingBottom: bottom + SPACE.l }]}>
              <View>
                <Text role="heading" aria-level={2} variant="heading">
                  {title}
                </Text>
                {subtitle && (
                  <Text variant="detail" tone="muted" numberOfLines={2}>
                    {subtitle}
                  </Text>
                )}
              </View>
              {children}
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </View>
    </Overlay>
  );
}

const useStyles = themedStyles((colours) => ({
  column: { flex: 1, width: '100%', maxWidth: SIZE.content, alignSelf: 'center', pointerEvents: 'box-none' },
  ground: {
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colours.line,
    backgroundColor: colours.card,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 5,
    marginVertical: SPACE.m,
    borderRadius: RADIUS.round,
    backgroundColor: colours.line,
  },
  content: { paddingHorizontal: SPACE.l, gap: SPACE.s },
}));
