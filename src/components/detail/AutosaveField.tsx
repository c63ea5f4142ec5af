import { useEffect, useRef, type ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { Field, type FieldProps } from '@/components/ui/Field';
import { SIZE, SPACE } from '@/constants/theme';
import { isProblem, readName } from '@/domain/text/text';
import { useT } from '@/hooks/useT';
import { readDraft, setDraft, useDraft } from '@/store/capture/drafts';
import { hintFor } from '@/store/ui/textHints';

/** Text that is too long was never saved, so it alone stays when the field is left. */
function settle(draft: string, limit: number): void {
  const reading = readName(readDraft(draft) ?? '', limit);
  if (!isProblem(reading) || reading.problem === 'blank') setDraft(draft, undefined);
}

interface Props extends FieldProps {
  /** The id of the task or step that it names. */
  draft: string;
  saved: string;
  limit: number;
  onSave(name: string): void;
}

/** A title that is saved as it is typed. Emptied, it goes back to what it was; too long, it stays in the field. */
export function AutosaveField({ draft, saved, limit, onSave, style, ...props }: Props): ReactElement {
  const t = useT();
  const typed = useDraft(draft);
  const original = useRef(saved);
  const reading = readName(typed ?? saved, limit);
  const problem = isProblem(reading) ? reading : null;
  useEffect(() => () => settle(draft, limit), [draft, limit]);

  function change(text: string): void {
    if (typed === undefined) original.current = saved;
    setDraft(draft, text);
    const name = readName(text, limit);
    const next = !isProblem(name) ? name : name.problem === 'blank' ? original.current : saved;
    if (next !== saved) onSave(next);
  }

  return (
    <Field
      {...props}
      multiline
      scrollEnabled={false}
      value={typed ?? saved}
      hint={problem && (problem.problem === 'blank' ? t('detail.keptTitle') : hintFor(problem))}
      onChangeText={change}
      onBlur={() => settle(draft, limit)}
      onReturn={Keyboard.dismiss}
      style={[styles.bare, style]}
    />
  );
}

const styles = StyleSheet.create({
  bare: { minHeight: SIZE.target, paddingHorizontal: SPACE.xs, paddingVertical: 11, borderWidth: 0 },
});
