import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';

import { Art } from '@/components/ui/Art';
import { Press, type PressProps } from '@/components/ui/Press';
import { DECORATION_ART } from '@/constants/art';
import type { Decoration } from '@/constants/decorations';
import { LIGHT, RADIUS, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';

import type { Carrying } from './useDecorationDrag';

/** A mouse that lets go after a drag also clicks. */
const CLICK_AFTER_DROP_MS = 50;

interface Props extends Pick<PressProps, 'testID' | 'aria-label'> {
  /** Null is a free slot, which can only be tapped. */
  decoration: Decoration | null;
  size: number;
  chosen: boolean;
  carrying: Carrying;
  inTray?: boolean;
  style?: ViewStyle;
  onPress(): void;
}

/** A slot or a thing in the tray: it can be tapped, or dragged. */
export function Draggable({
  decoration,
  size,
  chosen,
  carrying,
  inTray,
  style,
  onPress,
  ...props
}: Props): ReactElement {
  const styles = useStyles();
  const dragged = useSharedValue(false);

  const pan = Gesture.Pan()
    .runOnJS(true)
    .minDistance(6)
    .enabled(decoration !== null)
    .onStart((event) => {
      dragged.set(true);
      if (decoration) carrying.lift(decoration, event);
    })
    .onUpdate(carrying.move)
    .onEnd((event, completed) => {
      setTimeout(() => dragged.set(false), CLICK_AFTER_DROP_MS);
      if (decoration) carrying.drop(decoration, completed ? event : null);
    });

  return (
    <GestureDetector gesture={pan}>
      <View collapsable={false} style={style}>
        <Press
          {...props}
          role="checkbox"
          aria-checked={chosen}
          onPress={() => dragged.get() || onPress()}
          style={[
            styles.place,
            { width: size, height: size },
            inTray ? styles.inTray : styles.slot,
            chosen && styles.chosen,
          ]}
        >
          {decoration && (
            <View
              testID={inTray ? undefined : `placed-${decoration.id}`}
              style={[styles.picture, carrying.carried === decoration && styles.lifted]}
            >
              <Art source={DECORATION_ART[decoration.id]} size={inTray ? size - 2 * SPACE.xs : size} />
            </View>
          )}
        </Press>
      </View>
    </GestureDetector>
  );
}

const useStyles = themedStyles((colours) => ({
  place: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.l, borderWidth: 2 },
  // The art is the same in both themes, and so is what lies on it.
  slot: { borderStyle: 'dashed', borderColor: LIGHT.outline, backgroundColor: `${LIGHT.card}66` },
  inTray: { borderColor: colours.line, backgroundColor: colours.card },
  chosen: { borderStyle: 'solid', borderColor: LIGHT.accent, backgroundColor: LIGHT.accentSoft },
  picture: { pointerEvents: 'none' },
  lifted: { opacity: 0.25 },
}));
