import { useState, type ReactElement } from 'react';

import { isProblem, readName } from '@/domain/text/text';
import { useT } from '@/hooks/useT';
import { hintFor } from '@/store/ui/textHints';

import { Button } from './Button';
import { Dialog } from './Dialog';
import { Field } from './Field';

interface Props {
  title: string;
  initial: string;
  limit: number;
  /** Why a name will not do, if it will not. */
  refuse?(name: string): string | null;
  onSave(name: string): void;
  onClose(): void;
}

export function NameDialog({ title, initial, limit, refuse, onSave, onClose }: Props): ReactElement {
  const t = useT();
  const [text, setText] = useState(initial);
  const [hint, setHint] = useState<string | null>(null);

  function save(): void {
    const name = readName(text, limit);
    if (isProblem(name)) return setHint(hintFor(name));
    const refusal = refuse?.(name);
    if (refusal) return setHint(refusal);
    onSave(name);
    onClose();
  }

  return (
    <Dialog title={title} onClose={onClose}>
      <Field
        testID="name-field"
        autoFocus
        selectTextOnFocus
        label={title}
        value={text}
        hint={hint}
        onChangeText={(typed) => {
          setText(typed);
          setHint(null);
        }}
        onReturn={save}
      />
      <Button testID="confirm" label={t('common.save')} onPress={save} />
    </Dialog>
  );
}
