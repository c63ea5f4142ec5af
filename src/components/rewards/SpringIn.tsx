import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

interface Props {
  /** A picture that wriggles first, and then gives way: a parcel, or the companion's earlier stage. */
  from?: ReactNode;
  children: ReactNode;
}

const WRIGGLE_MS = 650;

/** Springs its picture into place, once. Under reduce-motion the picture is simply there. */
export function SpringIn({ from, children }: Props): ReactElement {
  const still = useReducedMotion();
  const wriggles = Boolean(from);
  // The wriggle runs from -1 to 0, and the spring from 0 to 1.
  const progress = useSharedValue(still ? 1 : wriggles ? -1 : 0);
  useEffect(() => {
    if (still) return;
    const spring = withSpring(1, { duration: 500, dampingRatio: 0.5 });
    progress.set(wriggles ? withSequence(withTiming(0, { duration: WRIGGLE_MS }), spring) : spring);
  }, [progress, still, wriggles]);

  const leaving = useAnimatedStyle(() => ({
    opacity: progress.get() < 0 ? 1 : 0,
    transform: [{ rotate: `${9 * Math.sin(6 * Math.PI * Math.min(0, progress.get()))}deg` }],
  }));
  const arriving = useAnimatedStyle(() => ({
    opacity: progress.get() < 0 ? 0 : 1,
    transform: [{ scale: 0.5 + 0.5 * Math.max(0, progress.get()) }],
  }));
  return (
    <View>
      {wriggles && <Animated.View style={[styles.earlier, leaving]}>{from}</Animated.View>}
      <Animated.View style={arriving}>{children}</Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  earlier: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
});
