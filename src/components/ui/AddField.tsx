import { type ReactElement, type RefObject, useRef, useState } from 'react';
import { type TextInput, useWindowDimensions } from 'react-native';

import { RADIUS, SIZE } from '@/constants/theme';
import { type List, readList } from '@/domain/text/list';
import { isProblem } from '@/domain/text/text';
import { themedStyles } from '@/hooks/useTheme';
import { changeDraft, readDraft, useDraft } from '@/store/capture/drafts';
import { hintFor } from '@/store/ui/textHints';

import { Field } from './Field';
import { Icon } from './Icon';
import { Press } from './Press';

/** An empty Return this soon after an add is the second half of a double press. */
const DOUBLE_RETURN_MS = 600;

interface Props {
  testID: string;
  /** Names the draft that keeps unsent text. */
  draft: string;
  label: string;
  placeholder: string;
  submitLabel: string;
  limit: number;
  onAdd(list: List): void;
  onFocus?(): void;
  inputRef?: RefObject<TextInput | null>;
}

/** Takes one title after another, or a pasted list, and keeps the keyboard up for the next. */
export function AddField({
  testID,
  draft,
  label,
  placeholder,
  submitLabel,
  limit,
  onAdd,
  onFocus,
  inputRef,
}: Props): ReactElement {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const ownRef = useRef<TextInput>(null);
  const input = inputRef ?? ownRef;
  const addedAt = useRef(0);
  const { text = '' } = useDraft(draft);
  const [hint, setHint] = useState<string | null>(null);

  function submit(by: 'return' | 'button'): void {
    if (!input.current?.isFocused()) input.current?.focus();
    const typed = readDraft(draft).text;
    if (typed === undefined) {
      if (by === 'return' && Date.now() - addedAt.current > DOUBLE_RETURN_MS) input.current?.blur();
      return;
    }
    const list = readList(typed, limit);
    if (isProblem(list)) return setHint(hintFor(list));
    addedAt.current = Date.now();
    changeDraft(draft, { text: undefined });
    onAdd(list);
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
        changeDraft(draft, typed ? { text: typed } : { text: undefined, plain: false });
        setHint(null);
      }}
      onFocus={onFocus}
      onReturn={() => submit('return')}
      // An iPhone keeps the height of text that the app has cleared.
      style={{ maxHeight: text ? 3 * SIZE.target : SIZE.button * fontScale }}
      end={
        <Press
          testID={`${testID}-submit`}
          aria-label={submitLabel}
          repeatable
          onPress={() => submit('button')}
          style={styles.button}
        >
          <Icon name="add" size={30} tone="onFill" />
        </Press>
      }
    />
  );
}

const useStyles = themedStyles((colours) => ({
  button: {
    width: SIZE.button,
    height: SIZE.button,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.m,
    backgroundColor: colours.accent,
  },
}));
