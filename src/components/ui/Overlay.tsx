import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { useColours } from '@/hooks/useTheme';

interface Props {
  title: string;
  onClose(): void;
  children: ReactNode;
}

/** What sheets and dialogs stand on. The modal keeps focus inside, and closes on Escape and on Android's Back. */
export function Overlay({ title, onClose, children }: Props): ReactElement {
  const { t } = useTranslation();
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
      <GestureHandlerRootView style={styles.root} onAccessibilityEscape={onClose}>
        <Pressable
          testID="scrim"
          role="button"
          aria-label={t('common.close')}
          onPress={onClose}
          style={[StyleSheet.absoluteFill, { backgroundColor: scrim }]}
        />
        {children}
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
