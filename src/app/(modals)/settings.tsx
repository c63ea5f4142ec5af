import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BackupSection } from '@/components/settings/BackupSection';
import { RemindersSection } from '@/components/settings/RemindersSection';
import { SyncSection } from '@/components/settings/SyncSection';
import { Header } from '@/components/ui/Header';
import { Screen, Scroll } from '@/components/ui/Screen';
import { DebugPanel } from '@/debug/DebugPanel';

export default function Settings(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<Header title={t('common.appName')} leave="back" />}>
      <Scroll>
        <RemindersSection />
        <SyncSection />
        <BackupSection />
        <DebugPanel />
      </Scroll>
    </Screen>
  );
}
