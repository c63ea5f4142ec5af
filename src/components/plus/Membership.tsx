import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Dialog } from '@/components/ui/Dialog';
import { Row } from '@/components/ui/Row';
import { momentAt } from '@/domain/calendar';
import { useT } from '@/hooks/useT';
import { useEngine } from '@/store/app';
import { useClock } from '@/store/clock';
import { useFormat } from '@/store/locale';
import { endPlus } from '@/store/plus';

/** How long the running plan lasts, in words. */
export function usePlusUntil(): string {
  const t = useT();
  const format = useFormat();
  const now = useClock();
  const expiresAt = useEngine(({ device }) => device.entitlement.expiresAt);
  return expiresAt === null
    ? t('plus.active')
    : t('plus.until', { date: format.date(momentAt(expiresAt, now.zone).day, now.day) });
}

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
