import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Apology } from './Apology';

/** Where a link leads when its page or its task is not there. */
export function Lost(): ReactElement {
  const { t } = useTranslation();
  return (
    <Apology
      title={t('common.trouble.lostTitle')}
      body={t('common.trouble.lostBody')}
      action={{ label: t('common.trouble.goHome'), run: () => router.dismissTo('/') }}
    />
  );
}
