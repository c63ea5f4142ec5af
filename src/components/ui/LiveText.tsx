import { useEffect, useRef, type ComponentProps, type ReactElement } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

import { Text } from './Text';

/** A browser speaks live regions by itself. A phone's screen reader has to be told. */
export function speak(words: string): void {
  if (Platform.OS !== 'web') AccessibilityInfo.announceForAccessibilityWithOptions(words, { queue: true });
}

/** Text that screen readers speak when it changes. With the role `alert` or `status`, also when it appears. */
export function LiveText({ children, ...props }: ComponentProps<typeof Text> & { children: string }): ReactElement {
  const said = useRef(props.role === 'alert' || props.role === 'status' ? '' : children);
  useEffect(() => {
    if (children !== said.current) speak(children);
    said.current = children;
  }, [children]);
  return (
    <Text aria-live="polite" {...props}>
      {children}
    </Text>
  );
}
