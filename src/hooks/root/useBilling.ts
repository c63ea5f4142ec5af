import { useEffect } from 'react';

import { useOnForeground } from '@/hooks/useOnForeground';
import { refreshEntitlement } from '@/store/plus/plus';
import { restoreLastWorld } from '@/store/world/world';

/** Asks the shop about Plus at the start and on each return. The first answer decides which world opens. */
export function useBilling(): void {
  useEffect(() => void refreshEntitlement().then(restoreLastWorld), []);
  useOnForeground(refreshEntitlement);
}
