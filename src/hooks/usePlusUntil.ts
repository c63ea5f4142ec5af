import { momentAt } from '@/domain/calendar';
import { useEngine } from '@/store/app';
import { useClock } from '@/store/clock';
import { useFormat } from '@/store/locale';

import { useT } from './useT';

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
