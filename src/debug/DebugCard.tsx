import { useState, type ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { recordStore, setSetting } from '@/store/records/recordStore';
import { readNow } from '@/store/time/clock';
import { showToast } from '@/store/ui/toast';

import { BillingSwitches } from './BillingSwitches';
import { ReminderSwitches } from './ReminderSwitches';
import { SAMPLE_SIZES, sampleRecords } from './sampleData';
import { SyncSwitches } from './SyncSwitches';

/** For developers, so in English only. metro.config.js keeps it out of release builds. */
export function DebugCard(): ReactElement {
  const [busy, setBusy] = useState(false);

  async function addSample(size: { open: number; done: number }): Promise<void> {
    setBusy(true);
    const now = readNow();
    const text = await recordStore.merge(sampleRecords({ ...size, seed: now.at, now })).then(
      () => 'Sample data added',
      (error: unknown) => `Sample data was not saved: ${String(error)}`,
    );
    setBusy(false);
    showToast({ text });
  }

  return (
    <Card testID="debug-panel" title="Debug">
      {Object.entries(SAMPLE_SIZES).map(([name, size]) => (
        <Row
          key={name}
          testID={`debug-sample-${name}`}
          icon="flask-outline"
          tint="honey"
          title={`Add sample data (${name})`}
          subtitle={`${size.open} open and ${size.done} finished tasks`}
          disabled={busy}
          onPress={() => addSample(size)}
        />
      ))}
      <Row
        testID="debug-onboarding"
        icon="refresh"
        tint="honey"
        title="Replay onboarding"
        subtitle="Tasks and rewards stay"
        onPress={() => setSetting('onboarded', false)}
      />
      <BillingSwitches />
      <ReminderSwitches />
      <SyncSwitches />
    </Card>
  );
}
