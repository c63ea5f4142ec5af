import { useRef, useState, type ReactElement } from 'react';
import type { TextInput } from 'react-native';

import { RADIUS, SIZE } from '@/constants/theme';
import { isProblem, readLines } from '@/domain/text/text';
import { themedStyles } from '@/hooks/useTheme';
import { readDraft, setDraft, useDraft } from '@/store/capture/drafts';
import { hintFor } from '@/store/ui/textHints';

import { Field } from './Field';
import { Icon } from './Icon';
import { Press } from './Press';

interface Props {
  testID: string;
  /** Names the draft that keeps unsent text. */
  draft: string;
  label: string;
  placeholder: string;
  submitLabel: string;
  limit: number;
  onAdd(titles: string[]): void;
}

/** Takes one title after another, or a pasted list, and keeps the keyboard up for the next. */
export function AddField({ testID, draft, label, placeholder, submitLabel, limit, onAdd }: Props): ReactElement {
  const styles = useStyles();
  const input = useRef<TextInput>(null);
  const text = useDraft(draft) ?? '';
  const [hint, setHint] = useState<string | null>(null);

  function submit(): void {
    if (!input.current?.isFocused()) input.current?.focus();
    const typed = readDraft(draft);
    // Nothing was typed since the last add, so this is a second Return, or a tap that asks for the keyboard.
    if (typed === undefined) return;
    const titles = readLines(typed, limit);
    if (isProblem(titles)) return setHint(hintFor(titles));
    setDraft(draft, undefined);
    onAdd(titles);
  }

  return (
    <Field
      ref={input}
      testID={testID}
      multiline
      label={label}
      placeholder={placeholder}
      value={text}
      hint={hint}
      onChangeText={(typed) => {
        setDraft(draft, typed);
        setHint(null);
      }}
      onReturn={submit}
      style={styles.input}
      end={
        <Press testID={`${testID}-submit`} aria-label={submitLabel} onPress={submit} style={styles.button}>
          <Icon name="add" size={30} tone="onFill" />
        </Press>
      }
    />
  );
}

const useStyles = themedStyles((colours) => ({
  input: { maxHeight: 3 * SIZE.target },
  button: {
    width: SIZE.button,
    height: SIZE.button,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.m,
    backgroundColor: colours.accent,
  },
}));
