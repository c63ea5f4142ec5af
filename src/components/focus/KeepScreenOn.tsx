import { useKeepAwake } from 'expo-keep-awake';
import { useState, type ReactElement } from 'react';

import { useOnForeground } from '@/hooks/useOnForeground';

function WakeLock(): null {
  // Releasing rejects when Android's activity is gone, or when a browser never granted the lock.
  useKeepAwake('focus', { suppressDeactivateWarnings: true });
  return null;
}

/** Keeps the screen lit while it is mounted. A browser drops the lock with a hidden page, so each return takes it anew. */
export function KeepScreenOn(): ReactElement {
  const [returns, setReturns] = useState(0);
  useOnForeground(() => setReturns((count) => count + 1));
  return <WakeLock key={returns} />;
}
