import { type ReactElement, useEffect, useRef, useState } from 'react';

import { useT } from '@/hooks/useT';
import { type BackupJob, bringBack, type Outcome, type Progress } from '@/store/backup/backup';
import { showToast } from '@/store/ui/toast';

import { BackupOutcome, describeOutcome } from './BackupOutcome';
import { BackupProgress } from './BackupProgress';

/** Runs a backup or a restore. `status` shows its progress and then its outcome. */
export function useBackupJob(): { run(job: BackupJob): Promise<void>; busy: boolean; status: ReactElement } {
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

  const status = (
    <>
      {progress && <BackupProgress {...progress} />}
      {outcome && <BackupOutcome outcome={outcome} onBringBack={(tasks) => run(bringBack(tasks))} />}
    </>
  );
  return { run, busy: progress !== null, status };
}
