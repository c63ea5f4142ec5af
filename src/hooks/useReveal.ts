import { createContext, use, useRef, type RefObject } from 'react';
import type { ScrollView, View } from 'react-native';

import { SPACE } from '@/constants/theme';
import { type AnimatedRef, useReducedMotion } from 'react-native-reanimated';

/** The scroll view around this part of the screen. */
export const ScrollerContext = createContext<AnimatedRef<ScrollView> | undefined>(undefined);

/** Every platform has these, but React Native's types leave one out. */
type Scroller = ScrollView & { getInnerViewRef(): View; getNativeScrollRef(): View };

const edgesOf = (view: Pick<View, 'measureInWindow'> | null): Promise<{ top: number; bottom: number }> =>
  new Promise((resolve) => view?.measureInWindow((_x, top, _width, height) => resolve({ top, bottom: top + height })));

/** Props for a view that, while `wanted`, is scrolled `margin` clear of the fold when it appears or grows. */
export function useReveal(
  wanted: boolean,
  margin: number = SPACE.l,
): { ref: RefObject<View | null>; onLayout(): void } {
  const ref = useRef<View>(null);
  const scrollerRef = use(ScrollerContext);
  const animated = !useReducedMotion();

  async function reveal(): Promise<void> {
    const scroller = scrollerRef?.current as Scroller | null | undefined;
    if (!wanted || !scroller) return;
    const views = [ref.current, scroller.getNativeScrollRef(), scroller.getInnerViewRef()];
    const [view, frame, content] = await Promise.all(views.map(edgesOf));
    const hidden = view.bottom + margin - frame.bottom;
    if (hidden > 0) scroller.scrollTo({ y: frame.top - content.top + hidden, animated });
  }

  return { ref, onLayout: () => void reveal() };
}
