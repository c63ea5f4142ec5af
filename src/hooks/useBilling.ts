import { useEffect } from 'react';

import { refreshEntitlement } from '@/store/plus';
import { recallWorld } from '@/store/world';

import { useOnForeground } from './useOnForeground';

/** Asks the shop about Plus at the start and on each return. The first answer decides which world opens. */
export function useBilling(): void {
  useEffect(() => void refreshEntitlement().then(recallWorld), []);
  useOnForeground(refreshEntitlement);
}
