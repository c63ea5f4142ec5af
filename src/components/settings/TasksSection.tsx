import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { startImport } from '@/components/importing/startImport';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { useT } from '@/hooks/useT';

export function TasksSection(): ReactElement {
  const t = useT();
  return (
    <Card title={t('common.tabs.tasks')}>
      <Row
        testID="import-tasks"
        icon="download-outline"
        tint="leaf"
        title={t('importing.title')}
        subtitle={t('importing.hint')}
        onPress={startImport}
      />
      <Row
        testID="open-deleted"
        icon="trash-outline"
        tint="lilac"
        title={t('deleted.title')}
        subtitle={t('deleted.hint')}
        onPress={() => router.navigate('/deleted')}
      />
    </Card>
  );
}
