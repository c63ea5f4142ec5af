import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';

export default function Plus(): ReactElement {
  const { t } = useTranslation();
  return <Screen header={<Header title={t('common.appName')} leave="back" />}>{null}</Screen>;
}
