import { useRef, type ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { Field, type FieldProps } from '@/components/ui/Field';
import { SIZE, SPACE } from '@/constants/theme';
import { isProblem, readName } from '@/domain/text/text';
import { useAutosave } from '@/hooks/useAutosave';
import { useT } from '@/hooks/useT';
import { hintFor } from '@/store/ui/textHints';

interface Props extends FieldProps {
  /** The id of the task or step that it names. */
  field: string;
  saved: string;
  limit: number;
  onSave(name: string): void;
}

/** A title that is saved as it is typed. Blank or too long, it keeps its old name, and long text stays in the field. */
export function AutosaveField({ field, saved, limit, onSave, style, ...props }: Props): ReactElement {
  const t = useT();
  const { typed, edit, leave } = useAutosave(field);
  const original = useRef(saved);
  const reading = readName(typed ?? saved, limit);
  const problem = isProblem(reading) ? reading : null;

  function change(text: string): void {
    if (typed === undefined) original.current = saved;
    const name = readName(text, limit);
    // A pause on the way past the limit has stored the start of the text, so that goes back too.
    const save = (): void => onSave(isProblem(name) ? original.current : name);
    edit(text, { fits: !isProblem(name) || name.problem === 'blank', save });
  }

  return (
    <Field
      {...props}
      multiline
      scrollEnabled={false}
      value={typed ?? saved}
      hint={problem && (problem.problem === 'blank' ? t('detail.keptTitle') : hintFor(problem))}
      onChangeText={change}
      onBlur={leave}
      onReturn={Keyboard.dismiss}
      style={[styles.bare, style]}
    />
  );
}

const styles = StyleSheet.create({
  bare: { minHeight: SIZE.target, paddingHorizontal: SPACE.xs, paddingVertical: 11, borderWidth: 0 },
});
