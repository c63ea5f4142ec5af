import type { ReactElement, ReactNode, Ref } from 'react';
import { Platform, TextInput, View, type TextInputKeyPressEvent, type TextInputProps } from 'react-native';

import { RADIUS, SIZE, SPACE } from '@/constants/theme';
import { TYPE } from '@/constants/type';
import { themedStyles, useColours } from '@/hooks/useTheme';

import { LiveText } from './LiveText';

export interface FieldProps extends TextInputProps {
  label: string;
  /** What is wrong with the text, shown under it. */
  hint?: string | null;
  /** Return calls this and keeps the keyboard up. */
  onReturn?(): void;
  /** Beside the field, such as its button. */
  end?: ReactNode;
  ref?: Ref<TextInput>;
}

/** Key code 229 is how Safari marks the Return that ends composing. */
function isPlainReturn({ nativeEvent }: TextInputKeyPressEvent): boolean {
  const { key, shiftKey, isComposing, keyCode } = nativeEvent as unknown as KeyboardEvent;
  return key === 'Enter' && !shiftKey && !isComposing && keyCode !== 229;
}

export function Field({ label, hint, onReturn, end, style, ...props }: FieldProps): ReactElement {
  const styles = useStyles();
  const colours = useColours();

  const returning: TextInputProps | undefined =
    onReturn &&
    Platform.select<TextInputProps>({
      default: { submitBehavior: 'submit', returnKeyType: 'done', onSubmitEditing: onReturn },
      web: {
        blurOnSubmit: false,
        enterKeyHint: 'done',
        onKeyPress(event) {
          if (!isPlainReturn(event)) return;
          event.preventDefault();
          onReturn();
        },
      },
    });

  return (
    <View style={styles.frame}>
      <View style={styles.line}>
        <TextInput
          aria-label={label}
          placeholderTextColor={colours.muted}
          {...returning}
          {...props}
          style={[styles.input, style]}
        />
        {end}
      </View>
      {hint ? (
        <LiveText testID="field-hint" role="alert" variant="detail" tone="accent">
          {hint}
        </LiveText>
      ) : null}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  frame: { gap: SPACE.xs },
  line: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACE.s },
  input: {
    ...TYPE.body,
    flex: 1,
    minWidth: 0,
    minHeight: SIZE.button,
    paddingHorizontal: SPACE.m,
    paddingVertical: SPACE.m,
    borderRadius: RADIUS.m,
    borderWidth: 1,
    borderColor: colours.line,
    outlineColor: colours.accent,
    backgroundColor: colours.card,
    color: colours.text,
  },
}));
