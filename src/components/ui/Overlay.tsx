import type { ReactElement, ReactNode } from 'react';
import { Modal, Platform, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { useT } from '@/hooks/useT';
import { useColours } from '@/hooks/useTheme';

import { Press } from './Press';

export interface OverlayProps {
  title: string;
  /** Another modal that was opened from this one, such as a picker, and takes over while it is there. */
  next?: ReactElement | false;
  /** The screen behind is not dimmed, because the choices show there. */
  clear?: boolean;
  onClose(): void;
  children: ReactNode;
}

/** The modal behind every sheet and dialog. It keeps focus inside, and closes on Escape and on Android's Back. */
export function Overlay({ title, next, clear, onClose, children }: OverlayProps): ReactElement {
  const t = useT();
  const { scrim } = useColours();
  // iOS cannot show one modal while it dismisses another, so there the next one opens over this one.
  if (next && Platform.OS !== 'ios') return next;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView onAccessibilityEscape={onClose}>
        <Press
          testID="scrim"
          pressedStyle={null}
          aria-label={t('common.close')}
          onPress={onClose}
          style={[StyleSheet.absoluteFill, styles.scrim, clear ? null : { backgroundColor: scrim }]}
        />
        {children}
        {next}
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  // A browser focuses it first, and would draw a ring around the whole screen.
  scrim: { outlineStyle: 'solid', outlineWidth: 0 },
});
