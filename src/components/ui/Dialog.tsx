import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { RADIUS, SPACE } from '@/constants/theme';
import { useT } from '@/hooks/useT';
import { themedStyles } from '@/hooks/useTheme';

import { Button } from './Button';
import { KeyboardAvoidingView } from './keyboard';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface Props {
  title: string;
  body?: string;
  /** In place of "Cancel". */
  cancelLabel?: string;
  onClose(): void;
  /** Its fields and buttons. The button that goes ahead has the id `confirm`. */
  children: ReactNode;
}

/** Open for as long as it is mounted. */
export function Dialog({ title, body, cancelLabel, onClose, children }: Props): ReactElement {
  const t = useT();
  const styles = useStyles();
  return (
    <Overlay title={title} onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.centre}>
        <ScrollView style={styles.dialog} contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
          <Text role="heading" aria-level={2} variant="heading">
            {title}
          </Text>
          {body && <Text tone="muted">{body}</Text>}
          {children}
          <Button testID="cancel" kind="quiet" label={cancelLabel ?? t('common.cancel')} onPress={onClose} />
        </ScrollView>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const useStyles = themedStyles((colours) => ({
  centre: { flex: 1, alignItems: 'center', justifyContent: 'center', pointerEvents: 'box-none' },
  dialog: {
    flexGrow: 0,
    width: '90%',
    maxWidth: 400,
    maxHeight: '88%',
    borderRadius: RADIUS.sheet,
    backgroundColor: colours.card,
  },
  content: { padding: SPACE.xl, paddingBottom: SPACE.m, gap: SPACE.m },
}));
