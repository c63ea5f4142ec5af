import { useEffect, useRef, type ComponentProps, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { speak } from '@/services/platform/screenReader';

import { Text } from './Text';

/** Text that screen readers speak when it changes. With the role `alert` or `status`, also when it appears. */
export function LiveText({ children, ...props }: ComponentProps<typeof Text> & { children: string }): ReactElement {
  const said = useRef(props.role === 'alert' || props.role === 'status' ? '' : children);
  useEffect(() => {
    // A browser speaks live regions by itself. A phone's screen reader has to be told.
    if (children !== said.current && Platform.OS !== 'web') speak(children);
    said.current = children;
  }, [children]);
  return (
    <Text aria-live="polite" {...props}>
      {children}
    </Text>
  );
}
