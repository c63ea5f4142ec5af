import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { useT } from '@/hooks/useT';
import { useRecords } from '@/store/records/recordStore';

import { startImport } from './startImport';

/** For someone who has not made a task yet. */
export function ImportOffer(): ReactElement | null {
  const t = useT();
  const isNew = useRecords(({ data, hasOlder }) => !hasOlder && data.groups.size <= 1);
  return isNew ? (
    <Button
      testID="import-tasks"
      kind="quiet"
      icon="download-outline"
      label={t('importing.offer')}
      onPress={startImport}
    />
  ) : null;
}
