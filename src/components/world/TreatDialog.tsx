import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Field } from '@/components/ui/Field';
import { Text } from '@/components/ui/Text';
import { MAX_TREAT_PRICE, TEXT_LIMITS } from '@/constants/limits';
import { isProblem, readName } from '@/domain/text/text';
import { addTreat, changeTreat, readPrice } from '@/domain/world/treats';
import { useT } from '@/hooks/useT';
import { dispatch } from '@/store/records/recordStore';
import { hintFor } from '@/store/ui/textHints';
import { undoably } from '@/store/ui/undoably';
import type { Treat } from '@/types/records';

const SUGGESTED_PRICE = 30;

/** Makes a treat, or changes or removes one. */
export function TreatDialog({ treat, onClose }: { treat: Treat | null; onClose(): void }): ReactElement {
  const t = useT();
  const [typedName, setTypedName] = useState(treat?.name ?? '');
  const [typedPrice, setTypedPrice] = useState(String(treat?.price ?? SUGGESTED_PRICE));
  const [tried, setTried] = useState(false);
  const name = readName(typedName, TEXT_LIMITS.treat);
  const price = readPrice(typedPrice);

  function save(): void {
    if (isProblem(name) || price === null) return setTried(true);
    onClose();
    dispatch((context) => (treat ? changeTreat(context, treat, { name, price }) : addTreat(context, name, price)));
  }

  function remove(old: Treat): void {
    onClose();
    undoably({ text: t('world.treats.removed'), subject: old.name }, (context) =>
      changeTreat(context, old, { deleted: true }),
    );
  }

  return (
    <Dialog title={t(treat ? 'world.treats.edit' : 'world.treats.new')} onClose={onClose}>
      <Field
        testID="treat-name"
        autoFocus={!treat}
        label={t('world.treats.name')}
        placeholder={t('world.treats.example')}
        value={typedName}
        hint={tried && isProblem(name) ? hintFor(name) : null}
        onChangeText={setTypedName}
        onReturn={save}
      />
      <Text variant="label" tone="muted">
        {t('world.treats.price')}
      </Text>
      <Field
        testID="treat-price"
        inputMode="numeric"
        selectTextOnFocus
        label={t('world.treats.price')}
        value={typedPrice}
        hint={tried && price === null ? t('detail.stepper.range', { max: MAX_TREAT_PRICE }) : null}
        onChangeText={setTypedPrice}
        onReturn={save}
      />
      <Button testID="confirm" label={t('common.save')} onPress={save} />
      {treat && <Button testID="treat-remove" kind="soft" label={t('common.delete')} onPress={() => remove(treat)} />}
    </Dialog>
  );
}
