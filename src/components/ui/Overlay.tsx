import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { Modal, Pressable, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { useT } from '@/hooks/useT';
import { useColours } from '@/hooks/useTheme';

/** Hides the overlays inside at once, for an owner that takes them down a frame later. */
export const Dismissed = createContext(false);

interface Props {
  title: string;
  onClose(): void;
  children: ReactNode;
}

function Frame({ onClose, children }: Omit<Props, 'title'>): ReactElement {
  return (
    <GestureHandlerRootView style={[styles.root, use(Dismissed) && styles.gone]} onAccessibilityEscape={onClose}>
      {children}
    </GestureHandlerRootView>
  );
}

/** What sheets and dialogs stand on. The modal keeps focus inside, and closes on Escape and on Android's Back. */
export function Overlay({ title, onClose, children }: Props): ReactElement {
  const t = useT();
  const { scrim } = useColours();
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
          style={[StyleSheet.absoluteFill, { backgroundColor: scrim }]}
        />
        {children}
      </Frame>
    </Modal>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 }, gone: { display: 'none' } });
