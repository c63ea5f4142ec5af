import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useT } from '@/hooks/useT';

import { Apology } from './Apology';

/** Where a link leads when its page or its task is not there. */
export function Lost(): ReactElement {
  const t = useT();
  return (
    <Apology
      title={t('common.trouble.lostTitle')}
      body={t('common.trouble.lostBody')}
      action={{ label: t('common.trouble.goHome'), run: () => router.dismissTo('/') }}
    />
  );
}
