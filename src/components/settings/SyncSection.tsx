import { useEffect, useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Dialog } from '@/components/ui/Dialog';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { ToggleRow } from '@/components/ui/ToggleRow';
import { useT } from '@/hooks/useT';
import type { Cloud } from '@/services/sync/types';
import { cloud, useShownSync, useSyncState } from '@/store/sync/sync';
import { useClock } from '@/store/time/clock';
import { useFormat } from '@/store/ui/locale';
import { showToast } from '@/store/ui/toast';

const LOOKS = {
  ok: { icon: 'cloud-done-outline', tint: 'leaf' },
  pending: { icon: 'cloud-upload-outline', tint: 'honey' },
  off: { icon: 'cloud-offline-outline', tint: 'lilac' },
} as const;

const PROBLEMS = {
  otherAccount: 'sync.otherAccount',
  newer: 'sync.needsUpdate',
  unavailable: 'sync.unavailable',
} as const;

function Note({ children }: { children: string }): ReactElement {
  return (
    <Text variant="detail" tone="muted">
      {children}
    </Text>
  );
}

function DriveSwitch({ optIn, on }: { optIn: NonNullable<Cloud['optIn']>; on: boolean }): ReactElement {
  const t = useT();
  const sync = useShownSync((shown) => shown.sync);
  const change = (wanted: boolean): void =>
    void (wanted ? optIn.turnOn() : optIn.turnOff()).then(sync.run, () => showToast({ text: t('sync.driveTrouble') }));
  return (
    <ToggleRow
      testID="sync-drive"
      icon="logo-google"
      title={t('sync.drive')}
      subtitle={t('sync.driveHint')}
      on={on}
      onChange={change}
    />
  );
}

function AccountQuestion(): ReactElement {
  const t = useT();
  const sync = useShownSync((shown) => shown.sync);
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button testID="sync-use-account" kind="soft" label={t('sync.useAccount')} onPress={() => setAsking(true)} />
      {asking && (
        <Dialog
          title={t('sync.askTitle')}
          body={t('sync.askBody')}
          cancelLabel={t('sync.notNow')}
          onClose={() => setAsking(false)}
        >
          <Button testID="confirm" label={t('sync.askConfirm')} onPress={() => void sync.acceptCloud()} />
        </Dialog>
      )}
    </>
  );
}

export function SyncSection(): ReactElement {
  const t = useT();
  const { status, problem, syncedAt } = useSyncState();
  const format = useFormat();
  const now = useClock();
  const sync = useShownSync((shown) => shown.sync);
  // Opening Settings runs a round, so that the status shown is current.
  useEffect(() => void sync.run(), [sync]);
  return (
    <Card title={t('sync.title')}>
      <Row
        testID="sync-status"
        {...LOOKS[status]}
        title={t(`sync.status.${status}`)}
        subtitle={t(status === 'ok' ? 'sync.inStep' : 'sync.staysHere')}
      />
      {problem && <Note>{t(PROBLEMS[problem])}</Note>}
      {status === 'pending' && !problem && <Note>{t('sync.willRetry')}</Note>}
      {status === 'off' && cloud?.name === 'icloud' && <Note>{t('sync.icloudHint')}</Note>}
      {syncedAt !== null && <Note>{t('sync.lastSync', { when: format.instant(syncedAt, now) })}</Note>}
      {problem === 'otherAccount' && <AccountQuestion />}
      {cloud?.optIn && <DriveSwitch optIn={cloud.optIn} on={status !== 'off'} />}
    </Card>
  );
}
