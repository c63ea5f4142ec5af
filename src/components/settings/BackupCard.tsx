import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { useT } from '@/hooks/useT';
import { exportBackup, restoreFromFile } from '@/store/backup/backup';

import { useBackupJob } from './useBackupJob';

export function BackupCard(): ReactElement {
  const t = useT();
  const { run, busy, status } = useBackupJob();
  return (
    <Card title={t('backup.title')}>
      {/* Above the rows, which may stand at the very foot of the screen. */}
      {status}
      <Row
        testID="backup-export"
        icon="share-outline"
        tint="leaf"
        title={t('backup.export')}
        subtitle={t('backup.exportHint')}
        disabled={busy}
        onPress={() => run(exportBackup)}
      />
      <Row
        testID="backup-import"
        icon="folder-open-outline"
        tint="lilac"
        title={t('backup.restore')}
        subtitle={t('backup.restoreHint')}
        disabled={busy}
        onPress={() => run(restoreFromFile)}
      />
    </Card>
  );
}
