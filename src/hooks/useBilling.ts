import { useEffect } from 'react';

import { refreshEntitlement } from '@/store/plus';

import { useOnForeground } from './useOnForeground';

/** Asks the shop about Plus at the start and on each return to the foreground. */
export function useBilling(): void {
  useEffect(() => void refreshEntitlement(), []);
  useOnForeground(refreshEntitlement);
}
