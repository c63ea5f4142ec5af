import { useEffect, useRef, useState, type ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { useT } from '@/hooks/useT';
import {
  bringBack,
  exportBackup,
  restoreFromFile,
  type BackupJob,
  type Outcome,
  type Progress,
} from '@/store/backup/backup';
import { showToast } from '@/store/ui/toast';

import { BackupOutcome, describeOutcome } from './BackupOutcome';
import { BackupProgress } from './BackupProgress';

export function BackupCard(): ReactElement {
  const t = useT();
  const [progress, setProgress] = useState<Progress | null>(null);
  const [outcome, setOutcome] = useState<Outcome | null>(null);
  const shown = useRef(false);
  useEffect(() => {
    shown.current = true;
    return () => void (shown.current = false);
  }, []);

  async function run(job: BackupJob): Promise<void> {
    setOutcome(null);
    const result = await job(setProgress);
    setProgress(null);
    setOutcome(result);
    if (!result) return;
    // Long work can outlast the screen.
    if (!shown.current) showToast({ text: describeOutcome(t, result) });
  }

  return (
    <Card title={t('backup.title')}>
      {/* Above the rows, which may stand at the very foot of the screen. */}
      {progress && <BackupProgress {...progress} />}
      {outcome && <BackupOutcome outcome={outcome} onBringBack={(tasks) => run(bringBack(tasks))} />}
      <Row
        testID="backup-export"
        icon="share-outline"
        tint="leaf"
        title={t('backup.export')}
        subtitle={t('backup.exportHint')}
        disabled={progress !== null}
        onPress={() => run(exportBackup)}
      />
      <Row
        testID="backup-import"
        icon="folder-open-outline"
        tint="lilac"
        title={t('backup.restore')}
        subtitle={t('backup.restoreHint')}
        disabled={progress !== null}
        onPress={() => run(restoreFromFile)}
      />
    </Card>
  );
}
