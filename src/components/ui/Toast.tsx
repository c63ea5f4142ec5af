import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';

import { RADIUS, SIZE, SPACE } from '@/constants/theme';
import { useT } from '@/hooks/useT';
import { themedStyles } from '@/hooks/useTheme';
import { speak } from '@/services/platform/screenReader';
import { clearToast, useToast, type ToastMessage } from '@/store/ui/toast';

import { Press } from './Press';
import { Text } from './Text';

/** Each screen has its own toast, and a message that follows the user there has been heard. */
let lastSpoken: ToastMessage | undefined;

/** Floats just above whatever follows it, and takes no room. */
export function Toast(): ReactElement {
  const toast = useToast((state) => state.toast);
  const t = useT();
  const styles = useStyles();
  const paid = toast?.paid;
  const amounts = paid && [`+${t('common.xp', { count: paid.xp })}`, `+${t('common.coins', { count: paid.coins })}`];
  const reward = amounts?.join(t('common.listSeparator'));
  const spoken = toast && [toast.text, reward, toast.next].filter(Boolean).join('\n');

  useEffect(() => {
    if (spoken && toast !== lastSpoken) speak(spoken);
    lastSpoken = toast ?? lastSpoken;
  }, [toast, spoken]);

  function undo(): void {
    const current = useToast.getState().toast;
    clearToast();
    current?.undo?.();
    speak(t('common.undone'));
  }

  return (
    <View style={styles.anchor}>
      {toast && (
        <View testID="toast" role="region" aria-label={toast.text} style={styles.toast}>
          <View style={styles.words}>
            <Text variant="label">{toast.text}</Text>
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
          {toast.undo && (
            <Press testID="undo" onPress={undo} style={styles.undo}>
              <Text variant="strong" tone="accent">
                {t('common.undo')}
              </Text>
            </Press>
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  anchor: { position: 'absolute', left: SPACE.l, right: SPACE.l, bottom: SPACE.s, pointerEvents: 'box-none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: SIZE.button,
    paddingLeft: SPACE.l,
    borderRadius: RADIUS.l,
    borderWidth: 1.5,
    borderColor: colours.petal,
    backgroundColor: colours.card,
    boxShadow: `0 4px 16px ${colours.shadow}`,
    // What lies under the message can still be tapped.
    pointerEvents: 'box-none',
  },
  words: { flex: 1, paddingVertical: SPACE.s, paddingRight: SPACE.s, pointerEvents: 'none' },
  undo: { alignSelf: 'stretch', justifyContent: 'center', paddingHorizontal: SPACE.l },
}));
