import { momentOf } from '@/domain/time/calendar';
import { useRecords } from '@/store/records/recordStore';
import { useClock } from '@/store/time/clock';
import { useFormat } from '@/store/ui/locale';

import { useT } from './useT';

/** How long the running plan lasts, in words. */
export function usePlusUntil(): string {
  const t = useT();
  const format = useFormat();
  const now = useClock();
  const expiresAt = useRecords(({ device }) => device.entitlement.expiresAt);
  return expiresAt === null
    ? t('plus.active')
    : t('plus.until', { date: format.date(momentOf(expiresAt, now).date, now.day) });
}
