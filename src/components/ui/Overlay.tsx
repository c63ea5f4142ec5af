import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { Modal, Platform, Pressable, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { useT } from '@/hooks/useT';
import { useColours } from '@/hooks/useTheme';

/** Hides the overlays inside at once, for an owner that takes them down a frame later. */
export const Dismissed = createContext(false);

export interface OverlayProps {
  title: string;
  /** Another modal that was opened from this one, such as a picker, and takes over while it is there. */
  next?: ReactElement | false;
  onClose(): void;
  children: ReactNode;
}

function Frame({ onClose, children }: Pick<OverlayProps, 'onClose' | 'children'>): ReactElement {
  return (
    <GestureHandlerRootView style={[styles.root, use(Dismissed) && styles.gone]} onAccessibilityEscape={onClose}>
      {children}
    </GestureHandlerRootView>
  );
}

/** What sheets and dialogs stand on. The modal keeps focus inside, and closes on Escape and on Android's Back. */
export function Overlay({ title, next, onClose, children }: OverlayProps): ReactElement {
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
      <Frame onClose={onClose}>
        <Pressable
          testID="scrim"
          role="button"
          aria-label={t('common.close')}
          onPress={onClose}
          style={[StyleSheet.absoluteFill, styles.scrim, { backgroundColor: scrim }]}
        />
        {children}
        {next}
      </Frame>
    </Modal>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
  gone: { display: 'none' },
  // A browser focuses it first, and would draw a ring around the whole screen.
  scrim: { outlineStyle: 'solid', outlineWidth: 0 },
});
