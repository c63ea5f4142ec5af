import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';

import { RADIUS, SIZE, SPACE } from '@/constants/theme';
import { useAfterPaint } from '@/hooks/useAfterPaint';
import { useT } from '@/hooks/useT';
import { themedStyles } from '@/hooks/useTheme';
import { speak } from '@/services/screenReader';
import { clearNotice, useNotice, type Notice } from '@/store/notice';

import { Press } from './Press';
import { Text } from './Text';

/** Each screen has its own toast, and a message that follows the user there has been heard. */
let lastSpoken: Notice | undefined;

/** Floats just above whatever follows it, and takes no room. */
export function Toast(): ReactElement {
  return <Message notice={useAfterPaint(useNotice((state) => state.notice))} />;
}

function Message({ notice }: { notice: Notice | null }): ReactElement {
  const t = useT();
  const styles = useStyles();
  const paid = notice?.paid;
  const amounts = paid && [`+${t('common.xp', { count: paid.xp })}`, `+${t('common.coins', { count: paid.coins })}`];
  const reward = amounts?.join(t('common.listSeparator'));
  const spoken = notice && [notice.text, reward, notice.next].filter(Boolean).join('\n');

  useEffect(() => {
    if (spoken && notice !== lastSpoken) speak(spoken);
    lastSpoken = notice ?? lastSpoken;
  }, [notice, spoken]);

  function undo(): void {
    const current = useNotice.getState().notice;
    clearNotice();
    current?.undo?.();
    speak(t('common.undone'));
  }

  return (
    <View style={styles.anchor}>
      {notice && (
        <View testID="toast" role="region" aria-label={notice.text} style={styles.toast}>
          <View style={styles.words}>
            <Text variant="label">{notice.text}</Text>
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
          {notice.undo && (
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
