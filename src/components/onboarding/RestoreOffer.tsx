import type { ReactElement } from 'react';

import { useBackupJob } from '@/components/settings/useBackupJob';
import { Button } from '@/components/ui/Button';
import { useT } from '@/hooks/useT';
import { restoreFromFile } from '@/store/backup/backup';

/** A backup holds the answers to onboarding, so restoring one leads straight to Today. */
export function RestoreOffer(): ReactElement {
  const t = useT();
  const { run, busy, status } = useBackupJob();
  return (
    <>
      {status}
      <Button
        testID="backup-import"
        kind="quiet"
        label={t('backup.offer')}
        disabled={busy}
        onPress={() => run(restoreFromFile)}
      />
    </>
  );
}
