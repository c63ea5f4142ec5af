import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useT } from '@/hooks/useT';

import { ErrorScreen } from './ErrorScreen';

/** Where a link leads when its page or its task is not there. */
export function NotFound(): ReactElement {
  const t = useT();
  return (
    <ErrorScreen
      title={t('common.trouble.lostTitle')}
      body={t('common.trouble.lostBody')}
      action={{ label: t('common.trouble.goHome'), run: () => router.dismissTo('/') }}
    />
  );
}
