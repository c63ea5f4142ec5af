import { useIsFocused } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { Platform, View } from 'react-native';
import { Gesture, GestureDetector, type PanGesture } from 'react-native-gesture-handler';
import Animated, { type SharedValue, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { MilestoneBanner } from '@/components/rewards/MilestoneBanner';
import { RADIUS, SIZE, SPACE } from '@/constants/theme';
import { useT } from '@/hooks/useT';
import { themedStyles } from '@/hooks/useTheme';
import { speak } from '@/services/platform/screenReader';
import { clearToast, type ToastMessage, useToast } from '@/store/ui/toast';

import { Press } from './Press';
import { Text } from './Text';

const SWIPE_FROM = 10;

/** Each screen has its own toast, and a message that follows the user there has been heard. */
let lastSpoken: ToastMessage | undefined;

function swipeAway(shift: SharedValue<{ x: number; y: number }>): PanGesture {
  function dismiss(): void {
    clearToast();
    // Once the message is gone, or it would be seen jumping back.
    requestAnimationFrame(() => shift.set({ x: 0, y: 0 }));
  }
  return Gesture.Pan()
    .withTestId('toast-swipe')
    .runOnJS(Platform.OS === 'web')
    .minDistance(SWIPE_FROM)
    .onUpdate(({ translationX, translationY }) => {
      'worklet';
      shift.set({ x: translationX, y: translationY });
    })
    .onEnd(() => {
      'worklet';
      scheduleOnRN(dismiss);
    });
}

function ToastButton({ testID, label, run }: { testID: string; label: string; run(): void }): ReactElement {
  function press(): void {
    clearToast();
    run();
  }
  return (
    <Press testID={testID} onPress={press} style={useStyles().button}>
      <Text variant="strong" tone="accent">
        {label}
      </Text>
    </Press>
  );
}

function Message(): ReactElement | null {
  const focused = useIsFocused();
  const toast = useToast((state) => (focused ? state.toast : null));
  const t = useT();
  const styles = useStyles();
  const paid = toast?.paid;
  const amounts = paid && [`+${t('common.xp', { count: paid.xp })}`, `+${t('common.coins', { count: paid.coins })}`];
  const reward = amounts?.join(t('common.listSeparator'));
  const spoken = toast && [toast.text, reward, toast.subject, toast.next].filter(Boolean).join('\n');

  useEffect(() => {
    if (spoken && toast !== lastSpoken) speak(spoken);
    lastSpoken = toast ?? lastSpoken;
  }, [toast, spoken]);

  function undo(): void {
    toast?.undo?.();
    speak(t('common.undone'));
  }

  return (
    toast && (
      <View testID="toast" role="region" aria-label={toast.text} style={styles.toast}>
        <Press tabIndex={-1} accessibilityHint={t('common.close')} onPress={clearToast} style={styles.message}>
          {toast.milestones && <MilestoneBanner milestones={toast.milestones} />}
          <View style={styles.line}>
            <Text variant="label" style={styles.text}>
              {toast.text}
            </Text>
            {amounts && (
              <Text variant="label" tone="lilac">
                {amounts[0]}
                {'   '}
                <Text variant="label" tone="honey">
                  {amounts[1]}
                </Text>
              </Text>
            )}
          </View>
          {toast.subject && (
            <Text variant="detail" tone="muted" numberOfLines={1}>
              {toast.subject}
            </Text>
          )}
        </Press>
        {toast.action && <ToastButton testID="toast-action" {...toast.action} />}
        {toast.undo && <ToastButton testID="undo" label={t('common.undo')} run={undo} />}
      </View>
    )
  );
}

/** Floats just above whatever follows it, and takes no room. It takes every touch on it, and then goes. */
export function Toast(): ReactElement {
  const { anchor } = useStyles();
  const shift = useSharedValue({ x: 0, y: 0 });
  const following = useAnimatedStyle(() => ({
    transform: [{ translateX: shift.get().x }, { translateY: shift.get().y }],
  }));
  return (
    <GestureDetector gesture={swipeAway(shift)}>
      <Animated.View collapsable={false} style={[anchor, following]}>
        <Message />
      </Animated.View>
    </GestureDetector>
  );
}

const useStyles = themedStyles((colours) => ({
  anchor: { position: 'absolute', left: SPACE.l, right: SPACE.l, bottom: SPACE.s, pointerEvents: 'box-none' },
  toast: {
    flexDirection: 'row',
    minHeight: SIZE.button,
    borderRadius: RADIUS.l,
    borderWidth: 1.5,
    borderColor: colours.petal,
    backgroundColor: colours.card,
    boxShadow: `0 4px 16px ${colours.shadow}`,
    userSelect: 'none',
  },
  message: {
    flex: 1,
    justifyContent: 'center',
    paddingVertical: SPACE.s,
    paddingLeft: SPACE.l,
    paddingRight: SPACE.xs,
  },
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.m },
  text: { flexShrink: 1 },
  button: { justifyContent: 'center', paddingLeft: SPACE.m, paddingRight: SPACE.l },
}));
