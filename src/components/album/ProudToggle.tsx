import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { ToggleRow } from '@/components/ui/ToggleRow';
import { isProud, markProud } from '@/domain/album/proud';
import { taskView } from '@/domain/tasks/taskView';
import { useT } from '@/hooks/useT';
import { dispatch, useRecords } from '@/store/records/recordStore';

/** Marks or unmarks a finished task as a proud moment. An open task has no such switch. */
export function ProudToggle({ taskId }: { taskId: string }): ReactElement | null {
  const t = useT();
  const finished = useRecords(({ data }) => Boolean(taskView(data.groups, taskId)?.finish));
  const proud = useRecords(({ data }) => isProud(data.groups, taskId));
  if (!finished) return null;
  return (
    <Card>
      <ToggleRow
        testID="proud-toggle"
        icon="flower-outline"
        title={t('album.proud.title')}
        subtitle={t(proud ? 'album.proud.onTree' : 'album.proud.offer')}
        on={proud}
        onChange={(on) => dispatch((context) => markProud(context, taskId, on))}
      />
    </Card>
  );
}
