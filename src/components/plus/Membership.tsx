import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Dialog } from '@/components/ui/Dialog';
import { Row } from '@/components/ui/Row';
import { usePlusUntil } from '@/hooks/usePlusUntil';
import { useT } from '@/hooks/useT';
import { endPlus } from '@/store/plus/plus';

export function Membership(): ReactElement {
  const t = useT();
  const until = usePlusUntil();
  const [ending, setEnding] = useState(false);

  function end(): void {
    setEnding(false);
    void endPlus();
  }

  return (
    <Card testID="plus-active">
      <Row icon="heart" tint="leaf" title={t('plus.active')} subtitle={until} />
      <Button testID="plus-end" kind="soft" label={t('plus.end')} onPress={() => setEnding(true)} />
      {ending && (
        <Dialog
          title={t('plus.endTitle')}
          body={t('plus.nothingLost')}
          cancelLabel={t('plus.keep')}
          onClose={() => setEnding(false)}
        >
          <Button testID="confirm" label={t('plus.end')} onPress={end} />
        </Dialog>
      )}
    </Card>
  );
}
